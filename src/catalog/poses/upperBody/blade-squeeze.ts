/** From behind: her elbows draw back and her shoulder blades meet. */
import type { Scene } from '../../../types/figure';

export const bladeSqueeze: Scene = {
  base: 'either',
  seat: { at: [0, -11] },
  camera: { turn: 172, tilt: 7, crop: 'upper' },
  start: {
    arms: { raise: 24, toward: 48, bend: 72, twist: 14, palm: 'up' },
    shoulders: { forward: 2.5 },
  },
  steps: [
    {
      arms: { raise: 30, toward: 168, bend: 114, twist: 40 },
      shoulders: { forward: -5.5, lift: -0.5 },
      chest: { bend: -4 },
      head: { bend: 4 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['upperBack'],
  arrows: [
    { follow: 'leftBlade', toward: 'in', shift: [-25, 4] },
    { follow: 'rightBlade', toward: 'in', shift: [25, 4] },
  ],
};
