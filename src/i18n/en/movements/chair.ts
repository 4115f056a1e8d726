/** Movements on a chair. */
import type { MovementWords } from '../../../types/movement';

export const chair: Record<string, MovementWords> = {};
