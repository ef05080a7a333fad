import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { hostRows, type HostRow, type ScanRecord } from '../../core/results/hostRows';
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
  // The overview is an item because FlashList would add a header's height to its draw distance.
  const items: ('overview' | HostRow)[] = ['overview', ...rows];
  return (
    <CardList
      items={items}
      getKey={(item) => (item === 'overview' ? item : item.ip)}
      getItemType={(item) => (item === 'overview' ? item : 'host')}
      renderItem={(item) =>
        item === 'overview' ? (
          <ProgressOverview scanId={scan.id} />
        ) : (
          <HostCard row={item} scanId={scan.id} portsChecked={scan.portsSnapshot.length} />
        )
      }
      // On a crowded network each update replaces every rendered row.
      drawDistance={50}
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
