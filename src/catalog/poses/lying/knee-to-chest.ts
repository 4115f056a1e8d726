/** She gathers her left knee in, and her right leg stays long. */
import type { Scene } from '../../../types/figure';

export const kneeToChest: Scene = {
  base: 'backLyingLong',
  camera: { turn: 82, tilt: 14 },
  steps: [
    [
      {
        leftLeg: { raise: 62, bend: 105, point: 25 },
        arms: { raise: 15, toward: 40, bend: 35 },
      },
      {
        leftLeg: { raise: 118, bend: 125 },
        shoulders: { forward: 3 },
        leftArm: {
          on: 'leftShin',
          offset: [4, -1.5, -2],
          palm: 'in down',
          elbow: [0.6, -0.3, 1],
          grip: 0.3,
        },
        rightArm: {
          on: 'leftShin',
          offset: [-4, -1.5, -4],
          palm: 'in down',
          elbow: 'out forward',
          grip: 0.3,
        },
      },
    ],
    { leftLeg: { raise: 140, bend: 140 }, shoulders: { forward: 1 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftButtock'],
  arrows: [{ follow: 'leftKnee', steps: [2, 3] }],
};
