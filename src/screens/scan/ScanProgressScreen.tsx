import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Wrap } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { ProgressList } from '../../components/progress/ProgressList';
import { PauseButton, StopButton } from '../../components/progress/ScanControls';
import { ResumeButton } from '../../components/scans/ResumeButton';
import { WithScan } from '../../components/scans/WithScan';
import type { ScanRecord } from '../../core/results/hostRows';
import { isUnfinished } from '../../core/scanning/lifecycle';
import { useStack, type ScreenProps } from '../../navigation/routes';

/** Not a multiple of the 250 ms progress interval, so the list and the overview render in different frames. */
const LIST_THROTTLE_MS = 625;

function ScanProgress({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { scan } = record;
  // `useDeferredValue` cannot replace this: FlashList mutates state during render and throws if React discards one.
  const [throttledRecord] = useDebounce(record, LIST_THROTTLE_MS, { maxWait: LIST_THROTTLE_MS });

  const shouldOpenResults = useIsFocused() && !isUnfinished(scan);
  useEffect(() => {
    if (shouldOpenResults) stack.replace('Results', { scanId: scan.id });
  }, [shouldOpenResults, stack, scan.id]);

  return (
    <Screen
      title={t('progress.title')}
      footer={
        <Wrap>
          {scan.status === 'running' ? <PauseButton scanId={scan.id} /> : <ResumeButton scan={scan} />}
          <StopButton scanId={scan.id} />
        </Wrap>
      }
    >
      <ProgressList record={throttledRecord} />
    </Screen>
  );
}

export function ScanProgressScreen({ route }: ScreenProps<'ScanProgress'>) {
  const { t } = useTranslation();
  return (
    <WithScan scanId={route.params.scanId} title={t('progress.title')}>
      {(record) => <ScanProgress record={record} />}
    </WithScan>
  );
}
