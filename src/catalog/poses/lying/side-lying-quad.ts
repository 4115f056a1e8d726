/** On her right side, she holds her left ankle and eases that knee back. */
import type { Scene } from '../../../types/figure';

export const sideLyingQuad: Scene = {
  base: 'sideLying',
  camera: { turn: -86, tilt: 54 },
  start: {
    rightArm: { at: [-22, 3, -66], palm: 'down', elbow: [0.3, -0.1, -1] },
    leftLeg: { raise: 20, toward: -25, bend: 28, point: 25 },
    rightLeg: { at: [-8, 5, 77], knee: 'right', point: 25 },
  },
  steps: [
    [
      {
        leftLeg: { raise: 30, toward: -6, bend: 105 },
        leftArm: { raise: 20, toward: 150, bend: 15 },
      },
      {
        leftLeg: { raise: 9, toward: -6, bend: 146, point: 55 },
        leftShoulder: { forward: -3, lift: -2 },
        leftArm: {
          on: 'leftAnkle',
          palm: 'down',
          offset: [-2, 3, 0],
          grip: 0.5,
          elbow: 'left',
        },
      },
    ],
    { leftLeg: { raise: 11, toward: -160, bend: 136 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftThigh'],
  arrows: [
    { follow: 'leftHeel', steps: [2] },
    { follow: 'leftKnee', shift: [-18, 6] },
  ],
};
