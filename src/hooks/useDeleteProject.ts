import { useTranslation } from 'react-i18next';
import type { Project } from '../core/projects/project';
import { useAsk } from '../providers/QuestionProvider';
import { useServices } from '../providers/ServicesProvider';
import { deleteProject } from '../storage/projects';
import { listScans } from '../storage/scans';
import { useWrite } from './useStored';

/** Returns a function that asks what becomes of a project's contents, and says whether it was deleted. */
export function useDeleteProject() {
  const { t } = useTranslation();
  const { database, scanner } = useServices();
  const ask = useAsk();
  const write = useWrite();

  return async ({ id, name }: Project) => {
    const contents = await ask({
      title: t('common.deleteNamed', { name }),
      body: t('project.deleteBody'),
      answers: [
        { value: 'move', label: t('project.moveScans') },
        { value: 'delete', label: t('project.deleteScans'), destructive: true },
      ],
    });
    if (!contents) return false;
    if (contents === 'delete') {
      const scans = await database.read((sql) => listScans(sql, { projectId: id }));
      for (const scan of scans) if (scan.status === 'running') await scanner.stop(scan.id);
    }
    await write((sql) => deleteProject(sql, id, contents));
    return true;
  };
}
