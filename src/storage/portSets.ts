import type { PortEntry, PortSet } from '../core/ports/portSet';
import type { Sql } from './database';
import { table } from './table';

const sets = table<Omit<PortSet, 'entries'>>('portSets', {
  id: 'text',
  name: 'text',
  builtIn: 'boolean',
  createdAt: 'number',
});
const entries = table<PortEntry & { id: string; portSetId: string; position: number }>('portEntries', {
  id: 'text',
  portSetId: 'text',
  position: 'number',
  port: 'number',
  label: 'text',
});

/** Default first, then the user's in the order that they were made. */
export async function listPortSets(sql: Sql): Promise<PortSet[]> {
  const all = await entries.select(sql, 'ORDER BY position');
  return (await sets.select(sql, 'ORDER BY builtIn DESC, rowid')).map((set) => ({
    ...set,
    entries: all.filter((entry) => entry.portSetId === set.id).map(({ port, label }) => ({ port, label })),
  }));
}

export async function savePortSet(sql: Sql, set: { id?: string; name: string; entries: PortEntry[] }) {
  const id = set.id ?? sql.newId();
  if (set.id) {
    const [own] = await sets.select(sql, 'WHERE id = ? AND NOT builtIn', [id]);
    if (!own) throw new Error('This port set is read-only');
    await sets.update(sql, id, { name: set.name });
    await sql.run('DELETE FROM portEntries WHERE portSetId = ?', [id]);
  } else {
    await sets.insert(sql, { id, name: set.name, builtIn: false, createdAt: Date.now() });
  }
  await entries.insertAll(
    sql,
    set.entries.map(({ port, label }, position) => ({
      id: sql.newId(),
      portSetId: id,
      position,
      port,
      label,
    })),
  );
  return id;
}

/** Projects and targets that used the set fall back to Default. Scans keep their own snapshot. */
export const deletePortSet = (sql: Sql, id: string) =>
  sql.run('DELETE FROM portSets WHERE id = ? AND NOT builtIn', [id]);
