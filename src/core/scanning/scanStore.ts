import type { Mark } from '../devices/marks';
import type { HostResult, PortResult } from '../results/host';
import type { Scan } from './scan';

/** What the engine needs of storage. */
export interface ScanStore {
  create(scan: Omit<Scan, 'id'>): Promise<Scan>;
  find(scanId: string): Promise<Scan | null>;
  update(scanId: string, changes: Partial<Scan>): Promise<void>;
  hosts(scanId: string): Promise<HostResult[]>;
  /** Stores the host and the scan's new figures in one transaction. */
  addHost(scanId: string, host: HostResult, ports: PortResult[], changes: Partial<Scan>): Promise<void>;
  marks(): Promise<Mark[]>;
}
