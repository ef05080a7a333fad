import 'intl-pluralrules';
import { createInstance } from 'i18next';
import de from './de.json';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, de: { translation: de } },
  initAsync: false,
  // React and the report's template escape text themselves.
  interpolation: { escapeValue: false },
});
