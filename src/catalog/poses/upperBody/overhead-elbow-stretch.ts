/** From behind: her left hand drops down her neck, and the right holds that elbow. */
import type { Scene } from '../../../types/figure';

export const overheadElbowStretch: Scene = {
  cast: 'topknot',
  base: 'either',
  camera: { turn: 166, tilt: 4, crop: 'upper' },
  start: { leftArm: { raise: 172, toward: 10, bend: 4 } },
  steps: [
    {
      leftArm: { raise: 176, toward: 0, bend: 142, twist: -26, palm: 'forward' },
      head: { bend: 10 },
    },
    [
      { rightArm: { raise: 110, toward: 50, bend: 70, twist: 30 } },
      {
        rightArm: {
          on: 'leftElbow',
          offset: [-4, 6, -3],
          palm: 'down',
          elbow: 'out up',
          grip: 0.5,
        },
      },
    ],
    {},
  ],
  keyStep: 3,
  glow: ['leftUpperArm'],
  arrows: [{ follow: 'leftElbow', toward: 'right', shift: [2, 16] }],
};
