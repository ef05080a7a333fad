import { NO_DETAILS, type Device, type DeviceDetails } from '../core/devices/device';
import type { Mark } from '../core/devices/marks';
import { mergeDetails } from '../core/devices/merge';
import type { Sql } from './database';
import { table } from './table';

const devices = table<Device>('devices', {
  id: 'text',
  projectId: 'text',
  ip: 'text',
  name: 'text',
  manufacturer: 'text',
  note: 'text',
  tags: 'json',
  neverProbe: 'boolean',
  updatedAt: 'number',
});

type DeviceKey = Pick<Device, 'projectId' | 'ip'>;

export const listDevices = (sql: Sql, projectId: string | null): Promise<Device[]> =>
  devices.select(sql, 'WHERE projectId IS ?', [projectId]);

export const findDevice = (sql: Sql, { projectId, ip }: DeviceKey) =>
  devices.first(sql, 'WHERE projectId IS ? AND ip = ?', [projectId, ip]);

export const listMarks = (sql: Sql): Promise<Mark[]> =>
  devices.select(sql, 'WHERE neverProbe', [], ['ip', 'projectId']);

/** What the user has typed before, most used first. */
export async function listManufacturers(sql: Sql): Promise<string[]> {
  const rows = await devices.select(
    sql,
    'GROUP BY manufacturer ORDER BY count(*) DESC, max(updatedAt) DESC',
    [],
    ['manufacturer'],
  );
  return rows.flatMap(({ manufacturer }) => manufacturer ?? []);
}

export async function saveDevice(sql: Sql, { projectId, ip }: DeviceKey, changes: Partial<DeviceDetails>) {
  const stored = await findDevice(sql, { projectId, ip });
  const updatedAt = Date.now();
  if (stored) await devices.update(sql, stored.id, { ...changes, updatedAt });
  else await devices.insert(sql, { ...NO_DETAILS, ...changes, id: sql.newId(), projectId, ip, updatedAt });
}

/** Adds the devices' details to another project's. The source keeps its own. */
export async function copyDevices(sql: Sql, sources: readonly Device[], projectId: string | null) {
  for (const source of sources) {
    const key = { projectId, ip: source.ip };
    await saveDevice(sql, key, mergeDetails((await findDevice(sql, key)) ?? NO_DETAILS, source));
  }
}
