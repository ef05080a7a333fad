import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { fonts, textSizes } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';

interface Props extends TextProps {
  size?: keyof typeof textSizes;
  color?: Tone | 'text' | 'secondary' | 'onHeader' | 'onInk';
  strong?: boolean;
  mono?: boolean;
  centred?: boolean;
}

function familyOf({ size, strong, mono }: Props) {
  if (mono) return strong ? fonts.monoStrong : fonts.mono;
  if (size === 'title' || size === 'display') return fonts.bold;
  return strong ? fonts.strong : fonts.regular;
}

export function AppText({ size = 'body', color = 'text', strong, mono, centred, style, ...rest }: Props) {
  const palette = usePalette();
  const isTone = (name: string): name is Tone => name in palette.tones;
  const look = {
    fontFamily: familyOf({ size, strong, mono }),
    color: isTone(color) ? palette.tones[color].ink : palette[color],
  };
  return <Text {...rest} style={[styles.text, styles[size], centred && styles.centred, look, style]} />;
}

const styles = StyleSheet.create({
  ...textSizes,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
