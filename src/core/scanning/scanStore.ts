import type { Mark } from '../devices/marks';
import type { HostResult, HostWithPorts } from '../results/host';
import type { Scan } from './scan';

/** Hosts per `addHosts` call. 64 hosts × 64 ports × 5 columns stays below SQLite's 32,766 bound parameters. */
export const MAX_BATCH_SIZE = 64;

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
