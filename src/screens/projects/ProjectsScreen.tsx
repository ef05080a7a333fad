import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { Loaded } from '../../components/common/Loaded';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/common/Screen';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { useCreate } from '../../hooks/useCreate';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProjects } from '../../hooks/useStored';
import { useStack } from '../../navigation/routes';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const query = useProjects();
  const { locked, gate } = usePremiumGate();
  const create = useCreate('ProjectEditor', (projectId) => stack.navigate('ProjectDetail', { projectId }));
  const newButton = (
    <Button icon="add" label={t('project.new')} locked={locked} onPress={() => gate(create)} />
  );

  return (
    <Screen tab title={t('tabs.projects')} footer={Boolean(query.data?.length) && newButton}>
      <Loaded queries={[query]}>
        {(projects) => (
          <CardList
            items={projects}
            getKey={({ id }) => id}
            renderItem={(project) => <ProjectCard project={project} />}
            footer={
              projects.length === 0 && (
                <Placeholder icon="business-outline" title={t('project.empty')} body={t('project.emptyBody')}>
                  {newButton}
                </Placeholder>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
