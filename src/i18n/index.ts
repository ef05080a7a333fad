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

export const NUMBER_FORMATS = { en: new Intl.NumberFormat('en'), de: new Intl.NumberFormat('de') };

export type Language = keyof typeof NUMBER_FORMATS;

// The built-in `number` formatter creates and caches a new `Intl.NumberFormat` for every distinct value.
i18n.services.formatter?.add('number', (value, language) =>
  NUMBER_FORMATS[language as Language].format(value),
);
