/** From behind: her left hand drops down her neck, and the right holds that elbow. */
import type { Scene } from '../../../types/figure';

export const overheadElbowStretch: Scene = {
  base: 'either',
  camera: { turn: 166, tilt: 4, crop: 'upper' },
  start: { leftArm: { raise: 172, toward: 10, bend: 4 } },
  steps: [
    {
      leftArm: { raise: 174, toward: -25, bend: 142, twist: -68, palm: 'forward' },
      head: { bend: 10 },
    },
    [
      { rightArm: { raise: 110, toward: 50, bend: 70, twist: 30 } },
      {
        rightArm: {
          on: 'leftElbow',
          offset: [-4, 4, -4],
          palm: [0, -1, 0.7],
          elbow: 'out up',
          grip: 0.35,
        },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftUpperArm'],
  arrows: [{ follow: 'leftElbow', toward: 'right', shift: [2, 16] }],
};
