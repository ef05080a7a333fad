import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './colors';
import { fonts } from './fonts';

export function paperTheme(palette: Palette, reducedMotion: boolean): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.tones.action.ink,
      onPrimary: palette.onInk,
      error: palette.tones.danger.ink,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondary,
      outline: palette.border,
      outlineVariant: palette.divider,
      backdrop: palette.backdrop,
    },
  };
}
