import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/common/Loaded';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/common/Screen';
import { Hint } from '../../components/common/SectionTitle';
import { HomeHeader } from '../../components/home/HomeHeader';
import { LapseNotice } from '../../components/premium/LapseNotice';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { ArchiveToggle } from '../../components/scans/ArchiveToggle';
import {
  rangeEntries,
  ScanList,
  sectionEntries,
  titleEntry,
  type Entry,
} from '../../components/scans/ScanList';
import { shelve } from '../../core/scanning/summary';
import { useProjects, useScans } from '../../hooks/useStored';
import { useAppSelector } from '../../store';

export function HomeScreen() {
  const { t } = useTranslation();
  const scans = useScans();
  const projects = useProjects();
  const endsAt = useAppSelector(({ premium }) => premium.endsAt);
  const [showArchived, setShowArchived] = useState(false);

  const { pinned, unfinished, rest, archived } = shelve(scans.data ?? []);
  const unfiled = rest.filter(({ projectId }) => projectId === null);
  const archiveToggle = <ArchiveToggle checked={showArchived} onChange={setShowArchived} />;
  const createToggleEntry = (title: string) => ({
    ...titleEntry('toggle', title, archiveToggle),
    kind: 'toggle',
  });

  function entries(): Entry[] {
    if (!scans.data || !projects.data) return [];
    if (showArchived) {
      const groups = [...projects.data, { id: null, name: t('project.unfiled') }].flatMap(({ id, name }) => {
        const own = archived.filter(({ projectId }) => projectId === id);
        return own.length > 0 || id === null ? [titleEntry(String(id), name), ...rangeEntries(own)] : [];
      });
      return [createToggleEntry(t('scans.archive')), ...groups];
    }
    const cards = projects.data.map((project) => ({
      key: project.id,
      kind: 'project',
      view: <ProjectCard project={project} />,
    }));
    return [
      ...sectionEntries(t('scans.pinned'), pinned),
      ...sectionEntries(t('scans.unfinished'), unfinished),
      ...(cards.length > 0
        ? [createToggleEntry(t('tabs.projects')), ...cards, titleEntry('unfiled', t('project.unfiled'))]
        : [createToggleEntry(t('project.unfiled'))]),
      ...rangeEntries(unfiled),
    ];
  }

  function ending() {
    if (showArchived && archived.length === 0)
      return (
        <Placeholder icon="archive-outline" title={t('scans.noArchived')} body={t('scans.archiveHint')} />
      );
    if (scans.data?.length === 0)
      return <Placeholder icon="pulse-outline" title={t('home.empty')} body={t('home.emptyBody')} />;
    return (
      !(showArchived ? archived : rest).some(({ projectId }) => projectId === null) && (
        <Hint>{t('home.nothingUnfiled')}</Hint>
      )
    );
  }

  return (
    <Screen tab>
      <ScanList
        banner={<HomeHeader />}
        header={endsAt !== null && <LapseNotice endsAt={endsAt} />}
        entries={entries()}
        footer={<Loaded queries={[scans, projects]}>{ending}</Loaded>}
      />
    </Screen>
  );
}
