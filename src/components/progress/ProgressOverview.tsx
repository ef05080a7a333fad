import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useScanRecord } from '../../hooks/useScanRecord';
import { useAppSelector } from '../../store';
import { SectionTitle } from '../common/SectionTitle';
import { AddressMap } from '../map/AddressMap';
import { InterruptNotice } from './InterruptNotice';
import { ProgressCard } from './ProgressCard';

/**
 * Subscribes to the scan itself, so that a progress event does not re-render the list that contains it.
 * The values are deferred, so that React never renders them in the same task as the list's rows.
 */
export const ProgressOverview = memo(function ProgressOverview({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const record = useDeferredValue(useScanRecord(scanId).data);
  const currentIp = useDeferredValue(useAppSelector(({ live }) => live.currentIp));
  const etaMs = useDeferredValue(useAppSelector(({ live }) => live.etaMs));
  if (!record) return null;
  const { scan, hosts } = record;
  const isRunning = scan.status === 'running';
  return (
    <>
      {scan.interruptReason && <InterruptNotice reason={scan.interruptReason} />}
      <ProgressCard scan={scan} currentIp={isRunning ? currentIp : null} etaMs={isRunning ? etaMs : null} />
      <AddressMap targetInput={scan.targetInput} leftOut={scan.leftOut} hosts={hosts} />
      <SectionTitle title={t('progress.found')} />
    </>
  );
});
