export type TargetKind = 'ipv4Single' | 'ipv4Cidr' | 'ipv4Range' | 'ipv6Single';

export const MAX_HOSTS = 1024;

export interface Target {
  kind: TargetKind;
  /** The canonical form: equal for every way of typing the same block, range or address. */
  input: string;
  totalHosts: number;
  first: string;
  last: string;
}

/** Each is the key of a message under `targets`. */
export type TargetProblem =
  | 'empty'
  | 'tooLong'
  | 'public'
  | 'tooMany'
  | 'several'
  | 'hasPort'
  | 'name'
  | 'incomplete'
  | 'malformed'
  | 'notDecimal'
  | 'over255'
  | 'backwards'
  | 'badPrefix'
  | 'maskGaps'
  | 'wildcard'
  | 'ipv6Range'
  | 'ipv6Malformed'
  | 'zoneMissing';

export type TargetReading = { ok: true; target: Target } | { ok: false; problem: TargetProblem };

/** Carries a problem from deep in the reading of a target to `readSpan`. */
export class Unreadable extends Error {
  constructor(readonly problem: TargetProblem) {
    super(problem);
  }
}
