import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { portText } from '../../core/ports/portSet';
import { noOpenPortText } from '../../core/results/describe';
import type { HostRow } from '../../core/results/hostRows';
import { useStack } from '../../navigation/routes';
import { useWords } from '../../providers/WordsProvider';
import { Badge, BadgeList } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { HostHeading } from './HostHeading';

interface Props {
  row: HostRow;
  scanId: string;
  portsChecked: number;
}

/** Rows are made anew whenever a scan stores a host, but from the same parts. */
const sameHost = (a: Props, b: Props) => a.row.host === b.row.host && a.row.details === b.row.details;

export const HostCard = memo(function HostCard({ row, scanId, portsChecked }: Props) {
  const { t } = useTranslation();
  const words = useWords();
  const stack = useStack();
  const { ip, open, details, isPhone, host } = row;
  return (
    <Card testID="host-card" onPress={() => stack.navigate('HostDetail', { scanId, ip })}>
      <HostHeading row={row}>
        {isPhone && <Badge tone="action" icon="phone-portrait-outline" label={t('host.thisPhone')} />}
        {host.caveat && <Badge tone="warning" label={t('host.partly')} />}
        {details.neverProbe && (
          <Badge tone="warning" icon="hand-left-outline" label={t('device.neverProbe')} />
        )}
        {details.note && (
          <View accessible role="img" aria-label={t('host.hasNote')}>
            <Icon name="document-text-outline" />
          </View>
        )}
      </HostHeading>
      {open.length > 0 ? (
        <BadgeList tone="good" labels={open.map(portText)} />
      ) : (
        <BadgeList labels={[noOpenPortText(row, portsChecked, words)]} />
      )}
    </Card>
  );
}, sameHost);
