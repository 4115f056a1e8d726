/** From the front: both arms sweep out and overhead, and float down again. */
import type { Scene } from '../../../types/figure';

export const sweepingBreath: Scene = {
  cast: 'silver',
  base: 'either',
  camera: { turn: 0, tilt: 3, crop: 'upper' },
  start: { arms: { raise: 16, toward: 85, bend: 8, twist: 70, palm: 'forward' } },
  steps: [
    {
      arms: { raise: 164, bend: 22, twist: 85, palm: 'in' },
      breath: { ribs: 1 },
      chest: { bend: -4 },
      head: { bend: -10 },
    },
    'start',
  ],
  keyStep: 2,
  keyShare: 0.68,
  glow: ['chest'],
  arrows: [
    { follow: 'leftHand' },
    { follow: 'rightHand' },
    { follow: 'leftHand', steps: [3] },
    { follow: 'rightHand', steps: [3] },
  ],
};
