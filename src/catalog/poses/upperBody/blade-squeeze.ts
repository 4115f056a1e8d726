/** From behind: her elbows draw back and her shoulder blades meet. */
import type { Scene } from '../../../types/figure';

export const bladeSqueeze: Scene = {
  cast: 'topknot',
  base: 'either',
  perches: true,
  camera: { turn: 166, tilt: 12, crop: 'upper' },
  start: {
    arms: { raise: 12, toward: 50, bend: 82, twist: 20, palm: 'up' },
    shoulders: { forward: 1 },
  },
  steps: [
    {
      arms: { raise: 28, toward: 155, bend: 108, twist: 36 },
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
    { follow: 'rightBlade', toward: 'in', shift: [23, 3] },
  ],
};
