import { useCallback, type ReactNode } from 'react';
import type { HostRow } from '../../core/results/hostRows';
import type { Scan } from '../../core/scanning/scan';
import { CardList } from '../common/CardList';
import { HostCard } from './HostCard';

interface Props {
  scan: Scan;
  rows: readonly HostRow[];
  header: ReactNode;
  footer: ReactNode;
  drawDistance?: number;
}

const getRowKey = (row: HostRow) => row.ip;

export function HostCardList({ scan, rows, ...listProps }: Props) {
  const portCount = scan.portsSnapshot.length;
  const renderCard = useCallback(
    (row: HostRow) => <HostCard row={row} scanId={scan.id} portsChecked={portCount} />,
    [scan.id, portCount],
  );
  return <CardList items={rows} getKey={getRowKey} renderItem={renderCard} {...listProps} />;
}
