import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { darkPalette, lightPalette } from '../theme/colors';
import { paperTheme } from '../theme/paper';
import { PaletteContext } from '../theme/usePalette';
import { useSettings } from './SettingsProvider';

export function PaletteProvider({ children }: PropsWithChildren) {
  const [settings] = useSettings();
  const system = useColorScheme();
  const reducedMotion = useReducedMotion();
  const palette =
    (settings.theme === 'system' ? system : settings.theme) === 'dark' ? darkPalette : lightPalette;
  const theme = useMemo(() => paperTheme(palette, reducedMotion), [palette, reducedMotion]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
