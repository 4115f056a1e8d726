/** Her left arm sweeps across her chest, and her right hand draws it in. */
import type { Scene } from '../../../types/figure';

export const crossBodyArm: Scene = {
  cast: 'ponytail',
  base: 'either',
  camera: { turn: 12, tilt: 5, crop: 'upper' },
  start: { leftArm: { raise: 84, toward: -14, bend: 3 } },
  steps: [
    { leftArm: { raise: 84, toward: -52 }, leftShoulder: { forward: 3 } },
    {
      leftArm: { toward: -66, twist: -80, bend: 14, palm: 'back' },
      leftShoulder: { forward: 6 },
      rightArm: {
        on: 'leftElbow',
        elbow: [-0.8, -1, 0],
        offset: [0, 0, 1],
        palm: 'back',
        fingers: [0.4, 1, 0],
        grip: 0.3,
      },
    },
    {},
  ],
  keyStep: 3,
  glow: ['leftShoulder'],
  arrows: [{ follow: 'leftHand', toward: 'right', steps: [2, 3], shift: [0, 13] }],
};
