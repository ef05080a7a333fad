import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/common/ActionMenu';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { Gone, Loaded } from '../../components/common/Loaded';
import { Placeholder } from '../../components/common/Placeholder';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ArchiveToggle } from '../../components/scans/ArchiveToggle';
import { rangeEntries, ScanList, sectionEntries, titleEntry } from '../../components/scans/ScanList';
import { portSetOrDefault, type PortSet } from '../../core/ports/portSet';
import type { Project } from '../../core/projects/project';
import { shelve, type ScanSummary } from '../../core/scanning/summary';
import { targetDetail, type SavedTarget } from '../../core/targets/savedTarget';
import { useAction } from '../../hooks/useAction';
import { useDeleteProject } from '../../hooks/useDeleteProject';
import { usePortSetName } from '../../hooks/usePortSetName';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { usePortSets, useProjects, useScans, useTargets } from '../../hooks/useStored';
import { useStack, type ScreenProps } from '../../navigation/routes';
import { useWords } from '../../providers/WordsProvider';

interface Props {
  project: Project;
  portSet: PortSet;
  targets: SavedTarget[];
  scans: ScanSummary[];
}

function ProjectDetail({ project, portSet, targets, scans }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const words = useWords();
  const nameOf = usePortSetName();
  const { locked, gate } = usePremiumGate();
  const deleteProject = useDeleteProject();
  const [showArchived, setShowArchived] = useState(false);
  const [remove] = useAction(async () => (await deleteProject(project)) && stack.popToTop());
  const edit = () => gate(() => stack.navigate('ProjectEditor', { projectId: project.id }));
  const newScan = (targetId?: string) =>
    gate(() => stack.navigate('NewScan', { projectId: project.id, targetId }));

  const { pinned, unfinished, rest, archived } = shelve(scans);
  const listed = showArchived ? archived : [...unfinished, ...rest];
  const archiveToggle = <ArchiveToggle checked={showArchived} onChange={setShowArchived} />;

  return (
    <Screen
      title={project.name}
      trailing={
        <ActionMenu
          label={t('project.actions')}
          actions={[
            { icon: 'create-outline', title: t('project.edit'), locked, run: edit },
            { icon: 'trash-outline', tone: 'danger', title: t('project.delete'), run: remove },
          ]}
        />
      }
      footer={<Button icon="add" label={t('newScan.title')} locked={locked} onPress={newScan} once />}
    >
      <ScanList
        header={
          <>
            <RowCard>
              {project.site && <Row icon="location-outline" title={t('project.site')} value={project.site} />}
              {project.customer && (
                <Row icon="person-outline" title={t('project.customer')} value={project.customer} />
              )}
              <Row icon="options-outline" title={t('portSet.title')} value={nameOf(portSet)} />
            </RowCard>
            <SectionTitle title={t('project.targets')} />
            <RowCard>
              {targets.map((target) => (
                <Row
                  key={target.id}
                  icon="locate-outline"
                  title={target.label}
                  detail={targetDetail(target, words)}
                  locked={locked}
                  onPress={() => newScan(target.id)}
                />
              ))}
              {targets.length === 0 && (
                <Row icon="add" tone="action" title={t('project.addTarget')} locked={locked} onPress={edit} />
              )}
            </RowCard>
          </>
        }
        entries={[
          ...sectionEntries(t('scans.pinned'), pinned),
          titleEntry('scans', t('export.scans'), archiveToggle),
          ...rangeEntries(listed),
        ]}
        footer={
          listed.length === 0 &&
          (showArchived || pinned.length === 0) && (
            <Placeholder
              icon="pulse-outline"
              title={t(showArchived ? 'scans.noArchived' : 'project.noScans')}
            />
          )
        }
      />
    </Screen>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <Loaded
      title={t('project.title')}
      queries={[useProjects(), usePortSets(), useTargets(), useScans({ projectId })]}
    >
      {(projects, sets, targets, scans) => {
        const project = projects.find(({ id }) => id === projectId);
        if (!project) return <Gone title={t('project.title')} />;
        const own = targets.filter((target) => target.projectId === projectId);
        return (
          <ProjectDetail
            project={project}
            portSet={portSetOrDefault(sets, project.defaultPortSetId)}
            targets={own}
            scans={scans}
          />
        );
      }}
    </Loaded>
  );
}
