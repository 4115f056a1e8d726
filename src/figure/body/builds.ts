/** The flesh on the figure's bones. The bones are the same for all, so any pose fits any build. */
import type { GuideId } from '../../types/figure';

export interface Build {
  /** From 0, slim, to 1, full-figured. */
  hips: number;
  waist: number;
  bust: number;
  limbs: number;
  /** How far a pregnant belly stands out, in centimetres. */
  bump: number;
}

export const BUILDS: Record<GuideId, Build> = {
  slim: { hips: 0, waist: 0, bust: 0, limbs: 0, bump: 0 },
  average: { hips: 0.4, waist: 0.3, bust: 0.4, limbs: 0.35, bump: 0 },
  full: { hips: 1, waist: 1, bust: 1, limbs: 1, bump: 0 },
  older: { hips: 0.5, waist: 0.7, bust: 0.6, limbs: 0.4, bump: 0 },
  pregnant: { hips: 0.5, waist: 0.5, bust: 0.7, limbs: 0.35, bump: 10 },
};
