/** Sets up i18next. Components use `useTranslation`; plain code uses `i18n.t`. */
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { movementWords } from './en/movements';

const english = { translation: en, movements: movementWords };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: english },
  initAsync: false,
  // Text is drawn by React Native, never parsed as HTML.
  interpolation: { escapeValue: false },
});
