import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/CardList';
import { Chip, ChipRow } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { HostCard } from '../../components/results/HostCard';
import { Meanings } from '../../components/results/Meanings';
import { ResultActions } from '../../components/results/ResultActions';
import { ResultNotices } from '../../components/results/ResultNotices';
import { ScanMenu } from '../../components/results/ScanMenu';
import { SummaryCard } from '../../components/results/SummaryCard';
import { ViewControls } from '../../components/results/ViewControls';
import { WithScan } from '../../components/scans/WithScan';
import { hostRows, type HostOrder, type ScanRecord } from '../../core/results/hostRows';
import { uniformAddresses } from '../../core/results/uniform';
import { useMatchingRows } from '../../hooks/useMatchingRows';
import type { ScreenProps } from '../../navigation/routes';

function HostList({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<HostOrder>('ip');
  const [onlyDifferent, setOnlyDifferent] = useState(false);
  const { scan } = record;

  const rows = useMemo(() => hostRows(record), [record]);
  const alike = useMemo(() => uniformAddresses(record), [record]);
  const filteredRows = useMemo(
    () => (onlyDifferent ? rows.filter(({ ip }) => !alike.has(ip)) : rows),
    [rows, alike, onlyDifferent],
  );
  const matchingRows = useMatchingRows(filteredRows, order, query);

  function renderEmptyState() {
    if (filteredRows.length > 0)
      return <Placeholder icon="search" title={t('results.noMatch')} body={t('results.noMatchBody')} />;
    if (rows.length > 0) return <Placeholder icon="funnel-outline" title={t('results.noneDiffer')} />;
    if (scan.status !== 'completed')
      return <Placeholder icon="hourglass-outline" title={t('results.emptySoFar')} />;
    return <Placeholder icon="radio-outline" title={t('results.empty')} body={t('results.emptyBody')} />;
  }

  return (
    <CardList
      items={matchingRows}
      getKey={({ ip }) => ip}
      renderItem={(row) => <HostCard row={row} scanId={scan.id} />}
      header={
        <>
          <SummaryCard record={record} rows={rows} />
          <ResultNotices record={record} />
          {alike.size > 0 && (
            <Notice title={t('results.uniform')} text={t('results.uniformBody', { alike: alike.size })}>
              <ChipRow>
                <Chip
                  role="checkbox"
                  icon="funnel-outline"
                  label={t('results.onlyDifferent')}
                  checked={onlyDifferent}
                  onPress={() => setOnlyDifferent(!onlyDifferent)}
                />
              </ChipRow>
            </Notice>
          )}
          <SearchBox label={t('results.search')} placeholder={t('results.searchHint')} onSearch={setQuery} />
          <ViewControls record={record} order={order} onOrderChange={setOrder} />
        </>
      }
      footer={matchingRows.length === 0 && renderEmptyState()}
    />
  );
}

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  const { t } = useTranslation();
  return (
    <WithScan scanId={route.params.scanId} title={t('results.title')}>
      {(record) => (
        <Screen
          title={record.scan.name || t('results.title')}
          trailing={
            <>
              <Meanings />
              <ScanMenu record={record} />
            </>
          }
          footer={<ResultActions scan={record.scan} />}
        >
          <HostList record={record} />
        </Screen>
      )}
    </WithScan>
  );
}
