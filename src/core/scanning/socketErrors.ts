import type { ProbeOutcome, ProbeReply } from '../../services/prober';

// Phones give errors as text only. Android opens every one with the words of its timeout, so order matters.
const MEANINGS: [RegExp, ProbeOutcome][] = [
  [/Socket disconnected before connect could be reported|reset by peer|ECONNRESET/i, 'open'],
  [/ECONNREFUSED|Connection refused/i, 'closed'],
  [
    /Interface lan unreachable|Binding socket to network|ENETUNREACH|ENETDOWN|Network is (unreachable|down)/i,
    'noNetwork',
  ],
  [/EMFILE|ENFILE|ENOBUFS|Too many open files|No buffer space/i, 'outOfSockets'],
  [/EACCES|EPERM|Permission denied|not permitted/i, 'blocked'],
  [/EHOSTUNREACH|EHOSTDOWN|No route to host|Host unreachable|Host is down/i, 'unreachable'],
  [/ETIMEDOUT|timed out|^failed to connect to .* after \d+ms$/i, 'timeout'],
];

const AT_ONCE_MS = 250;

/** What a failed connect means, on Android, iOS or Node. */
export function readSocketError(text: string, elapsedMs: number): ProbeReply {
  const outcome = MEANINGS.find(([pattern]) => pattern.test(text.trim()))?.[1] ?? 'unknown';
  // Only iOS says this without an error code, and it says the same for a denied permission.
  const iosNoRoute = /No route to host/i.test(text) && !/EHOSTUNREACH|failed to connect/i.test(text);
  return { outcome, elapsedMs, maybeDenied: outcome === 'blocked' || (iosNoRoute && elapsedMs < AT_ONCE_MS) };
}
