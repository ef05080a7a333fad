import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { usePalette } from '../../theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: string;
  tone?: Tone;
  size?: number;
}

/** Decoration: screen readers skip it. */
export function Icon({ name, color, tone = 'neutral', size = 20 }: Props) {
  const { tones } = usePalette();
  return <Ionicons name={name} size={size} color={color ?? tones[tone].ink} aria-hidden />;
}

export function IconCircle({ name, tone = 'action', size = 44 }: Omit<Props, 'color'>) {
  const { tones } = usePalette();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
