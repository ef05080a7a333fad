import type { PortEntry } from '../ports/portSet';
import type { TargetKind } from '../targets/target';

export type ScanStatus = 'running' | 'paused' | 'interrupted' | 'completed' | 'stopped';

export type InterruptReason =
  | 'background'
  | 'killed'
  | 'noNetwork'
  | 'networkChanged'
  | 'linkSilent'
  | 'permissionDenied'
  | 'storageFailed'
  | 'proberFailed';

export const TIMEOUT_MS = { min: 200, max: 3000, default: 800 } as const;
export const CONCURRENCY = { min: 4, max: 64, default: 16 } as const;

/** What the user chose. A stored scan is also the request to repeat it. */
export interface ScanRequest {
  projectId: string | null;
  /** Empty until the user names the scan. */
  name: string;
  /** Canonical once stored. */
  targetInput: string;
  /** The ports to check. */
  portsSnapshot: PortEntry[];
  /** The ports of the chosen set that get no packet. */
  untickedPorts: PortEntry[];
  /** The user's list of addresses, ranges and blocks to leave out, as typed. */
  excludeInput: string;
  /** Addresses marked "Never probe" in a project that this unfiled scan checks all the same. */
  includedMarks: string[];
  timeoutMs: number;
  concurrency: number;
}

/** Times are milliseconds since 1970. */
export interface Scan extends ScanRequest {
  id: string;
  targetKind: TargetKind;
  status: ScanStatus;
  interruptReason: InterruptReason | null;
  pinned: boolean;
  archived: boolean;
  /** The target's addresses that got no packet, by the list or by a mark. They aren't in `totalHosts`. */
  leftOut: string[];
  /** The phone's address when the scan began. */
  phoneAddress: string | null;
  totalHosts: number;
  probedHosts: number;
  activeHosts: number;
  /** The lowest unfinished index among all of the target's addresses, left-out ones included. */
  nextIndex: number;
  avgProbeMs: number;
  startedAt: number;
  /** When the scan last started, resumed or stored a host. */
  lastRunAt: number;
  finishedAt: number | null;
}
