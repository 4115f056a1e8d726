/** Kneeling movements. */
import type { MovementWords } from '../../../types/movement';

export const kneeling: Record<string, MovementWords> = {};
