import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline, Wrap } from './Layout';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: Props) {
  const containerStyle = [styles.badge, useBackgroundStyles()[tone]];
  // A host list renders dozens of badges without an icon, so those use one native view each.
  if (!icon) {
    return (
      <AppText size="tiny" strong color={tone} style={containerStyle}>
        {label}
      </AppText>
    );
  }
  return (
    <Inline gap="xs" style={containerStyle}>
      <Icon name={icon} tone={tone} size={12} />
      <AppText size="tiny" strong color={tone}>
        {label}
      </AppText>
    </Inline>
  );
});

export function LockBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="lock-closed" label={t('premium.badge')} />;
}

const OmittedCountBadge = memo(function OmittedCountBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  return <Badge label={t('common.more', { amount: count })} />;
});

interface ListProps {
  labels: readonly string[];
  tone?: Tone;
  maxCount?: number;
}

/** Renders the first `maxCount` labels as badges, followed by the number of omitted labels. */
export function BadgeList({ labels, tone, maxCount = 10 }: ListProps) {
  const omittedCount = labels.length - maxCount;
  return (
    <Wrap gap="xs">
      {labels.slice(0, maxCount).map((label, index) => (
        <Badge key={index} label={label} tone={tone} />
      ))}
      {omittedCount > 0 && <OmittedCountBadge count={omittedCount} />}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});

const useBackgroundStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    action: { backgroundColor: tones.action.tint },
    good: { backgroundColor: tones.good.tint },
    warning: { backgroundColor: tones.warning.tint },
    danger: { backgroundColor: tones.danger.tint },
    neutral: { backgroundColor: tones.neutral.tint },
  }),
);
