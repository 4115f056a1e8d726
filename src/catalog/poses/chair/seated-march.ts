/** Holding the seat, the figure lifts each knee in turn. */
import type { Scene } from '../../../types/figure';

export const seatedMarch: Scene = {
  eyesOpen: true,
  base: 'chair',
  camera: { turn: 58 },
  start: { arms: { on: 'seat', offset: [1, 1, 9], palm: 'in', elbow: 'back' } },
  steps: [
    { leftLeg: { at: [11, 25, 44], point: 12 } },
    'start',
    { rightLeg: { at: [-11, 25, 44], point: 12 } },
    'start',
  ],
  keyStep: 2,
  glow: ['leftThigh', 'rightThigh'],
  arrows: [
    { follow: 'leftKnee', toward: 'up' },
    { follow: 'rightKnee', toward: 'up', steps: [4] },
  ],
};
