/** Reads what she typed as words, each with the topics that it may mean. */
import countBy from 'lodash-es/countBy';
import range from 'lodash-es/range';

import { type IndexedPhrase, phrasesNear, phrasesWith } from './phraseIndex';
import type { Topic } from './topics';
import { beginsStopWord, keywordsOf, splitWords } from './words';

export interface QueryWord {
  /** It ranks results, but hides none. */
  optional: boolean;
  /** How surely it means each, from 0 to 1. Empty for a word that we do not know. */
  topics: Map<Topic, number>;
}

interface Match {
  optional: boolean;
  /** A number means something only in a whole phrase, such as "figure 4". */
  isNumber?: boolean;
  misspelt?: boolean;
  /** Phrases that hold the word as she most likely meant it. */
  likely: IndexedPhrase[];
  /** Those, and any with a longer word that she may still be typing. */
  possible: IndexedPhrase[];
}

/** More than any title holds. It keeps a pasted page from stalling the search. */
const MOST_CHARACTERS = 120;
const MISSPELT_WORD_WEIGHT = 0.8;
const UNFINISHED_WORD_WEIGHT = 0.1;

const isKnown = (word: string): boolean => phrasesWith(word).length > 0;
const isOptional = ({ topic }: IndexedPhrase): boolean => topic === 'optional';

/** "ham strings" is one word. */
function joined(words: readonly string[]): string[] {
  return words.reduce<string[]>((before, word) => {
    const pair = before.length > 0 && before[before.length - 1] + word;
    return pair && word.length > 1 && isKnown(pair)
      ? [...before.slice(0, -1), pair]
      : [...before, word];
  }, []);
}

/** "lowerback" is two. */
function parted(word: string): string[] {
  const isWord = (part: string): boolean =>
    part === 'up' || (part.length > 1 && isKnown(part));
  if (word.length < 6 || phrasesWith(word, { prefix: true, fuzzy: 1 }).length > 0) {
    return [word];
  }
  const halves = range(2, word.length - 1).map((at) => [
    word.slice(0, at),
    word.slice(at),
  ]);
  return halves.find((parts) => parts.every(isWord)) ?? [word];
}

function matchOf(word: string, isLast: boolean): Match {
  const whole = phrasesWith(word);
  const begun =
    isLast || whole.length === 0
      ? phrasesWith(word, { prefix: (term) => term === word })
      : whole;
  const mayBeStopWord = isLast && beginsStopWord(word);
  if (whole.length > 0) {
    const optional = mayBeStopWord || whole.some(isOptional);
    return { optional, isNumber: /^\d+$/.test(word), likely: whole, possible: begun };
  }
  const near = begun.length > 0 && isLast ? [] : phrasesNear(word);
  const possible = [...new Set([...begun, ...near])];
  // "sho" is more often the start of "shoulders" than of "shopping".
  const areas = possible.filter(
    ({ topic, words }) => topic.startsWith('area:') && words.length === 1
  );
  return {
    optional: mayBeStopWord || (areas.length === 0 && possible.some(isOptional)),
    misspelt: begun.length === 0,
    likely: areas.length > 0 ? areas : possible,
    possible,
  };
}

export function readQuery(text: string): QueryWord[] {
  const words = keywordsOf(
    joined(splitWords(text.trim().slice(0, MOST_CHARACTERS))).flatMap(parted)
  );
  const matches = words.map((word) => matchOf(word, word === words.at(-1)));
  const countIn = (some: Match[]): Record<number, number> =>
    countBy(
      some.flatMap(({ possible }) => possible),
      'id'
    );
  const typed = countIn(matches);
  const required = countIn(matches.filter(({ optional }) => !optional));
  const typedShare = ({ id, words: all }: IndexedPhrase): number =>
    Math.min(1, typed[id] / all.length);

  return matches.map(({ optional, isNumber, misspelt, likely, possible }) => {
    // The longest phrase that she typed in full decides: in "pelvic floor", "floor" is not the mat.
    const inFull = likely.filter(
      (phrase) => !phrase.topic.startsWith('title:') && typedShare(phrase) === 1
    );
    const longest = Math.max(...inFull.map(({ id }) => required[id] ?? 0));
    const isMeant = (phrase: IndexedPhrase): boolean =>
      (inFull.length === 0 && !isNumber) ||
      ((phrase.isName || typedShare(phrase) === 1) &&
        (required[phrase.id] ?? 0) >= longest);

    const finished = new Set(likely);
    const topics = new Map<Topic, number>();
    for (const phrase of possible.filter(isMeant)) {
      const weight =
        typedShare(phrase) ** 2 *
        (misspelt ? MISSPELT_WORD_WEIGHT : 1) *
        (finished.has(phrase) ? 1 : UNFINISHED_WORD_WEIGHT);
      topics.set(phrase.topic, Math.max(weight, topics.get(phrase.topic) ?? 0));
    }
    return { optional, topics };
  });
}
