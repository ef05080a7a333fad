import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANGE_KINDS, compareScans, type HostChange } from '../../core/results/compare';
import { CHANGE_TONES, changeText, portList } from '../../core/results/describe';
import type { ScanRecord } from '../../core/results/hostRows';
import { useStack } from '../../navigation/routes';
import { useWords } from '../../providers/WordsProvider';
import { Badge, BadgeList } from '../common/Badge';
import { Card } from '../common/Card';
import { CardList } from '../common/CardList';
import { ChipChoice } from '../common/Chip';
import { Notice } from '../common/Notice';
import { Placeholder } from '../common/Placeholder';
import { HostHeading } from '../results/HostHeading';

const FILTERS = ['all', ...CHANGE_KINDS] as const;

interface Props {
  a: ScanRecord;
  b: ScanRecord;
  header: ReactNode;
}

export function ChangeList({ a, b, header }: Props) {
  const { t } = useTranslation();
  const words = useWords();
  const stack = useStack();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { earlier, later, changes, unsharedPorts } = useMemo(() => compareScans(a, b), [a, b]);
  const ofKind = (kind: typeof filter) => changes.filter((change) => kind === 'all' || change.kind === kind);
  const shown = ofKind(filter);

  function renderCard(change: HostChange) {
    const { kind, row } = change;
    const tone = CHANGE_TONES[kind];
    const open = () =>
      stack.navigate('HostDetail', {
        scanId: (later.hosts.includes(row.host) ? later : earlier).scan.id,
        ip: row.ip,
      });
    return (
      <Card edge={tone} onPress={open} testID="change-card">
        <HostHeading row={row}>
          {!('ports' in change) && <Badge tone={tone} label={t(`compare.badge.${kind}`)} />}
        </HostHeading>
        <BadgeList tone={'ports' in change ? tone : 'neutral'} labels={[changeText(change, words)]} />
      </Card>
    );
  }

  return (
    <CardList
      header={
        <>
          {header}
          {unsharedPorts.length > 0 && (
            <Notice tone="action" text={t('compare.unshared', { ports: portList(unsharedPorts) })} />
          )}
          <ChipChoice
            label={t('compare.show')}
            options={FILTERS}
            value={filter}
            labelOf={(kind) =>
              kind === 'all'
                ? t('compare.all')
                : `${t(`compare.filter.${kind}`)} ${words.number(ofKind(kind).length)}`
            }
            onChange={setFilter}
          />
        </>
      }
      items={shown}
      getKey={({ kind, row }) => `${kind} ${row.ip}`}
      renderItem={renderCard}
      footer={
        shown.length === 0 && (
          <Placeholder
            icon="checkmark-circle-outline"
            tone="good"
            title={t(changes.length === 0 ? 'compare.same' : 'compare.noneOfKind')}
          />
        )
      }
    />
  );
}
