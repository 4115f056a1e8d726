/** Neck movements, done standing or on a chair. */
import type { MovementWords } from '../../../types/movement';

export const neck: Record<string, MovementWords> = {};
