import type { HostResult, PortResult } from '../core/results/host';
import type { Sql } from './database';
import { table } from './table';

// A host's row repeats which ports were open and closed, so that lists never read the port rows.
const hosts = table<HostResult & { id: string; scanId: string }>('hostResults', {
  active: 'flag',
  openPorts: 'json',
  closedPorts: 'json',
});
const ports = table<PortResult & { id: string; hostResultId: string }>('portResults');

export async function insertHost(sql: Sql, scanId: string, host: HostResult, results: readonly PortResult[]) {
  const id = sql.newId();
  await hosts.insert(sql, { ...host, id, scanId });
  if (!host.active) return;
  await ports.insert(sql, ...results.map((result) => ({ ...result, id: sql.newId(), hostResultId: id })));
}

/** Every address that a scan has finished, active or not, in no particular order. */
export const listHosts = (sql: Sql, scanId: string): Promise<HostResult[]> =>
  hosts.select(
    sql,
    'WHERE scanId = ?',
    [scanId],
    ['ip', 'active', 'name', 'nameSource', 'caveat', 'openPorts', 'closedPorts'],
  );

export const listPortResults = (sql: Sql, scanId: string, ip: string): Promise<PortResult[]> =>
  ports.select(
    sql,
    'WHERE hostResultId = (SELECT id FROM hostResults WHERE scanId = ? AND ip = ?) ORDER BY port',
    [scanId, ip],
    ['port', 'state', 'latencyMs'],
  );
