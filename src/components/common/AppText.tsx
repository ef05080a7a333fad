import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { fonts, textSizes } from '../../theme/fonts';

interface Props extends TextProps {
  size?: keyof typeof textSizes;
  color?: Tone | 'text' | 'secondary' | 'onHeader' | 'onInk';
  strong?: boolean;
  mono?: boolean;
  centred?: boolean;
}

function getFontStyle({ size, strong, mono }: Props) {
  if (mono) return strong ? styles.monoStrong : styles.mono;
  if (size === 'title' || size === 'display') return styles.bold;
  return strong ? styles.strong : styles.regular;
}

export function AppText({ size = 'body', color = 'text', strong, mono, centred, style, ...rest }: Props) {
  const colorStyle = useColorStyles()[color];
  const fontStyle = getFontStyle({ size, strong, mono });
  return (
    <Text
      {...rest}
      style={[styles.text, styles[size], centred && styles.centred, fontStyle, colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textSizes,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  regular: { fontFamily: fonts.regular },
  strong: { fontFamily: fonts.strong },
  bold: { fontFamily: fonts.bold },
  mono: { fontFamily: fonts.mono },
  monoStrong: { fontFamily: fonts.monoStrong },
});

const useColorStyles = createThemedStyles(({ text, secondary, onHeader, onInk, tones }) =>
  StyleSheet.create({
    text: { color: text },
    secondary: { color: secondary },
    onHeader: { color: onHeader },
    onInk: { color: onInk },
    action: { color: tones.action.ink },
    good: { color: tones.good.ink },
    warning: { color: tones.warning.ink },
    danger: { color: tones.danger.ink },
    neutral: { color: tones.neutral.ink },
  }),
);
