import type { ProbeReply } from '../../services/prober';
import type { HostResult, PortResult } from '../results/host';
import { SHORTEST_REPORT_MS, type EmptyReports } from './emptyReports';
import type { Finding } from './finding';
import { DEVICE_GAP_MS, LINGER_MS, MOST_TRIES } from './pacing';

const MOST_LATE_ANSWERS = 3;
/** A very slow device spends the first probe's wait on ARP, so the second probe lingers too. */
const SECOND_LINGER_MS = 2500;

interface PortCheck extends PortResult {
  tries: number;
  sentAt: number;
  stage: 'due' | 'pending' | 'settled';
}

/** What is known of one address, and so which probe it needs next. */
export class AddressCheck {
  /** The wait after which the address was reported unreachable, until `judgeReport` weighs it. */
  reportedAfterMs: number | null = null;
  replies = 0;

  private readonly ports: PortCheck[];
  private ending: 'empty' | HostResult['caveat'] = null;
  private sent = 0;
  private rejects = 0;
  private notUnderstood = 0;
  private lateInARow = 0;
  private slowestMs: number | null = null;
  /** The device answered, however late, or sent a reject. */
  private present = false;
  private refuses = false;
  private outlastedWait = false;
  /** A probe went wholly unanswered, as behind a dropping firewall. */
  drops = false;

  constructor(
    readonly ip: string,
    ports: readonly number[],
    private readonly timeoutMs: number,
    private readonly reports: EmptyReports,
  ) {
    this.ports = ports.map((port) => ({
      port,
      state: 'timeout',
      latencyMs: null,
      tries: 0,
      sentAt: 0,
      stage: 'due',
    }));
  }

  /** Overlapping probes keep further apart than the device takes to answer, so it holds one connection. */
  get overlapMs() {
    return this.drops ? Math.max(DEVICE_GAP_MS, 1.5 * (this.slowestMs ?? 0)) : null;
  }

  get unfinishedPorts(): PortCheck[] {
    if (this.ending) return [];
    const knownThere = this.present || (this.outlastedWait && this.reports.any);
    const tries = this.refuses ? MOST_TRIES : knownThere ? 2 : 1;
    return this.ports.filter((port) => port.stage !== 'settled' && port.tries < tries);
  }

  get finished() {
    return this.reportedAfterMs === null && this.unfinishedPorts.length === 0;
  }

  /** A retry waits until the link was heard after the last try, so that one short outage can't swallow both. */
  nextPort(linkHeardAt: number): PortCheck | undefined {
    if (this.reportedAfterMs !== null) return undefined;
    return this.unfinishedPorts
      .filter((port) => port.stage === 'due' && (port.tries === 0 || linkHeardAt > port.sentAt))
      .sort((a, b) => a.tries - b.tries)[0];
  }

  /** Notes that a probe goes out, and returns how long its socket may wait. */
  begin(port: PortCheck): number {
    port.stage = 'pending';
    port.sentAt = performance.now();
    this.sent += 1;
    const knownQuick = this.slowestMs === null ? this.rejects > 1 : this.slowestMs < this.timeoutMs / 2;
    if (!this.drops && !knownQuick) return LINGER_MS;
    return Math.max(this.timeoutMs, this.outlastedWait && this.sent === 2 ? SECOND_LINGER_MS : 0);
  }

  record(port: PortCheck, waitMs: number, { outcome, elapsedMs }: ProbeReply) {
    port.stage = 'due';
    if (outcome === 'outOfSockets') {
      this.sent -= 1;
      return;
    }
    this.replies += 1;
    if (outcome === 'open' || outcome === 'closed') this.recordAnswer(port, outcome, elapsedMs);
    else if (outcome === 'timeout') this.recordSilence(port, waitMs > this.timeoutMs);
    else if (outcome === 'unreachable') this.recordUnreachable(port, elapsedMs);
    else if (outcome === 'unknown') this.recordUnknown(port);
    else this.ending = 'noRoute';
  }

  /** Finishes the address if its report proves it empty. Returns how many probes that saved. */
  judgeReport(): number {
    const empty = this.reportedAfterMs !== null && this.reports.provesEmpty(this.reportedAfterMs);
    const saved = empty ? this.unfinishedPorts.length : 0;
    if (empty) this.ending = 'empty';
    this.reportedAfterMs = null;
    return saved;
  }

  finding(): Finding {
    const ending = this.notUnderstood === this.replies ? 'noRoute' : this.ending;
    return {
      ip: this.ip,
      caveat: ending === 'empty' ? null : ending,
      ports: this.ports.map(({ port, state, latencyMs }) => ({ port, state, latencyMs })),
    };
  }

  private recordAnswer(port: PortCheck, state: 'open' | 'closed', elapsedMs: number) {
    this.present = true;
    if (elapsedMs > this.timeoutMs) {
      // The time usually went to ARP, so the same port is tried again.
      this.drops = false;
      this.lateInARow += 1;
      if (this.lateInARow === MOST_LATE_ANSWERS) this.ending = 'tooSlow';
      return;
    }
    this.lateInARow = 0;
    this.refuses ||= state === 'closed';
    this.slowestMs = Math.max(this.slowestMs ?? 0, elapsedMs);
    port.stage = 'settled';
    port.state = state;
    port.latencyMs = Math.round(elapsedMs);
  }

  private recordSilence(port: PortCheck, lingered: boolean) {
    // TCP resent the SYN of a socket that lingered, which was its second try.
    port.tries += lingered ? 2 : 1;
    this.outlastedWait ||= lingered;
    this.drops ||= lingered || this.lateInARow === 0;
  }

  private recordUnreachable(port: PortCheck, elapsedMs: number) {
    if (elapsedMs <= SHORTEST_REPORT_MS) {
      this.present = true;
      this.rejects += 1;
      // The first may be the end of an ARP wait that an earlier connect began, so it is asked again.
      if (this.replies > 1) port.stage = 'settled';
      return;
    }
    this.recordSilence(port, false);
    if (this.replies === 1 || (this.replies === 2 && this.rejects === 1)) {
      this.reportedAfterMs = elapsedMs;
      this.reports.add(elapsedMs);
    }
  }

  /** Half a try: the port is asked again even where nothing is known to be there. */
  private recordUnknown(port: PortCheck) {
    port.tries += 0.5;
    this.notUnderstood += 1;
  }
}
