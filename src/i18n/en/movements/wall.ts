/** Standing movements at a wall. */
import type { MovementWords } from '../../../types/movement';

export const wall: Record<string, MovementWords> = {};
