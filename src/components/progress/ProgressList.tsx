import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { hostRows, type ScanRecord } from '../../core/results/hostRows';
import { useScanRecord } from '../../hooks/useScanRecord';
import { CardList } from '../common/CardList';
import { Loaded } from '../common/Loaded';
import { Hint } from '../common/SectionTitle';
import { HostCard } from '../results/HostCard';
import { ProgressOverview } from './ProgressOverview';

/** Not a multiple of the 250 ms progress interval, so the rows and the overview render in different frames. */
const ROW_THROTTLE_MS = 625;

const HostList = memo(function HostList({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const { scan } = record;
  const rows = hostRows(record).reverse();
  return (
    <CardList
      header={<ProgressOverview scanId={scan.id} />}
      items={rows}
      getKey={({ ip }) => ip}
      renderItem={(row) => <HostCard row={row} scanId={scan.id} />}
      footer={rows.length === 0 && <Hint>{t('progress.nothingYet')}</Hint>}
    />
  );
});

function ThrottledHostList({ record }: { record: ScanRecord }) {
  // `useDeferredValue` cannot replace this: FlashList mutates state during render and fails if React discards one.
  const [throttledRecord] = useDebounce(record, ROW_THROTTLE_MS, { maxWait: ROW_THROTTLE_MS });
  return <HostList record={throttledRecord} />;
}

/** Renders the live overview of the scan `scanId`, followed by its active hosts in descending IP order. */
export function ProgressList({ scanId }: { scanId: string }) {
  return (
    <Loaded queries={[useScanRecord(scanId)]}>
      {(record) => record && <ThrottledHostList record={record} />}
    </Loaded>
  );
}
