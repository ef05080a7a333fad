import type { ReactNode } from 'react';
import type { ScanRecord } from '../../core/results/hostRows';
import { useScanRecord } from '../../hooks/useScanRecord';
import { Gone, Loaded } from '../common/Loaded';

interface Props {
  scanId: string;
  title: string;
  children(record: ScanRecord): ReactNode;
}

/** Loads the scan that a screen is about. */
export function WithScan({ scanId, title, children }: Props) {
  return (
    <Loaded title={title} queries={[useScanRecord(scanId)]}>
      {(record) => (record ? children(record) : <Gone title={title} />)}
    </Loaded>
  );
}
