import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/common/CrashBoundary';
import { i18n } from './i18n';
import { AppStack } from './navigation/AppStack';
import { OverlayProvider } from './providers/OverlayProvider';
import { PaletteProvider } from './providers/PaletteProvider';
import { QueryProvider } from './providers/QueryProvider';
import { QuestionProvider } from './providers/QuestionProvider';
import { ServicesProvider } from './providers/ServicesProvider';
import { SettingsProvider } from './providers/SettingsProvider';
import { WordsProvider } from './providers/WordsProvider';
import type { Services } from './services';

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  return (
    <I18nextProvider i18n={i18n}>
      <QueryProvider>
        <SettingsProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <WordsProvider>
                  <PaletteProvider>
                    <CrashBoundary>
                      <ServicesProvider services={services}>
                        <OverlayProvider>
                          <QuestionProvider>
                            <AppStack />
                          </QuestionProvider>
                        </OverlayProvider>
                      </ServicesProvider>
                    </CrashBoundary>
                  </PaletteProvider>
                </WordsProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SettingsProvider>
      </QueryProvider>
    </I18nextProvider>
  );
}
