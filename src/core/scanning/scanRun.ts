import type { NameResolver } from '../../services/nameResolver';
import type { NetworkService } from '../../services/network';
import type { Prober } from '../../services/prober';
import { within } from '../async';
import type { HostResult } from '../results/host';
import type { ScanEnd, ScanEvent } from './events';
import type { Finding } from './finding';
import { Recorder } from './recorder';
import type { InterruptReason, Scan } from './scan';
import type { ScanStore } from './scanStore';
import { Sweep } from './sweep';

const TICK_MS = 250;
const NETWORK_LIMIT_MS = 3000;

export interface ScanServices {
  store: ScanStore;
  prober: Prober;
  network: Pick<NetworkService, 'status'>;
  nameResolver?: NameResolver;
}

/** One stretch of a scan in the `running` state: joins its sweep to storage, the network and listeners. */
export class ScanRun {
  readonly scanId: string;
  readonly sweep: Sweep;

  private readonly recorder: Recorder;
  private readonly ticker: ReturnType<typeof setInterval>;
  private unreported: HostResult[] = [];
  private ending: Promise<void> | null = null;

  constructor(
    scan: Scan,
    stored: readonly HostResult[],
    private readonly phoneAddress: string | null,
    private readonly services: ScanServices,
    private readonly emit: (event: ScanEvent) => void,
  ) {
    const { store, prober, nameResolver } = services;
    this.scanId = scan.id;
    this.recorder = new Recorder(scan, stored, {
      store,
      nameResolver,
      onStored: (host) => this.unreported.push(host),
      onFailure: () => this.interrupt('storageFailed'),
    });
    this.sweep = new Sweep({
      addresses: [...this.recorder.unfinished.keys()],
      ports: scan.portsSnapshot.map(({ port }) => port),
      limits: {
        timeoutMs: scan.timeoutMs,
        concurrency: scan.concurrency,
        maxPendingSockets: prober.maxPendingSockets,
      },
      phoneAddress,
      witnesses: stored
        .filter(({ ip }) => ip !== phoneAddress && ip !== scan.phoneAddress)
        .flatMap(({ ip, closedPorts }) => closedPorts.slice(-1).map((port) => [ip, port] as const)),
      times: this.recorder.times,
      probe: async (request, signal) => {
        const reply = await prober.probe(request, signal);
        // With the link down this is a fault, which ends the sweep. Otherwise the address has no route.
        if (reply.outcome === 'noNetwork') await this.checkNetwork();
        return reply;
      },
      onFinding: (finding) => this.recorder.add(finding),
      onFault: (reason) => this.interrupt(reason),
      onDone: (unwitnessed) => void this.complete(unwitnessed),
    });
    // The network is polled because Android announces no change of a Wi-Fi that has no internet.
    this.ticker = setInterval(() => {
      this.report();
      void this.checkNetwork();
    }, TICK_MS);
  }

  leaveOut(addresses: ReadonlySet<string>) {
    const dropped = this.ending ? [] : this.sweep.leaveOut(addresses);
    if (dropped.length > 0) this.recorder.leaveOut(dropped);
  }

  interrupt(reason: InterruptReason) {
    void this.end({ status: 'interrupted', interruptReason: reason });
  }

  /** No connect starts after this call. The first end wins. Resolves once it is stored and announced. */
  end(end: ScanEnd): Promise<void> {
    this.sweep.end();
    this.ending ??= this.storeEnd(end);
    return this.ending;
  }

  private async complete(unwitnessed: Finding[]) {
    if (unwitnessed.length > 0) await this.checkNetwork();
    if (this.ending) return;
    for (const finding of unwitnessed) this.recorder.add(finding);
    await this.end({ status: 'completed', interruptReason: null });
  }

  private async storeEnd(requestedEnd: ScanEnd) {
    const failure: ScanEnd = { status: 'interrupted', interruptReason: 'storageFailed' };
    // Progress events continue while pending writes finish.
    await this.recorder.flush();
    clearInterval(this.ticker);
    let end = this.recorder.failed ? failure : requestedEnd;
    const now = Date.now();
    const final = end.status === 'completed' || end.status === 'stopped';
    try {
      await this.services.store.update(this.scanId, {
        ...end,
        lastRunAt: now,
        finishedAt: final ? now : null,
      });
    } catch {
      end = failure;
    }
    this.report();
    this.emit({ type: 'ended', scanId: this.scanId, ...end });
  }

  private async checkNetwork() {
    const status = await within(NETWORK_LIMIT_MS, () => this.services.network.status()).catch(() => null);
    if (!status?.connected) this.interrupt('noNetwork');
    else if (status.address !== this.phoneAddress) this.interrupt('networkChanged');
  }

  private report() {
    const { totalHosts, probedHosts, activeHosts, leftOut } = this.recorder.scan;
    const { currentIp, etaMs } = this.sweep;
    const hosts = this.unreported;
    this.unreported = [];
    this.emit({
      type: 'progress',
      figures: { totalHosts, probedHosts, activeHosts, leftOut },
      currentIp,
      etaMs,
      hosts,
    });
  }
}
