/** Splits text into words, whatever its case, accents, hyphens, apostrophes or spacing. */
import { STOP_WORDS } from '../../catalog/searchWords/extraWords';

/** Accents once split from their letters, apostrophes, and invisible marks from pasting. */
const IGNORED = /[\u0300-\u036f]|['‘’ʼ`\u00ad\u200b\u200e\u200f\u2060]/g;
const BETWEEN_WORDS = /[\s\-\u2010-\u2015\u2212_.,;:!?"“”()/+&]+/;

/** Letters stand apart from digits and emoji, as in "5min". "3rd" and "70s" are numbers. */
export const splitWords = (text: string): string[] =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/(\d)(?:s|st|nd|rd|th)\b/g, '$1')
    .replace(/[a-z]+/g, ' $& ')
    .split(BETWEEN_WORDS)
    .filter(Boolean);

const stopWords = new Set(splitWords(STOP_WORDS));

/** Each once, without the stop words. */
export const keywordsOf = (words: readonly string[]): string[] =>
  [...new Set(words)].filter((word) => !stopWords.has(word));

export const beginsStopWord = (start: string): boolean =>
  [...stopWords].some((word) => word.startsWith(start));

const STEM_RULES: [RegExp, string][] = [
  [/^feet$/, 'foot'],
  [/^minutes?$/, 'min'],
  [/^pre$/, 'before'],
  [/^post$/, 'after'],
  [/lves$/, 'lf'],
  [/(.{4})ness$/, '$1'],
  [/(.{2}(?:ch|sh|ss))es$/, '$1'],
  [/(.{2}[^s])s$/, '$1'],
  [/([gmnpt])\1(?:ing|ed)$/, '$1'],
  [/^(?!evening)(.{4,})(?:ing|ed)$/, '$1'],
];

/** What a word shares with its other forms: "calf" of "calves", "run" of "running". */
export function stemOf(word: string): string {
  const rule = STEM_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}
