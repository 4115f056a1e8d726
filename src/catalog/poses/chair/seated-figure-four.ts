/** Her left ankle lies across her right thigh, and she tips forwards. */
import type { Scene } from '../../../types/figure';

export const seatedFigureFour: Scene = {
  base: 'chairEdge',
  camera: { turn: 22, tilt: 14 },
  start: { rightLeg: { floor: [-8, 42] } },
  steps: [
    [
      {
        leftLeg: { raise: 122, toward: 20, bend: 85, twist: 58 },
        leftArm: { on: 'leftKnee' },
        rightArm: { offset: [-3, 1, -4] },
      },
      {
        leftLeg: {
          on: 'rightKnee',
          offset: [-1.5, 0.5, -2],
          knee: [1, 0.2, 0.3],
          toes: [-0.5, 0.4, 0.75],
          sole: [-0.85, -0.1, -0.5],
        },
        leftArm: {
          on: 'leftShin',
          palm: 'down',
          offset: [6, 5, -5],
          grip: 0.3,
          elbow: 'back',
        },
        rightArm: { on: 'leftAnkle', palm: 'down', offset: [7, 3.5, -3], grip: 0.4 },
      },
    ],
    {
      pelvis: { bend: 25 },
      chest: { bend: -4 },
      head: { bend: -12 },
      leftLeg: { knee: [1, 0, 0.3] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftButtock'],
  arrows: [{ follow: 'leftKnee', toward: 'down', steps: [3, 4], shift: [-20, -5] }],
};
