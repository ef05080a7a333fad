import { compareAddresses } from '../targets/addresses';
import type { AddressCheck } from './addressCheck';
import type { Finding } from './finding';

/** The addresses that a sweep hasn't handed over yet. Each is in one of three stages. */
export class Worklist {
  readonly underWay = new Map<string, AddressCheck>();
  /** Findings that hold silence, until the link is shown to have been up. */
  readonly unconfirmed = new Map<string, { finding: Finding; endedAt: number }>();

  constructor(public waiting: string[]) {}

  get needsProbes() {
    return this.waiting.length + this.underWay.size > 0;
  }

  get begun() {
    return [...this.underWay.keys(), ...this.unconfirmed.keys()];
  }

  remaining(portsPerAddress: number) {
    let probes = this.waiting.length * portsPerAddress;
    for (const check of this.underWay.values()) probes += check.unfinishedPorts.length;
    return { probes, addresses: this.waiting.length + this.underWay.size };
  }

  /** Forgets what was learnt of these addresses, and puts them back in line. */
  requeue(addresses: readonly string[]) {
    const again = addresses.filter((ip) => this.underWay.delete(ip) || this.unconfirmed.delete(ip));
    if (again.length > 0) this.waiting = [...again, ...this.waiting].sort(compareAddresses);
  }

  /** Returns those of the addresses that were on the list. */
  remove(addresses: ReadonlySet<string>): string[] {
    this.requeue([...addresses]);
    const removed = this.waiting.filter((ip) => addresses.has(ip));
    this.waiting = this.waiting.filter((ip) => !addresses.has(ip));
    return removed;
  }
}
