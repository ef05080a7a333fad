import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';
import { hostRows, type HostRow, type ScanRecord } from '../../core/results/hostRows';
import { useScanRecord } from '../../hooks/useScanRecord';
import { CardList } from '../common/CardList';
import { Loaded } from '../common/Loaded';
import { Hint } from '../common/SectionTitle';
import { HostCard } from '../results/HostCard';
import { ProgressOverview } from './ProgressOverview';

const ROW_THROTTLE_MS = 625;

const createRows = (record: ScanRecord) => hostRows(record).reverse();

const HostList = memo(function HostList({ scanId, rows }: { scanId: string; rows: HostRow[] }) {
  const { t } = useTranslation();
  return (
    <CardList
      header={<ProgressOverview scanId={scanId} />}
      items={rows}
      getKey={({ ip }) => ip}
      renderItem={(row) => <HostCard row={row} scanId={scanId} />}
      footer={rows.length === 0 && <Hint>{t('progress.nothingYet')}</Hint>}
    />
  );
});

/** Builds the rows in a timer, so that building and rendering them are separate tasks. */
function ThrottledHostList({ record }: { record: ScanRecord }) {
  // `useDeferredValue` cannot replace this: FlashList mutates state during render and fails if React discards one.
  const [rows, setRows] = useState(() => createRows(record));
  const updateRows = useThrottledCallback(() => setRows(createRows(record)), ROW_THROTTLE_MS, {
    leading: false,
  });
  useEffect(() => {
    updateRows();
  }, [updateRows, record.hosts, record.devices]);
  return <HostList scanId={record.scan.id} rows={rows} />;
}

/** Renders the live overview of the scan `scanId`, followed by its active hosts in descending IP order. */
export function ProgressList({ scanId }: { scanId: string }) {
  return (
    <Loaded queries={[useScanRecord(scanId)]}>
      {(record) => record && <ThrottledHostList record={record} />}
    </Loaded>
  );
}
