import type { HostResult, HostWithPorts, PortResult } from '../core/results/host';
import type { Sql } from './database';
import { table } from './table';

// A host's row repeats which ports were open and closed, so that lists never read the port rows.
const hosts = table<HostResult & { id: string; scanId: string }>('hostResults', {
  scanId: 'text',
  ip: 'text',
  id: 'text',
  active: 'boolean',
  name: 'text',
  nameSource: 'text',
  caveat: 'text',
  openPorts: 'json',
  closedPorts: 'json',
});
const ports = table<PortResult & { id: string; hostResultId: string }>('portResults', {
  hostResultId: 'text',
  port: 'number',
  id: 'text',
  state: 'text',
  latencyMs: 'number',
});

/** Inserts a row for each host in `batch`, and port rows for the active hosts only. */
export async function insertHosts(sql: Sql, scanId: string, batch: readonly HostWithPorts[]) {
  const entries = batch.map((entry) => ({ ...entry, id: sql.newId() }));
  const hostRows = entries.map(({ host, id }) => ({ ...host, id, scanId }));
  const portRows = entries
    .filter((entry) => entry.host.active)
    .flatMap((entry) =>
      entry.ports.map((result) => ({ ...result, id: sql.newId(), hostResultId: entry.id })),
    );
  await hosts.insertAll(sql, hostRows);
  await ports.insertAll(sql, portRows);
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
