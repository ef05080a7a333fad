import { useTranslation } from 'react-i18next';
import type { Project } from '../../core/projects/project';
import { useScanCounts } from '../../hooks/useStored';
import { useStack } from '../../navigation/routes';
import { Card } from '../common/Card';
import { Feature } from '../common/Feature';
import { Icon } from '../common/Icon';

export function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { data: counts } = useScanCounts();
  const count = counts?.find(({ projectId }) => projectId === project.id)?.count ?? 0;
  return (
    <Card onPress={() => stack.navigate('ProjectDetail', { projectId: project.id })}>
      <Feature
        icon="business-outline"
        title={project.name}
        body={[project.site, counts && t('scans.count', { count })].filter(Boolean).join(' · ')}
        trailing={<Icon name="chevron-forward" />}
      />
    </Card>
  );
}
