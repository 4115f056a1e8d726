/** Her right leg folds in, and both hands slide down the long left leg. */
import type { Scene } from '../../../types/figure';

export const oneLegReach: Scene = {
  base: 'longSitting',
  camera: { turn: -40, tilt: 20 },
  start: { legs: { point: 0 }, leftLeg: { at: [22, 6, 78.7], point: 0 } },
  steps: [
    [
      {
        rightLeg: { at: [-8, 7, 56], knee: [-0.5, 1, 0], point: 30 },
        rightArm: { palm: 'down', offset: [0, 3, 3] },
      },
      {
        rightLeg: { at: [-3, 5.5, 23], knee: [-1, 0.12, 0.2], point: 25 },
        rightArm: { on: 'rightInnerThigh', palm: 'down', offset: [-9, 0, 8] },
      },
    ],
    {
      pelvis: { bend: 27, lean: 3 },
      waist: { bend: 6, turn: 5 },
      chest: { bend: 3, turn: 7 },
      head: { bend: -14, turn: -6 },
      leftArm: { on: 'leftShin', offset: [4, -1, 14], grip: 0.3 },
      rightArm: { on: 'leftShin', offset: [0, 0, 9], grip: 0.3 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'forehead', shift: [-17, 12] }],
};
