/** Her left ankle lies across her right thigh, and she tips forwards. */
import type { Scene } from '../../../types/figure';

export const seatedFigureFour: Scene = {
  cast: 'ponytail',
  base: 'chairEdge',
  camera: { turn: -8, tilt: 10 },
  steps: [
    [
      {
        leftLeg: { raise: 112, toward: 20, bend: 95, twist: 30 },
        leftArm: { on: 'leftKnee' },
      },
      {
        leftLeg: { on: 'rightKnee', knee: [1, 0.2, 0.3] },
        leftArm: { palm: 'down', offset: [0, 4, 0] },
      },
    ],
    {
      pelvis: { bend: 20 },
      head: { bend: -8 },
      leftArm: { on: 'leftShin', palm: 'down', offset: [0, 5, -4], grip: 0.4 },
      rightArm: { on: 'leftAnkle', palm: 'down', offset: [2, 3, -3], grip: 0.4 },
    },
    {},
  ],
  keyStep: 3,
  glow: ['leftHip'],
  arrows: [{ follow: 'leftKnee', toward: 'down', shift: [-17, 0] }],
};
