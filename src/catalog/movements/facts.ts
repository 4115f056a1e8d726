/** Every movement's facts. Launch needs these, but not yet their words. */
import { chair } from './chair';
import { floorSeated } from './floorSeated';
import { kneeling } from './kneeling';
import { lying } from './lying';
import { neck } from './neck';
import { standing } from './standing';
import { supported } from './supported';
import { upperBody } from './upperBody';
import { wall } from './wall';
import type { MovementFacts } from '../../types/movement';

export const movementFacts: MovementFacts[] = [
  ...neck,
  ...upperBody,
  ...standing,
  ...wall,
  ...supported,
  ...chair,
  ...kneeling,
  ...floorSeated,
  ...lying,
];

const knownIds = new Set(movementFacts.map(({ id }) => id));

export const isKnownMovement = (id: string): boolean => knownIds.has(id);
