import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline, Wrap } from './Layout';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { tones } = usePalette();
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <AppText size="tiny" strong color={tone}>
        {label}
      </AppText>
    </Inline>
  );
}

export function LockBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="lock-closed" label={t('premium.badge')} />;
}

/** The first few labels as badges, and a count of the rest. */
export function BadgeList({
  labels,
  tone,
  most = 10,
}: {
  labels: readonly string[];
  tone?: Tone;
  most?: number;
}) {
  const { t } = useTranslation();
  return (
    <Wrap gap="xs">
      {labels.slice(0, most).map((label, index) => (
        <Badge key={index} label={label} tone={tone} />
      ))}
      {labels.length > most && <Badge label={t('common.more', { amount: labels.length - most })} />}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: space.s, paddingVertical: 3, borderRadius: radius.card },
});
