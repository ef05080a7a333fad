import { memo } from 'react';
import { portText } from '../../core/ports/portSet';
import { noOpenPortText } from '../../core/results/describe';
import { listOpenPorts, type HostRow } from '../../core/results/hostRows';
import { useStack } from '../../navigation/routes';
import { useWords } from '../../providers/WordsProvider';
import { BadgeList } from '../common/Badge';
import { Card } from '../common/Card';
import { HostBadges } from './HostBadges';
import { HostHeading } from './HostHeading';

interface Props {
  row: HostRow;
  scanId: string;
}

/** Rows are made anew whenever a scan stores a host, but from the same parts. */
const sameHost = (a: Props, b: Props) => a.row.host === b.row.host && a.row.details === b.row.details;

export const HostCard = memo(function HostCard({ row, scanId }: Props) {
  const words = useWords();
  const stack = useStack();
  const { ip, details, isPhone, host } = row;
  return (
    <Card testID="host-card" onPress={() => stack.navigate('HostDetail', { scanId, ip })}>
      <HostHeading row={row}>
        <HostBadges
          isPhone={isPhone}
          isPartlyChecked={host.caveat !== null}
          isNeverProbed={details.neverProbe}
          hasNote={Boolean(details.note)}
        />
      </HostHeading>
      {host.openPorts.length > 0 ? (
        <BadgeList tone="good" labels={listOpenPorts(row).map(portText)} />
      ) : (
        <BadgeList labels={[noOpenPortText(row, words)]} />
      )}
    </Card>
  );
}, sameHost);
