import type { ScanRecord } from '../core/results/hostRows';
import type { Scan } from '../core/scanning/scan';
import { SUMMARY_FIELDS, type ScanSummary } from '../core/scanning/summary';
import type { Sql } from './database';
import { listDevices } from './devices';
import { listHosts } from './hosts';
import { table } from './table';

const scans = table<Scan>('scans', {
  id: 'text',
  projectId: 'text',
  name: 'text',
  targetInput: 'text',
  targetKind: 'text',
  status: 'text',
  interruptReason: 'text',
  pinned: 'boolean',
  archived: 'boolean',
  totalHosts: 'number',
  probedHosts: 'number',
  activeHosts: 'number',
  nextIndex: 'number',
  timeoutMs: 'number',
  concurrency: 'number',
  avgProbeMs: 'number',
  startedAt: 'number',
  lastRunAt: 'number',
  finishedAt: 'number',
  phoneAddress: 'text',
  portsSnapshot: 'json',
  untickedPorts: 'json',
  excludeInput: 'text',
  includedMarks: 'json',
  leftOut: 'json',
});

export const { insert: insertScan, update: updateScan, remove: deleteScan } = scans;

const NEWEST_FIRST = 'ORDER BY startedAt DESC';

export const findScan = (sql: Sql, id: string) => scans.first(sql, 'WHERE id = ?', [id]);

export const findLatestScan = (sql: Sql) => scans.first(sql, NEWEST_FIRST);

export const findUnfinishedScan = (sql: Sql) =>
  scans.first(sql, `WHERE status IN ('paused', 'interrupted') ${NEWEST_FIRST}`);

export type ScanFilter = Partial<Pick<Scan, 'projectId' | 'targetInput'>>;

/** Newest first, without their ports and hosts. */
export function listScans(sql: Sql, filter: ScanFilter = {}): Promise<ScanSummary[]> {
  const conditions = ['TRUE', ...Object.keys(filter).map((field) => `${field} IS ?`)];
  return scans.select(
    sql,
    `WHERE ${conditions.join(' AND ')} ${NEWEST_FIRST}`,
    Object.values(filter),
    SUMMARY_FIELDS,
  );
}

/** How many scans each project shows, which leaves out archived ones. */
export const countScans = (sql: Sql) =>
  sql.all<{ projectId: string | null; count: number }>(
    'SELECT projectId, count(*) AS count FROM scans WHERE NOT archived GROUP BY projectId',
  );

export async function readScanRecord(sql: Sql, id: string): Promise<ScanRecord> {
  const scan = await findScan(sql, id);
  if (!scan) throw new Error(`No scan ${id}`);
  return { scan, hosts: await listHosts(sql, id), devices: await listDevices(sql, scan.projectId) };
}

/** At launch nothing is running, so a scan stored as running was killed. */
export const interruptKilledScans = (sql: Sql) =>
  sql.run("UPDATE scans SET status = 'interrupted', interruptReason = 'killed' WHERE status = 'running'");
