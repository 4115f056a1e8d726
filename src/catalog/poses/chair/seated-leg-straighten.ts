/** She holds the seat and raises her left foot until the leg is level. */
import type { Scene } from '../../../types/figure';

export const seatedLegStraighten: Scene = {
  base: 'chair',
  chair: { at: [0, 8] },
  camera: { turn: 70 },
  start: { arms: { on: 'seat', offset: [1, 1, 9], palm: 'in', elbow: 'back' } },
  steps: [{ leftLeg: { raise: 88, toward: 2, bend: 1, point: -8 } }, 'start'],
  keyStep: 2,
  glow: ['leftThigh'],
  arrows: [{ follow: 'leftToes' }],
  gentler: { range: 0.5 },
};
