/** The flesh on the figure's bones. The bones are the same for all, so any pose fits any build. */
import type { GuideId } from '../../types/figure';

/** `hips`, `waist` and `ribs` are at each side, `belly` and `bust` in front, and limbs all round. */
export type Measure =
  | 'hips'
  | 'seat'
  | 'waist'
  | 'belly'
  | 'ribs'
  | 'bust'
  | 'back'
  | 'neck'
  | 'arms'
  | 'legs';

/** The centimetres that a build adds to the slim one. */
export interface Build extends Record<Measure, number> {
  isPregnant?: boolean;
}

// prettier-ignore
export const BUILDS: Record<GuideId, Build> = {
  slim: { hips: 0, seat: 0, waist: 0, belly: 0, ribs: 0, bust: 0, back: 0, neck: 0, arms: 0, legs: 0 },
  average: { hips: 1.4, seat: 1, waist: 1.6, belly: 1.6, ribs: 0.9, bust: 1.3, back: 0.4, neck: 0.2, arms: 0.45, legs: 0.9 },
  full: { hips: 4.4, seat: 3.2, waist: 4.6, belly: 5.4, ribs: 2.9, bust: 4.6, back: 1.5, neck: 0.75, arms: 1.6, legs: 3 },
  older: { hips: 1.6, seat: 0.6, waist: 3.7, belly: 4.2, ribs: 1.7, bust: 2.3, back: 1, neck: 0.35, arms: 0.7, legs: 0.9 },
  pregnant: { hips: 1.9, seat: 1.6, waist: 3.6, belly: 13, ribs: 1.4, bust: 2.8, back: 0.2, neck: 0.2, arms: 0.5, legs: 1.2, isPregnant: true },
};
