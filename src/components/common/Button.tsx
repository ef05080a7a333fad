import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette, Tone } from '../../theme/colors';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  look?: 'filled' | 'tinted' | 'plain' | 'onHeader';
  tone?: Tone;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** A premium control, for a free user. */
  locked?: boolean;
  once?: boolean;
}

function colorsOf(palette: Palette, { look = 'filled', tone = 'action', disabled }: Props) {
  const { ink, tint } = palette.tones[disabled ? 'neutral' : tone];
  if (look === 'plain') return { color: ink };
  if (look === 'tinted' || disabled) return { color: ink, backgroundColor: tint };
  return look === 'filled'
    ? { color: palette.onInk, backgroundColor: ink }
    : { color: palette.header, backgroundColor: palette.onHeader };
}

export function Button(props: Props) {
  const { label, onPress, icon, compact, disabled, busy, locked, once } = props;
  const { t } = useTranslation();
  const { color, backgroundColor } = colorsOf(usePalette(), props);
  const shownIcon = locked ? 'lock-closed' : icon;
  return (
    <Touch
      onPress={onPress}
      once={once}
      disabled={disabled}
      aria-busy={busy}
      accessibilityHint={locked ? t('premium.badge') : undefined}
      style={[styles.button, compact && styles.compact, { backgroundColor }, disabled && styles.disabled]}
    >
      <Inline style={styles.content}>
        {busy ? (
          <ActivityIndicator size="small" color={color} aria-hidden />
        ) : (
          shownIcon && <Icon name={shownIcon} color={color} size={compact ? 16 : 18} />
        )}
        <AppText strong centred size={compact ? 'label' : 'body'} style={{ color }}>
          {label}
        </AppText>
      </Inline>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'action',
}: Pick<Props, 'label' | 'onPress' | 'tone'> & { icon: IconName }) {
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} tone={tone} size={24} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  compact: { paddingHorizontal: space.s },
  disabled: { opacity: 0.7 },
  content: { justifyContent: 'center', columnGap: 6 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
