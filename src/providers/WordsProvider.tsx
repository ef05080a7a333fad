import { useLocales } from 'expo-localization';
import { useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { i18n } from '../i18n';
import { wordsFor, type ScreenWords } from '../i18n/words';
import { requiredContext } from './context';
import { useSettings } from './SettingsProvider';

const [WordsContext, useWords] = requiredContext<ScreenWords>('WordsProvider');

export { useWords };

export function WordsProvider({ children }: PropsWithChildren) {
  const [settings] = useSettings();
  const preferred = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'de');
  const language = settings.language === 'system' ? (preferred ?? 'en') : settings.language;
  const words = useMemo(() => wordsFor(language), [language]);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
