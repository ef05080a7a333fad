import type { HostResult } from '../results/host';
import type { InterruptReason, Scan, ScanStatus } from './scan';

export interface ScanEnd {
  status: Exclude<ScanStatus, 'running'>;
  interruptReason: InterruptReason | null;
}

export type ScanFigures = Pick<Scan, 'totalHosts' | 'probedHosts' | 'activeHosts' | 'leftOut'>;

export type ScanEvent =
  /** A scan started or resumed. `hosts` is all that is stored so far. */
  | { type: 'running'; scan: Scan; hosts: HostResult[] }
  /** Four times a second, and once more before `ended`. `hosts` were stored since the last event. */
  | {
      type: 'progress';
      figures: ScanFigures;
      currentIp: string | null;
      etaMs: number | null;
      hosts: HostResult[];
    }
  | ({ type: 'ended'; scanId: string } & ScanEnd);
