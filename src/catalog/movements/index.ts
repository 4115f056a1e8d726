/** The 96 movements: their facts, joined with their words. */
import { movementFacts } from './facts';
import { i18n } from '../../i18n';
import { movementWords } from '../../i18n/en/movements';
import type {
  Movement,
  MovementFacts,
  MovementWords,
  Variant,
} from '../../types/movement';

i18n.addResourceBundle('en', 'movements', movementWords);

const OFF_THE_FLOOR: MovementFacts['position'][] = ['either', 'standing', 'chair'];

/** A movement's words for the variant being played. */
export function wordsFor(id: string, { side = 'left' }: Variant = {}): MovementWords {
  return i18n.t(id, {
    ns: 'movements',
    returnObjects: true,
    side: i18n.t(`common.bodySide.${side}`),
    other: i18n.t(`common.bodySide.${side === 'left' ? 'right' : 'left'}`),
  }) as MovementWords;
}

export const movements: Movement[] = movementFacts.map((facts) => ({
  get name() {
    return i18n.t(`${facts.id}.name`, { ns: 'movements' });
  },
  get steps() {
    return wordsFor(facts.id).steps;
  },
  ...facts,
  illustration: `stills/${facts.id}.webp`,
  needsFloor: !OFF_THE_FLOOR.includes(facts.position),
  isStrength: facts.kind === 'strength',
}));

const byId = new Map(movements.map((movement) => [movement.id, movement]));

export function movementById(id: string): Movement {
  const movement = byId.get(id);
  if (!movement) {
    throw new Error(`The catalog has no movement "${id}"`);
  }
  return movement;
}
