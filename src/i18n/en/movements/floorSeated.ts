/** Movements sitting on the floor. */
import type { MovementWords } from '../../../types/movement';

export const floorSeated: Record<string, MovementWords> = {};
