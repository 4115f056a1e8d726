/** The figure holds the seat and raises its left foot until the leg is level. */
import type { Scene } from '../../../types/figure';
import { HOLDING_SEAT } from '../sitting';

export const seatedLegStraighten: Scene = {
  eyesOpen: true,
  base: 'chair',
  chair: { at: [0, 8] },
  camera: { turn: 70 },
  start: { arms: HOLDING_SEAT },
  steps: [{ leftLeg: { raise: 86, toward: 2, bend: 3, point: -8 } }, 'start'],
  keyStep: 2,
  glow: ['leftThigh'],
  arrows: [{ follow: 'leftToes' }],
  gentler: { range: 0.5 },
};
