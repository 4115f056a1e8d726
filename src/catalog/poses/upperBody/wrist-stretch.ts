/** The right hand eases the left one up and back, then down. */
import type { Scene } from '../../../types/figure';

export const wristStretch: Scene = {
  eyesOpen: true,
  base: 'either',
  camera: { turn: 70, tilt: 6, crop: 'upper' },
  start: {
    leftArm: { raise: 74, toward: -17, bend: 12, palm: 'down', fingers: 'forward' },
    rightArm: { raise: 25, toward: 0, bend: 80, twist: -30 },
  },
  steps: [
    {
      leftArm: { palm: [0, -0.3, 1], fingers: [0, 1, 0.3] },
      rightShoulder: { forward: 5 },
      leftShoulder: { forward: -2 },
      rightArm: {
        on: 'leftHand',
        offset: [-3, 5, 2],
        palm: 'back',
        fingers: 'left',
        grip: 0.4,
        elbow: 'down out',
      },
    },
    {},
    {
      leftArm: { palm: [0, -0.2, -1], fingers: [0, -1, 0.2] },
      rightArm: { offset: [-3, -1, 3] },
    },
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftForearm'],
  arrows: [
    { follow: 'leftHand', toward: 'back', shift: [-2, 20] },
    { follow: 'leftHand', toward: 'back', steps: [4], shift: [-2, -20] },
  ],
};
