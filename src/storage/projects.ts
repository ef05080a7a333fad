import type { Project } from '../core/projects/project';
import type { Sql } from './database';
import { copyDevices, listDevices } from './devices';
import { table } from './table';
import { deleteTarget, listTargets, saveTarget } from './targets';

const projects = table<Project>('projects', {
  id: 'text',
  name: 'text',
  site: 'text',
  customer: 'text',
  defaultPortSetId: 'text',
  createdAt: 'number',
  updatedAt: 'number',
});

type ProjectDraft = Omit<Project, 'id' | 'createdAt' | 'updatedAt'> & {
  id?: string;
  targets: { id?: string; label: string; input: string }[];
};

export const listProjects = async (sql: Sql): Promise<Project[]> =>
  (await projects.select(sql, '')).sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }));

export async function saveProject(sql: Sql, { id, targets, ...fields }: ProjectDraft): Promise<string> {
  const projectId = id ?? sql.newId();
  const updatedAt = Date.now();
  if (id) await projects.update(sql, id, { ...fields, updatedAt });
  else await projects.insert(sql, { ...fields, id: projectId, createdAt: updatedAt, updatedAt });

  for (const stored of await listTargets(sql)) {
    const dropped = stored.projectId === projectId && !targets.some((target) => target.id === stored.id);
    if (dropped) await deleteTarget(sql, stored.id);
  }
  for (const target of targets) await saveTarget(sql, { ...target, projectId });
  return projectId;
}

/** The project's scans, targets and devices all go the same way: to Unfiled, or with it. */
export async function deleteProject(sql: Sql, id: string, contents: 'move' | 'delete') {
  if (contents === 'move') {
    await copyDevices(sql, await listDevices(sql, id), null);
    await sql.run('UPDATE scans SET projectId = NULL WHERE projectId = ?', [id]);
    await sql.run(
      `UPDATE targets SET projectId = NULL, portSetId = coalesce(portSetId, (SELECT defaultPortSetId FROM projects WHERE id = ?))
       WHERE projectId = ?`,
      [id, id],
    );
  }
  await projects.remove(sql, id);
}
