import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Inline } from './Layout';

const ICONS = {
  action: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props extends PropsWithChildren {
  title?: string;
  text: string;
  tone?: keyof typeof ICONS;
  /** Something just went wrong, so screen readers say it at once. */
  urgent?: boolean;
}

export function Notice({ title, text, tone = 'warning', urgent, children }: Props) {
  const { ink, tint } = usePalette().tones[tone];
  useAnnouncement(urgent ? text : null);
  return (
    <Inline
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderLeftColor: ink }]}
    >
      <Icon name={ICONS[tone]} tone={tone} />
      <Fill>
        {title && (
          <AppText size="label" strong color={tone}>
            {title}
          </AppText>
        )}
        <AppText size="label">{text}</AppText>
        {children}
      </Fill>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: space.m, borderRadius: radius.control, borderLeftWidth: 4 },
});
