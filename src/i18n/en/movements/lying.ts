/** Movements lying on the side, front or back. */
import type { MovementWords } from '../../../types/movement';

export const lying: Record<string, MovementWords> = {};
