/** Several words or phrases joined into one text. */
import { i18n } from '..';

/** "Neck, shoulders", for a label. */
export const commaList = (names: readonly string[]): string =>
  names.map((name, index) => (index > 0 ? name.toLowerCase() : name)).join(', ');

/** "neck, shoulders and hips", for the middle of a sentence. */
export function sentenceList(
  names: readonly string[],
  conjunction: 'and' | 'or' = 'and'
): string {
  const last = names[names.length - 1];
  const others = names.slice(0, -1).join(', ');
  return others ? i18n.t(`common.list.${conjunction}`, { others, last }) : last;
}

/** "5 min · Neck". Empty parts are left out. */
export const dottedLine = (parts: readonly (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Whole sentences, one after another. Empty parts are left out. */
export const sentences = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' ');
