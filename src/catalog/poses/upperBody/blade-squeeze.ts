/** From behind: her elbows draw back and her shoulder blades meet. */
import type { Scene } from '../../../types/figure';

export const bladeSqueeze: Scene = {
  cast: 'silver',
  base: 'either',
  camera: { turn: 156, tilt: 6, crop: 'upper' },
  start: {
    arms: { raise: 12, toward: 50, bend: 82, twist: 14, palm: 'up' },
    shoulders: { forward: 1 },
  },
  steps: [
    {
      arms: { raise: 28, toward: 155, bend: 108, twist: 24 },
      shoulders: { forward: -5.5 },
      chest: { bend: -4 },
      head: { bend: 4 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['upperBack'],
  arrows: [
    { follow: 'leftBlade', toward: 'in', shift: [-24, 3] },
    { follow: 'rightBlade', toward: 'in', shift: [21, 3] },
  ],
};
