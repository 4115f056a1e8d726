/** Resolves a movement's translation into the words of one variant. */
import compact from 'lodash-es/compact';
import memoize from 'lodash-es/memoize';
import pick from 'lodash-es/pick';

import { movementFacts } from './facts';
import { propFor, specialPlace } from './needs';
import { i18n, plainText } from '../../i18n';
import type {
  MovementText,
  MovementWords,
  Variant,
  WordChanges,
} from '../../types/movement';

export const nameOf = memoize((id: string): string =>
  plainText('movements', `${id}.name`)
);

const withChanges = (words: MovementWords, changes: WordChanges): MovementWords => ({
  ...words,
  ...pick(changes, 'feel', 'breath', 'slip', 'easier', 'description'),
  steps: words.steps.map((step, index) => changes.steps?.[index + 1] ?? step),
});

function resolveWords(id: string, variant: Variant = {}): MovementWords {
  const facts = movementFacts.find((movement) => movement.id === id);
  if (!facts) {
    throw new Error(`The catalog has no movement "${id}"`);
  }
  const { side = 'left' } = variant;
  const place = specialPlace(facts, variant.place);
  const prop = propFor(facts, variant);
  const { gentler, desk, bed, ...full } = i18n.t(id, {
    ns: 'movements',
    returnObjects: true,
    side: i18n.t(`common.bodySide.${side}`),
    other: i18n.t(`common.bodySide.${side === 'left' ? 'right' : 'left'}`),
    surface: i18n.t(`movement.placeholder.surface.${place === 'bed' ? 'bed' : 'floor'}`),
    support: prop && i18n.t(`movement.placeholder.support.${prop}`),
    prop: prop && i18n.t(`movement.placeholder.prop.${prop}`),
  }) as MovementText;
  const there = place && { desk, bed }[place];
  if (variant.gentler) {
    return compact([gentler, there, there?.gentler]).reduce(withChanges, full);
  }
  // Cautions are about the gentler form, so they must name that form's support.
  const eased = { ...variant, gentler: true };
  const { cautions } = propFor(facts, eased) === prop ? full : wordsFor(id, eased);
  return { ...withChanges(full, there ?? {}), cautions };
}

/** A movement's words for the variant being played. The result is shared: do not change it. */
export const wordsFor: typeof resolveWords = memoize(
  resolveWords,
  (id, { side = 'left', gentler = false, place = 'anywhere' }: Variant = {}) =>
    `${id} ${side} ${gentler} ${place}`
);
