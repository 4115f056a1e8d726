/** Her right foot steps forwards, and her hips glide after it. */
import type { Scene } from '../../../types/figure';

export const lowLunge: Scene = {
  base: 'tallKneeling',
  camera: { turn: 76, tilt: 10 },
  steps: [
    [
      {
        rightLeg: { raise: 70, toward: 12, bend: 130, point: 20 },
        arms: { raise: 15, toward: 60, bend: 90 },
      },
      {
        hips: { z: 3 },
        rightLeg: { floor: [-11, 57] },
        leftArm: { on: 'rightThigh', offset: [4, 0, 3] },
        rightArm: { on: 'rightThigh', offset: [-4, 0, 3] },
      },
    ],
    {
      hips: { z: 18 },
      pelvis: { bend: -3 },
      leftArm: { offset: [4, 0, 8] },
      rightArm: { offset: [-4, 0, 8] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHipFront'],
  arrows: [{ follow: 'tailbone', toward: 'forward', shift: [-33, 2] }],
};
