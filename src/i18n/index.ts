/** Sets up i18next. Components use `useTranslation`; plain code uses `i18n.t`. */
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { movementWords } from './en/movements';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; movements: typeof movementWords };
  }
}

export const REGION_CHANGED = 'regionChanged';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: {
      translation: en,
      // They outweigh all other text together, so they are evaluated only when first read.
      get movements() {
        return movementWords;
      },
    },
  },
  initAsync: false,
  // The default. Unless it is given, i18next tests each key for being a sentence.
  keySeparator: '.',
  react: { bindI18n: `languageChanged ${REGION_CHANGED}` },
  // Text is drawn by React Native, never parsed as HTML.
  interpolation: { escapeValue: false },
});

/** A text with no placeholders. In Hermes `t` is too slow to read a whole catalog's names with. */
export const plainText = (namespace: 'translation' | 'movements', key: string): string =>
  i18n.getResource(i18n.language, namespace, key);
