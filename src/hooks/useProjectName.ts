import { useTranslation } from 'react-i18next';
import { useProjects } from './useStored';

export function useProjectName() {
  const { t } = useTranslation();
  const { data } = useProjects();
  return (projectId: string | null) =>
    projectId === null ? t('project.unfiled') : (data?.find(({ id }) => id === projectId)?.name ?? '');
}
