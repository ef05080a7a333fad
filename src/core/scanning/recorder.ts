import type { NameResolver } from '../../services/nameResolver';
import { createQueue, within } from '../async';
import type { HostResult, HostWithPorts } from '../results/host';
import { listAddresses } from '../targets/addresses';
import { requireTarget } from '../targets/parseTarget';
import { ProbeTimes } from './estimates';
import { hostResult, isActive, type Finding } from './finding';
import type { Scan } from './scan';
import type { ScanStore } from './scanStore';

const NAME_LIMIT_MS = 1000;

/** Hosts per transaction. It bounds how long building one transaction's rows blocks the JavaScript thread. */
export const MAX_BATCH_SIZE = 64;

interface RecorderJob {
  store: ScanStore;
  nameResolver?: NameResolver;
  onStored(host: HostResult): void;
  onFailure(): void;
}

/** Resolves names, stores findings and updates the scan's counters without blocking the sweep. */
export class Recorder {
  readonly times: ProbeTimes;
  /** In the target's order, each with its index there. */
  readonly unfinished: Map<string, number>;
  failed = false;

  private readonly addressCount: number;
  private readonly enqueueWrite = createQueue();
  private readonly pendingHosts: HostWithPorts[] = [];
  private readonly writes: Promise<void>[] = [];

  constructor(
    /** As stored. */
    public scan: Scan,
    stored: readonly HostResult[],
    private readonly job: RecorderJob,
  ) {
    const addresses = listAddresses(requireTarget(scan.targetInput));
    this.addressCount = addresses.length;
    this.unfinished = new Map(addresses.map((ip, index) => [ip, index]));
    for (const ip of [...scan.leftOut, ...stored.map((host) => host.ip)]) this.unfinished.delete(ip);
    this.times = new ProbeTimes(scan.avgProbeMs, stored.length * scan.portsSnapshot.length);
  }

  add(finding: Finding) {
    this.trackWrite(async () => {
      const host = hostResult(finding, isActive(finding) ? await this.lookUp(finding.ip) : null);
      this.pendingHosts.push({ host, ports: finding.ports });
      await this.enqueueWrite(() => this.writePendingHosts());
    });
  }

  leaveOut(addresses: string[]) {
    this.trackWrite(() =>
      this.enqueueWrite(() => {
        const { id, leftOut, totalHosts } = this.scan;
        const counters = { leftOut: [...leftOut, ...addresses], totalHosts: totalHosts - addresses.length };
        return this.commitProgress(addresses, counters, (changes) => this.job.store.update(id, changes));
      }),
    );
  }

  /** Resolves when all that was handed over so far is stored, or has failed. */
  flush = () => Promise.all(this.writes);

  /** Hosts that finished during the previous write share a transaction, so slow storage keeps up with the scan. */
  private async writePendingHosts() {
    const batch = this.pendingHosts.splice(0, MAX_BATCH_SIZE);
    if (batch.length === 0) return;
    const hosts = batch.map(({ host }) => host);
    const addresses = hosts.map(({ ip }) => ip);
    const counters = {
      probedHosts: this.scan.probedHosts + hosts.length,
      activeHosts: this.scan.activeHosts + hosts.filter(({ active }) => active).length,
    };
    await this.commitProgress(addresses, counters, (changes) =>
      this.job.store.addHosts(this.scan.id, batch, changes),
    );
    for (const host of hosts) this.job.onStored(host);
  }

  private trackWrite(write: () => Promise<void>) {
    this.writes.push(
      write().catch(() => {
        this.failed = true;
        this.job.onFailure();
      }),
    );
  }

  private async commitProgress(
    addresses: string[],
    counters: Partial<Scan>,
    write: (changes: Partial<Scan>) => Promise<void>,
  ) {
    const changes = {
      ...counters,
      nextIndex: this.lowestIndexBut(addresses),
      avgProbeMs: this.times.avgMs,
      lastRunAt: Date.now(),
    };
    await write(changes);
    this.scan = { ...this.scan, ...changes };
    for (const ip of addresses) this.unfinished.delete(ip);
  }

  private lowestIndexBut(addresses: string[]): number {
    for (const [ip, index] of this.unfinished) if (!addresses.includes(ip)) return index;
    return this.addressCount;
  }

  private async lookUp(ip: string) {
    const { nameResolver } = this.job;
    return nameResolver ? within(NAME_LIMIT_MS, () => nameResolver.lookup(ip)).catch(() => null) : null;
  }
}
