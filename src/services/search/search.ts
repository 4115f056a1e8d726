/** Ranks routines or movements by what she typed. See docs/search.md. */
import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';

import { indexPhrases } from './phraseIndex';
import { type QueryWord, readQuery } from './query';
import { type FindableRoutine, movementRelevance, routineRelevance } from './relevance';
import type { Topic } from './topics';
import { splitWords } from './words';
import type { Movement } from '../../types/movement';

export type Findable = FindableRoutine | Movement;

interface Description {
  /** Its name's words, run together. */
  name: string;
  weights: Map<Topic, number>;
}

const OPTIONAL_WORD_WEIGHT = 0.15;

export const nameOf = (entry: Findable): string =>
  'items' in entry ? entry.title : entry.name;

export const isUnsuited = (entry: Findable): boolean =>
  'items' in entry && !entry.suitsHer;

const descriptions = new WeakMap<Findable, Description>();

function describe(entry: Findable): Description {
  let description = descriptions.get(entry);
  if (!description) {
    const weights = new Map<Topic, number>();
    const relevance =
      'items' in entry ? routineRelevance(entry) : movementRelevance(entry);
    relevance.forEach(([topic, weight]) =>
      weights.set(topic, weight + (weights.get(topic) ?? 0))
    );
    description = { name: splitWords(nameOf(entry)).join(''), weights };
    descriptions.set(entry, description);
  }
  return description;
}

/** Does the work that only the first search needs. */
export function prepareSearch(entries: readonly Findable[]): void {
  indexPhrases(entries.flatMap((entry) => ('items' in entry ? [entry.title] : [])));
  entries.forEach(describe);
}

/** The square root favours what has to do with all her words over what has much to do with one. */
function scoreOf({ weights }: Description, { topics, optional }: QueryWord): number {
  let score = 0;
  topics.forEach((sureness, topic) => (score += sureness * (weights.get(topic) ?? 0)));
  return Math.sqrt(score) * (optional ? OPTIONAL_WORD_WEIGHT : 1);
}

/** Those that match the most of her words, best first. A word counts as much as we are sure of it. */
export function search<Entry extends Findable>(
  entries: readonly Entry[],
  text: string
): readonly Entry[] {
  if (text.trim() === '') {
    return entries;
  }
  prepareSearch(entries);
  const typedName = splitWords(text).join('');
  const words = readQuery(text);
  const required = words.filter(({ optional }) => !optional);
  const sureness = required.map(({ topics }) => Math.max(0, ...topics.values()));
  const scored = entries.map((entry) => {
    const description = describe(entry);
    return {
      entry,
      isNamed: description.name === typedName,
      matched: sum(sureness.filter((_, at) => scoreOf(description, required[at]) > 0)),
      score: sumBy(words, (word) => scoreOf(description, word)),
    };
  });
  const most = Math.max(...scored.map(({ matched }) => matched));
  return sortBy(
    scored.filter(
      ({ isNamed, matched }) =>
        isNamed || (matched === most && (most > 0 || required.length === 0))
    ),
    [({ isNamed }) => !isNamed, ({ entry }) => isUnsuited(entry), ({ score }) => -score]
  ).map(({ entry }) => entry);
}
