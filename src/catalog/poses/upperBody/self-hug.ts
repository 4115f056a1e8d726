/** Her open arms wrap round to the opposite shoulders, and her chin dips. */
import type { Scene } from '../../../types/figure';

export const selfHug: Scene = {
  base: 'either',
  camera: { turn: 3, tilt: 3, crop: 'upper' },
  start: {
    arms: { raise: 62, toward: 62, bend: 42, twist: 20, palm: 'forward in', grip: 0.05 },
  },
  steps: [
    [
      {
        leftArm: { raise: 62, toward: 15, bend: 70, twist: -45 },
        rightArm: { raise: 48, toward: 5, bend: 88, twist: -50 },
      },
      {
        leftArm: {
          on: 'rightChest',
          offset: [-4.5, -5, 4],
          elbow: [0.3, -1, 0.8],
          palm: [0.3, -0.1, -1],
          grip: 0.35,
        },
        rightArm: {
          on: 'leftChest',
          offset: [4.5, -5.5, 2.5],
          elbow: [-0.3, -1, 0.5],
          palm: [-0.3, -0.1, -1],
          grip: 0.35,
        },
        shoulders: { forward: 3 },
      },
    ],
    { head: { bend: 20, lean: 9 }, chest: { bend: 4 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [
    { follow: 'leftWaist', toward: 'in', bow: -50, steps: [2], shift: [-24, 0] },
    { follow: 'rightWaist', toward: 'in', bow: 50, steps: [2], shift: [24, 0] },
    { follow: 'forehead', toward: 'down', bow: 45, shift: [16, 0] },
  ],
};
