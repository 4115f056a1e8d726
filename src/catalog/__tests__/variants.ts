/** Every movement in both forms and each place that can change its words, for the tests. */
import uniq from 'lodash-es/uniq';

import type { Movement, MovementWords, Variant } from '../../types/movement';
import { movements, wordsFor } from '../movements';

export interface WordedVariant {
  label: string;
  movement: Movement;
  variant: Variant;
  words: MovementWords;
}

export const variants: WordedVariant[] = movements.flatMap((movement) =>
  ['anywhere' as const, ...movement.places.filter((place) => place !== 'seated')].flatMap(
    (place) =>
      [false, true].map((gentler) => ({
        label: `${movement.id}, ${gentler ? 'gentler' : 'full'}, ${place}`,
        movement,
        variant: { gentler, place },
        words: wordsFor(movement.id, { gentler, place }),
      }))
  )
);

export const countWords = (text: string): number => text.split(' ').length;

export const repeatsIn = (values: string[]): string[] =>
  values.filter((value, index) => values.indexOf(value) !== index);

export const idsWhere = (matches: (movement: Movement) => boolean): string[] =>
  movements.filter(matches).map(({ id }) => id);

export const labelsWhere = (matches: (variant: WordedVariant) => boolean): string[] =>
  variants.filter(matches).map(({ label }) => label);

/** What the voice says while it teaches. */
export const teachingOf = ({ steps, feel, breath }: MovementWords): string[] => [
  ...steps,
  feel,
  breath,
];

export const textsOf = (words: MovementWords): string[] => [
  ...teachingOf(words),
  words.slip,
  words.easier,
  words.description,
  ...Object.values(words.cautions ?? {}),
];

export const textsMatching = (
  among: WordedVariant[],
  pattern: RegExp,
  pick = textsOf
): string[] =>
  uniq(among.flatMap(({ words }) => pick(words))).filter((text) => pattern.test(text));
