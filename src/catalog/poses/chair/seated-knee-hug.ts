/** She lifts her left knee into both hands and draws it to her chest. */
import type { Scene } from '../../../types/figure';

export const seatedKneeHug: Scene = {
  base: 'chair',
  chair: { at: [0, 6] },
  camera: { turn: 72 },
  steps: [
    {
      leftLeg: { at: [10, 34, 46], point: 20 },
      leftArm: {
        on: 'leftShin',
        offset: [4, 3, -2],
        palm: [-0.8, 0, -0.6],
        grip: 0.4,
        elbow: [0.4, -1, 0],
      },
      rightArm: {
        on: 'leftShin',
        offset: [-4, 5, -3],
        palm: [0.8, 0, -0.6],
        grip: 0.5,
        elbow: [-0.4, -1, 0],
      },
    },
    {
      pelvis: { bend: -10 },
      waist: { bend: 4 },
      chest: { bend: 3 },
      head: { bend: 3 },
      leftLeg: { at: [10, 45, 35], point: 30 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftButtock'],
  arrows: [{ follow: 'leftKnee', steps: [2, 3], shift: [27, 3] }],
};
