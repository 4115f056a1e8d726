/** With her left leg out to the side, her hips rock back and forwards. */
import type { Scene } from '../../../types/figure';

export const innerThighRock: Scene = {
  base: 'allFours',
  camera: { turn: 36, tilt: 16 },
  start: {
    head: { bend: -22 },
    leftLeg: { floor: [78, -4], turnOut: 44, knee: [0, 1, 1] },
  },
  steps: [
    {
      hips: { z: -32 },
      pelvis: { bend: 80 },
      head: { bend: -26 },
      arms: { elbow: 'down back' },
      leftLeg: { knee: [0, 0.68, 1] },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftInnerThigh'],
  arrows: [
    { follow: 'tailbone', toward: 'back', shift: [-10, 16] },
    { follow: 'tailbone', toward: 'forward', steps: [3] },
  ],
};
