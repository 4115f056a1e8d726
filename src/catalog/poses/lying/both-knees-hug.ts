/** Both knees come up, and she hugs them in. */
import type { Scene } from '../../../types/figure';

export const bothKneesHug: Scene = {
  base: 'backLying',
  camera: { turn: 74, tilt: 17 },
  steps: [
    { legs: { raise: 105, toward: 2, bend: 115, point: 30 } },
    [
      { legs: { raise: 118, bend: 128 }, arms: { raise: 26, toward: 35, bend: 48 } },
      {
        pelvis: { bend: -106 },
        waist: { bend: 14 },
        chest: { bend: 2 },
        legs: { raise: 126, bend: 140 },
        arms: {
          on: 'leftShin',
          offset: [4, -1.5, 0],
          palm: 'in down',
          elbow: [1, -0.3, 0.4],
          grip: 0.3,
        },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [{ follow: 'leftKnee', steps: [2, 3] }],
};
