import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useScanRecord } from '../../hooks/useScanRecord';
import { SectionTitle } from '../common/SectionTitle';
import { AddressMap } from '../map/AddressMap';
import { InterruptNotice } from './InterruptNotice';
import { ProgressCard } from './ProgressCard';

/** Subscribes to the scan itself, so that a progress event does not re-render the list that contains it. */
export const ProgressOverview = memo(function ProgressOverview({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const record = useScanRecord(scanId).data;
  const deferredHosts = useDeferredValue(record?.hosts);
  if (!record || !deferredHosts) return null;
  const { scan } = record;
  return (
    <>
      {scan.interruptReason && <InterruptNotice reason={scan.interruptReason} />}
      <ProgressCard scan={scan} />
      <AddressMap targetInput={scan.targetInput} leftOut={scan.leftOut} hosts={deferredHosts} />
      <SectionTitle title={t('progress.found')} />
    </>
  );
});
