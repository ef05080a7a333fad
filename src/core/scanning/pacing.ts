/** Between probes to one device: 100 ms, and a margin so that jitter can't bring two closer on the wire. */
export const DEVICE_GAP_MS = 110;

/** How long a socket may stay pending past its verdict, to hear a late answer or "host unreachable". */
export const LINGER_MS = 3500;

/** How long Linux takes to give up on an address that ignores ARP. */
const ARP_WAIT_MS = 3100;

export const MOST_TRIES = 3;

export interface Limits {
  timeoutMs: number;
  concurrency: number;
  maxPendingSockets: number;
}

/**
 * The even spacing of new addresses. After a silent address, whose socket lingers, it is wide enough that
 * the socket cap can't turn the scan into bursts.
 */
export function addressGapMs({ timeoutMs, concurrency, maxPendingSockets }: Limits, afterSilence: boolean) {
  return Math.max(timeoutMs / concurrency, afterSilence ? ARP_WAIT_MS / maxPendingSockets : 0);
}
