import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { Wrap } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Hint, SectionTitle } from '../../components/common/SectionTitle';
import { AddressMap } from '../../components/map/AddressMap';
import { InterruptNotice } from '../../components/progress/InterruptNotice';
import { ProgressCard } from '../../components/progress/ProgressCard';
import { HostCard } from '../../components/results/HostCard';
import { ResumeButton } from '../../components/scans/ResumeButton';
import { WithScan } from '../../components/scans/WithScan';
import { hostRows, type ScanRecord } from '../../core/results/hostRows';
import { isUnfinished } from '../../core/scanning/lifecycle';
import { useAction } from '../../hooks/useAction';
import { useStack, type ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';

function ScanProgress({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const stack = useStack();
  const { scan, hosts } = record;
  const found = useMemo(() => hostRows(record).reverse(), [record]);
  const [pause] = useAction(() => scanner.pause(scan.id));
  // Stop asks nothing: whoever taps it beside a controller wants the probes to end now.
  const [stop] = useAction(() => scanner.stop(scan.id));

  const over = useIsFocused() && !isUnfinished(scan);
  useEffect(() => {
    if (over) stack.replace('Results', { scanId: scan.id });
  }, [over, stack, scan.id]);

  return (
    <Screen
      title={t('progress.title')}
      footer={
        <Wrap>
          {scan.status === 'running' ? (
            <Button look="tinted" icon="pause" label={t('progress.pause')} onPress={pause} />
          ) : (
            <ResumeButton scan={scan} />
          )}
          <Button look="tinted" tone="danger" icon="stop" label={t('progress.stop')} onPress={stop} once />
        </Wrap>
      }
    >
      <CardList
        header={
          <>
            {scan.interruptReason && <InterruptNotice reason={scan.interruptReason} />}
            <ProgressCard scan={scan} />
            <AddressMap targetInput={scan.targetInput} leftOut={scan.leftOut} hosts={hosts} />
            <SectionTitle title={t('progress.found')} />
          </>
        }
        items={found}
        keyOf={({ ip }) => ip}
        render={(row) => <HostCard row={row} scanId={scan.id} portsChecked={scan.portsSnapshot.length} />}
        footer={found.length === 0 && <Hint>{t('progress.nothingYet')}</Hint>}
      />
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
