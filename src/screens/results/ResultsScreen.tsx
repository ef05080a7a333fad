import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/CardList';
import { Chip, ChipChoice, ChipRow } from '../../components/common/Chip';
import { Wrap } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { AddressMap } from '../../components/map/AddressMap';
import { HostCard } from '../../components/results/HostCard';
import { Meanings } from '../../components/results/Meanings';
import { ResultActions } from '../../components/results/ResultActions';
import { ResultNotices } from '../../components/results/ResultNotices';
import { ScanMenu } from '../../components/results/ScanMenu';
import { SummaryCard } from '../../components/results/SummaryCard';
import { WithScan } from '../../components/scans/WithScan';
import {
  HOST_ORDERS,
  hostRows,
  sortRows,
  type HostOrder,
  type ScanRecord,
} from '../../core/results/hostRows';
import { searchHosts } from '../../core/results/search';
import { uniformAddresses } from '../../core/results/uniform';
import type { ScreenProps } from '../../navigation/routes';

function HostList({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<HostOrder>('ip');
  const [showMap, setShowMap] = useState(false);
  const [onlyDifferent, setOnlyDifferent] = useState(false);
  const { scan, hosts } = record;

  const rows = useMemo(() => hostRows(record), [record]);
  const alike = useMemo(() => uniformAddresses(record), [record]);
  const sorted = useMemo(
    () => sortRows(onlyDifferent ? rows.filter(({ ip }) => !alike.has(ip)) : rows, order),
    [rows, alike, onlyDifferent, order],
  );
  const matchingRows = useMemo(
    () => searchHosts(sorted, scan.portsSnapshot, query),
    [sorted, scan.portsSnapshot, query],
  );

  function renderEmptyState() {
    if (sorted.length > 0)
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
      renderItem={(row) => <HostCard row={row} scanId={scan.id} portsChecked={scan.portsSnapshot.length} />}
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
          <Wrap spread>
            <ChipChoice
              label={t('results.sortBy')}
              options={HOST_ORDERS}
              value={order}
              labelOf={(option) => t(`results.order.${option}`)}
              onChange={setOrder}
            />
            <Chip
              role="checkbox"
              icon="grid-outline"
              label={t('map.title')}
              checked={showMap}
              onPress={() => setShowMap(!showMap)}
            />
          </Wrap>
          {showMap && (
            <AddressMap labelled targetInput={scan.targetInput} leftOut={scan.leftOut} hosts={hosts} />
          )}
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
