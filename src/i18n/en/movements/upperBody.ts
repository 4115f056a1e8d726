/** Shoulder, back and breathing movements, done standing or on a chair. */
import type { MovementWords } from '../../../types/movement';

export const upperBody: Record<string, MovementWords> = {};
