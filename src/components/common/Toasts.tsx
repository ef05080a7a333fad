import { StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';

const TONES = { success: 'good', warning: 'warning', danger: 'danger' } as const;
const BELOW_HEADER = 64;

export const toast = (message: string, type: keyof typeof TONES = 'success') =>
  showMessage({ message, type, duration: type === 'success' ? 2000 : 6000 });

function Toast({ message: { message, type } }: MessageComponentProps) {
  const { tones } = usePalette();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  const tone = TONES[type === 'warning' || type === 'danger' ? type : 'success'];
  return (
    <View style={[styles.toast, { marginTop: top + BELOW_HEADER, backgroundColor: tones[tone].ink }]}>
      <AppText size="label" strong color="onInk">
        {message}
      </AppText>
    </View>
  );
}

/** Toasts float under the header, clear of the keyboard, and never take a tap. */
export function Toasts() {
  const reducedMotion = useReducedMotion();
  return (
    <View role="status" aria-live="polite" style={styles.layer}>
      <FlashMessage position="top" animated={!reducedMotion} hideOnPress={false} MessageComponent={Toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.chip,
  },
});
