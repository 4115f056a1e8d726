/** Her left ankle lies on her right thigh, and her right hand bends the toes back. */
import type { Scene } from '../../../types/figure';

export const seatedSoleStretch: Scene = {
  base: 'chair',
  camera: { turn: 6, tilt: 8, crop: 'lap' },
  start: {
    pelvis: { bend: 4 },
    rightLeg: { floor: [-6, 42] },
    leftLeg: {
      on: 'rightKnee',
      offset: [-6, 1, -3],
      knee: [1, 0.12, 0.6],
      toes: [-0.8, 0.35, 0.45],
      sole: [-0.5, -0.1, -0.8],
    },
    leftArm: { on: 'leftShin', palm: 'down', offset: [2, 5, -5], grip: 0.3 },
    rightArm: {
      on: 'leftAnkle',
      palm: 'down',
      offset: [6, 3, -2],
      grip: 0.4,
      elbow: 'out back',
    },
  },
  steps: [
    {
      pelvis: { bend: 8 },
      head: { bend: 12, turn: -22 },
      rightArm: {
        on: 'leftToes',
        palm: [1, 0, 0],
        fingers: [0, 0.1, 1],
        offset: [0, 1, -1],
        grip: 0.6,
        elbow: 'out down',
      },
    },
    {
      leftLeg: { toes: [-0.5, 0.62, 0.6], sole: [-0.8, -0.2, -0.5], toeBend: 55 },
      rightArm: { offset: [2, 1, 0], palm: [1, -0.5, 0] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftSole'],
  arrows: [{ follow: 'leftToes', shift: [18, -3] }],
};
