import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByTarget, type ScanSummary } from '../../core/scanning/summary';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { Icon } from '../common/Icon';
import { Wrap } from '../common/Layout';
import { Hint, SectionTitle } from '../common/SectionTitle';
import { ScanCard } from './ScanCard';

export interface Entry {
  key: string;
  /** Entries of one kind can reuse each other's views. */
  kind: string;
  view: ReactElement;
}

function RangeTitle({ target, count }: { target: string; count: number }) {
  const { t } = useTranslation();
  return (
    <Wrap testID="range-title">
      <Icon name="git-network-outline" size={14} />
      <AppText size="small" color="secondary" mono>
        {target}
      </AppText>
      <Hint>· {t('scans.count', { count })}</Hint>
    </Wrap>
  );
}

export const titleEntry = (key: string, title: string, action?: ReactNode): Entry => ({
  key: `title ${key}`,
  kind: 'title',
  view: <SectionTitle title={title} action={action} />,
});

const scanEntry = (scan: ScanSummary): Entry => ({
  key: scan.id,
  kind: 'scan',
  view: <ScanCard stored={scan} />,
});

/** A title over its scans, or nothing when there are none. */
export const sectionEntries = (title: string, scans: readonly ScanSummary[]): Entry[] =>
  scans.length > 0 ? [titleEntry(title, title), ...scans.map(scanEntry)] : [];

export const rangeEntries = (scans: readonly ScanSummary[]): Entry[] =>
  groupByTarget(scans).flatMap(([target, group]) => [
    {
      key: `range ${group[0]?.id}`,
      kind: 'range',
      view: <RangeTitle target={target} count={group.length} />,
    },
    ...group.map(scanEntry),
  ]);

interface Props {
  entries: Entry[];
  banner?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

export function ScanList({ entries, ...rest }: Props) {
  return (
    <CardList
      items={entries}
      getKey={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ view }) => view}
      {...rest}
    />
  );
}
