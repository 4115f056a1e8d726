/** From behind: her elbows draw back and her shoulder blades meet. */
import type { Scene } from '../../../types/figure';

export const bladeSqueeze: Scene = {
  cast: 'topknot',
  base: 'either',
  camera: { turn: 162, tilt: 6, crop: 'upper' },
  start: {
    arms: { raise: 12, toward: 50, bend: 82, twist: 10, palm: 'up' },
    shoulders: { forward: 1 },
  },
  steps: [
    {
      arms: { raise: 28, toward: 155, bend: 108, twist: 38 },
      shoulders: { forward: -5.5 },
      chest: { bend: -4 },
      head: { bend: 4 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['upperBack'],
  arrows: [
    { follow: 'leftShoulder', toward: 'in' },
    { follow: 'rightShoulder', toward: 'in' },
  ],
};
