import { memo } from 'react';
import { useScanRecord } from '../../hooks/useScanRecord';
import { AddressMap } from '../map/AddressMap';
import { InterruptNotice } from './InterruptNotice';
import { ProgressCard } from './ProgressCard';

/** Subscribes to the scan itself, so that a progress event does not re-render the list that contains it. */
export const ProgressOverview = memo(function ProgressOverview({ scanId }: { scanId: string }) {
  const record = useScanRecord(scanId).data;
  if (!record) return null;
  const { scan, hosts } = record;
  return (
    <>
      {scan.interruptReason && <InterruptNotice reason={scan.interruptReason} />}
      <ProgressCard scan={scan} />
      <AddressMap targetInput={scan.targetInput} leftOut={scan.leftOut} hosts={hosts} />
    </>
  );
});
