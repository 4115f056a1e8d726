/** On a phone, Hermes gets `Intl` from the system. The bare VM has none. */
class NumberFormat {
  format = String;
  resolvedOptions = (): object => ({ locale: 'en' });
}

/** As much as our polyfill of plural rules needs. */
export const intl = globalThis.Intl ?? { NumberFormat };
