/** The 96 movements: their facts, joined with their words. */
import { movementFacts } from './facts';
import { nameOf, wordsFor } from './words';
import type { Movement, MovementFacts } from '../../types/movement';

export { aidsFor, propFor } from './needs';
export { wordsFor };

const OFF_THE_FLOOR: MovementFacts['position'][] = ['either', 'standing', 'chair'];

export const movements: Movement[] = movementFacts.map((facts) => ({
  get name() {
    return nameOf(facts.id);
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
