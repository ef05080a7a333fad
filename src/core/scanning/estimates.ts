import { addressGapMs, DEVICE_GAP_MS, LINGER_MS, MOST_TRIES, type Limits } from './pacing';

const PROBES_BEFORE_ETA = 20;

/** The running mean of the time for which a probe holds a slot, and the ETA that follows from it. */
export class ProbeTimes {
  constructor(
    public avgMs: number,
    private count: number,
  ) {}

  add(slotMs: number, probes = 1) {
    this.count += probes;
    if (probes > 0) this.avgMs += ((slotMs - this.avgMs) * probes) / this.count;
  }

  /** Remaining probes × mean ÷ the number that can really run at once, which pacing may keep under the limit. */
  etaMs(remaining: { probes: number; addresses: number }, limits: Limits): number | null {
    if (this.count < PROBES_BEFORE_ETA) return null;
    return Math.max(
      (remaining.probes * this.avgMs) / Math.min(limits.concurrency, limits.maxPendingSockets),
      remaining.addresses * addressGapMs(limits, false),
      (remaining.probes / Math.max(1, remaining.addresses)) * DEVICE_GAP_MS,
    );
  }
}

/** The longest that a scan can take on a steady link: every port of every address needs all its tries. */
export function longestScanMs(hosts: number, ports: number, limits: Limits): number {
  const { timeoutMs, concurrency, maxPendingSockets } = limits;
  const probes = ports * MOST_TRIES;
  const lingering = MOST_TRIES * LINGER_MS;
  const share =
    (probes * timeoutMs) / Math.min(concurrency, maxPendingSockets) + lingering / maxPendingSockets;
  return (hosts - 1) * share + lingering + probes * (timeoutMs + DEVICE_GAP_MS);
}
