/** Her left ankle crosses her right knee, and she draws that thigh in. */
import type { Scene } from '../../../types/figure';

export const lyingFigureFour: Scene = {
  base: 'backLying',
  camera: { turn: 76, tilt: 34 },
  steps: [
    [
      { leftLeg: { raise: 90, toward: 15, bend: 85, twist: 25 } },
      {
        leftLeg: {
          on: 'rightKnee',
          offset: [-3, 0, 0],
          point: -12,
          knee: [1, 0.4, -0.2],
        },
      },
    ],
    [
      {
        rightLeg: { raise: 72, toward: -2, bend: 112, point: 25 },
        leftArm: { at: [4, 28, -8], elbow: 'out down', palm: 'in' },
        rightArm: { at: [-24, 20, 0], elbow: 'out down', palm: 'in' },
      },
      {
        rightLeg: { raise: 98, toward: -4, bend: 100, point: 20 },
        leftLeg: { knee: [1, 0.2, 0] },
        pelvis: { bend: -98 },
        waist: { bend: 8 },
        shoulders: { forward: 3 },
        leftArm: {
          on: 'rightHamstring',
          offset: [5, 3, -3],
          palm: 'in back',
          grip: 0.4,
          elbow: 'out down',
        },
        rightArm: {
          on: 'rightHamstring',
          offset: [-5, 0, -3],
          palm: 'in back',
          grip: 0.4,
          elbow: 'out down',
        },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHip'],
  arrows: [{ follow: 'rightKnee', shift: [8, 28] }],
};
