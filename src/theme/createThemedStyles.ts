import { darkPalette, lightPalette, type Palette } from './colors';
import { usePalette } from './usePalette';

/** Calls `createStyles` once per palette. Returns a hook that selects the result for the current palette. */
export function createThemedStyles<Styles>(createStyles: (palette: Palette) => Styles): () => Styles {
  const lightStyles = createStyles(lightPalette);
  const darkStyles = createStyles(darkPalette);
  return function useThemedStyles() {
    return usePalette().dark ? darkStyles : lightStyles;
  };
}
