/** Sets up i18next. Components use `useTranslation`; plain code uses `i18n.t`. */
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import type { movementWords } from './en/movements';

declare module 'i18next' {
  interface CustomTypeOptions {
    // The catalog adds `movements` when it loads: they outweigh all other text together.
    resources: { translation: typeof en; movements: typeof movementWords };
  }
}

export const REGION_CHANGED = 'regionChanged';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The default. Unless it is given, i18next tests each key for being a sentence.
  keySeparator: '.',
  react: { bindI18n: `languageChanged ${REGION_CHANGED}` },
  // Text is drawn by React Native, never parsed as HTML.
  interpolation: { escapeValue: false },
});
