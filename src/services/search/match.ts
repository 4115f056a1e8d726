/** Matches what she types, whatever its case, accents, hyphens, apostrophes or spacing. */

/** Accents once split from their letters, apostrophes, and invisible marks from pasting. */
const IGNORED = /[\u0300-\u036f]|['‘’ʼ`\u00ad\u200b\u200e\u200f\u2060]/g;
const BETWEEN_WORDS = /[\s\-\u2010-\u2015\u2212_.,;:!?"“”()/+]+/;

const wordsOf = (text: string): string[] =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/&/g, ' and ')
    .split(BETWEEN_WORDS)
    .filter(Boolean);

/** Each phrase from each of its words on, run together, so that "pushup" finds "Wall push-up". */
export const indexOf = (phrases: readonly string[]): string[] =>
  phrases
    .map(wordsOf)
    .flatMap((words) => words.map((_word, from) => words.slice(from).join('')));

/** What a word shares with its singular: "ankl" of "ankles", "calf" of "calves". */
const stemOf = (word: string): string =>
  word.replace(/lves$/, 'lf').replace(/^(.{3,}?)e?s$|^(up)s$/, '$1$2');

/** Every word of the query must begin a word of the index. */
export function matcherFor(query: string): (index: readonly string[]) => boolean {
  const words = wordsOf(query).map(stemOf);
  const whole = stemOf(wordsOf(query).join(''));
  return (index) => {
    const begins = (start: string): boolean =>
      index.some((entry) => entry.startsWith(start));
    return words.every(begins) || begins(whole);
  };
}
