import type { ProbeReply } from '../../services/prober';
import { SHORTEST_REPORT_MS } from './emptyReports';

const FIRST_HOSTS = 8;
const SECOND_LOOK_MS = 1000;

/**
 * iOS can't be asked for the local network permission. It counts as denied when every connect to the first
 * hosts fails at once, and does so again a second later.
 */
export class PermissionWatch {
  /** No probe goes out before this moment. */
  retryAt = 0;
  private granted = false;
  private readonly suspects = new Set<string>();

  /** While true, no silence may be saved. */
  get inDoubt() {
    return this.suspects.size > 0;
  }

  /** Returns the addresses to check again: those that failed before a connect first got through. */
  hear(ip: string, { outcome, elapsedMs, maybeDenied }: ProbeReply): string[] {
    if (this.granted) return [];
    if (maybeDenied) this.suspects.add(ip);
    const reportedEmpty = outcome === 'unreachable' && elapsedMs > SHORTEST_REPORT_MS;
    this.granted = outcome === 'open' || outcome === 'closed' || outcome === 'timeout' || reportedEmpty;
    if (!this.granted) return [];
    const again = [...this.suspects];
    this.suspects.clear();
    return again;
  }

  verdict(finishedHosts: number, moreToCome: boolean): 'wait' | 'lookAgain' | 'denied' {
    if (!this.inDoubt || (finishedHosts < FIRST_HOSTS && moreToCome)) return 'wait';
    if (this.retryAt > 0) return 'denied';
    this.retryAt = performance.now() + SECOND_LOOK_MS;
    return 'lookAgain';
  }
}
