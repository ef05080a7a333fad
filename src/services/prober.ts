/** What became of one connect. Only `open` and `closed` are answers from the host. */
export type ProbeOutcome =
  'open' | 'closed' | 'timeout' | 'unreachable' | 'noNetwork' | 'outOfSockets' | 'blocked' | 'unknown';

export interface ProbeRequest {
  ip: string;
  port: number;
  /** How long the socket may stay pending. */
  waitMs: number;
}

export interface ProbeReply {
  outcome: ProbeOutcome;
  elapsedMs: number;
  /** The connect failed just as it would without the local network permission. */
  maybeDenied?: boolean;
}

export interface Prober {
  readonly maxPendingSockets: number;
  /**
   * Connects and closes at once, sending nothing. Aborting closes the socket and resolves as `timeout`.
   * Rejects only for an address that may not be checked.
   */
  probe(request: ProbeRequest, signal: AbortSignal): Promise<ProbeReply>;
}
