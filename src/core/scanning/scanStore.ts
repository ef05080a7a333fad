import type { Mark } from '../devices/marks';
import type { HostResult, HostWithPorts } from '../results/host';
import type { Scan } from './scan';

/** What the engine needs of storage. */
export interface ScanStore {
  create(scan: Omit<Scan, 'id'>): Promise<Scan>;
  find(scanId: string): Promise<Scan | null>;
  update(scanId: string, changes: Partial<Scan>): Promise<void>;
  hosts(scanId: string): Promise<HostResult[]>;
  /** Inserts `batch` and applies `changes` to the scan in one transaction. */
  addHosts(scanId: string, batch: HostWithPorts[], changes: Partial<Scan>): Promise<void>;
  marks(): Promise<Mark[]>;
}
