/** Standing movements that need no prop. */
import type { MovementWords } from '../../../types/movement';

export const standing: Record<string, MovementWords> = {};
