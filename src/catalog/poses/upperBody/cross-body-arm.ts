/** Her left arm sweeps across her chest, and her right hand draws it in. */
import type { Scene } from '../../../types/figure';

export const crossBodyArm: Scene = {
  base: 'either',
  camera: { turn: 6, tilt: 5, crop: 'upper' },
  start: { leftArm: { raise: 86, toward: 62, bend: 5, twist: 55, palm: 'forward in' } },
  steps: [
    [
      { leftArm: { raise: 92, toward: 5, twist: -25, palm: 'in' } },
      {
        leftArm: { raise: 81, toward: -52, twist: -75, palm: 'back in' },
        leftShoulder: { forward: 3 },
      },
    ],
    [
      { rightArm: { raise: 22, toward: 30, bend: 75, twist: -25 } },
      {
        leftArm: { toward: -66, twist: -85, bend: 10, palm: 'back' },
        leftShoulder: { forward: 6, lift: -1 },
        rightArm: {
          on: 'leftElbow',
          elbow: [-0.65, -1, 0],
          offset: [0, 0, 1],
          palm: 'back',
          fingers: [0.7, 1, 0],
          grip: 0.3,
        },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftShoulder'],
  arrows: [{ follow: 'leftHand', toward: 'right', steps: [2, 3], shift: [0, 13] }],
};
