/** Standing movements with a chair for support. */
import type { MovementWords } from '../../../types/movement';

export const supported: Record<string, MovementWords> = {};
