/** Her right foot steps forwards, and her hips glide after it. */
import type { Scene } from '../../../types/figure';

export const lowLunge: Scene = {
  cast: 'curls',
  base: 'tallKneeling',
  camera: { turn: 76 },
  steps: [
    [
      { rightLeg: { raise: 70, toward: 12, bend: 130, point: 20 } },
      {
        rightLeg: { floor: [-11, 50] },
        leftArm: { on: 'rightThigh', offset: [4, 0, 0] },
        rightArm: { on: 'rightThigh', offset: [-4, 0, 0] },
      },
    ],
    {
      hips: { z: 17 },
      pelvis: { bend: -3 },
      leftArm: { offset: [4, 0, 10] },
      rightArm: { offset: [-4, 0, 10] },
    },
    {},
  ],
  keyStep: 3,
  glow: ['leftHipFront'],
  arrows: [{ follow: 'tailbone', toward: 'forward' }],
};
