import { requireTarget } from '../core/targets/parseTarget';
import type { SavedTarget } from '../core/targets/savedTarget';
import type { Sql } from './database';
import { table } from './table';

const targets = table<SavedTarget>('targets', {
  id: 'text',
  projectId: 'text',
  label: 'text',
  input: 'text',
  kind: 'text',
  hostCount: 'number',
  excludeInput: 'text',
  portSetId: 'text',
  untickedPorts: 'json',
});

export const deleteTarget = targets.remove;

/** In the order that they were saved. */
export const listTargets = (sql: Sql): Promise<SavedTarget[]> => targets.select(sql, 'ORDER BY rowid');

/** Adds a target or, given an id, changes the fields that are named. */
export function saveTarget(
  sql: Sql,
  { id, ...target }: Pick<SavedTarget, 'projectId' | 'label' | 'input'> & Partial<SavedTarget>,
) {
  const { input, kind, totalHosts } = requireTarget(target.input);
  const fields = { ...target, label: target.label || input, input, kind, hostCount: totalHosts };
  return id
    ? targets.update(sql, id, fields)
    : targets.insert(sql, {
        excludeInput: '',
        portSetId: null,
        untickedPorts: [],
        ...fields,
        id: sql.newId(),
      });
}
