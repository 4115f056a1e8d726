/** Finds the phrases that hold a typed word, though it is unfinished or has a slip in it. */
import once from 'lodash-es/once';
import range from 'lodash-es/range';
import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import { catalogPhrases, type Phrase } from './topics';
import { stemOf, keywordsOf, splitWords } from './words';

export interface IndexedPhrase extends Phrase {
  id: number;
  words: string[];
}

const SHORTEST_WITH_A_SLIP = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;

function formsOf(word: string): string[] {
  const stem = stemOf(word);
  return stem === word ? [word] : [word, stem];
}

let nextId = 0;
/** By id. */
const phrases: Record<number, IndexedPhrase> = {};
const titles = new Map<string, IndexedPhrase>();
const index = new MiniSearch<IndexedPhrase>({
  fields: ['words'],
  tokenize: (words) => words.split(','),
  processTerm: formsOf,
});

function add({ topic, text, isName }: Phrase): IndexedPhrase {
  const phrase = {
    id: nextId++,
    topic,
    text,
    isName,
    words: keywordsOf(splitWords(text)),
  };
  phrases[phrase.id] = phrase;
  index.add(phrase);
  return phrase;
}

const addCatalog = once(() => catalogPhrases().forEach(add));

/** Brings the index to the catalog's phrases and just these titles. */
export function indexPhrases(routineTitles: readonly string[]): void {
  addCatalog();
  const wanted = new Set(routineTitles);
  titles.forEach((phrase, title) => {
    if (!wanted.has(title)) {
      index.remove(phrase);
      titles.delete(title);
      delete phrases[phrase.id];
    }
  });
  wanted.forEach((title) => {
    if (!titles.has(title)) {
      titles.set(title, add({ topic: `title:${title}`, text: title, isName: true }));
    }
  });
}

const phrasesOf = (results: SearchResult[]): IndexedPhrase[] =>
  results.map(({ id }) => phrases[id]);

export const phrasesWith = (word: string, options?: SearchOptions): IndexedPhrase[] =>
  phrasesOf(index.search(word, options));

/** The phrases that a misspelt word was most likely meant for. The commonest slips are tried first. */
export function phrasesNear(word: string): IndexedPhrase[] {
  if (word.length < SHORTEST_WITH_A_SLIP || /\d/.test(word)) {
    return [];
  }
  const swaps = range(1, word.length).map(
    (at) => word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1)
  );
  const within = (fuzzy: number, isLikely: (term: string) => boolean): SearchResult[] =>
    index.search(word, { fuzzy, filter: ({ terms }) => terms.some(isLikely) });
  const attempts = [
    () => index.search(swaps.join()),
    () => within(1, (term) => term.length > stemOf(word).length),
    () => within(1, () => word.length > SHORTEST_WITH_A_SLIP),
    () =>
      word.length < SHORTEST_WITH_TWO_SLIPS
        ? []
        : within(2, (term) => term[0] === word[0]),
  ];
  return phrasesOf(
    attempts.reduce<SearchResult[]>(
      (found, attempt) => (found.length > 0 ? found : attempt()),
      []
    )
  );
}
