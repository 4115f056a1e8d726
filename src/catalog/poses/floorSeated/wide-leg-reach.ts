/** Her legs make a wide V, and her hands walk forwards between them. */
import type { Scene } from '../../../types/figure';

export const wideLegReach: Scene = {
  base: 'longSitting',
  camera: { turn: 11, tilt: 15 },
  start: {
    legs: { at: [57, 6, 63.4], knee: 'up', point: 0 },
    arms: { on: 'leftThigh', offset: [6, -1, 7] },
  },
  steps: [
    {
      pelvis: { bend: 18 },
      waist: { bend: 6 },
      head: { bend: -14 },
      arms: { floor: [10, 36], elbow: [0.4, 0, -1] },
    },
    [
      { pelvis: { bend: 27 }, leftArm: { floor: [11, 53], elbow: [0.4, 0, -1] } },
      {
        pelvis: { bend: 39 },
        head: { bend: -22 },
        rightArm: { floor: [-12, 68], elbow: [0.4, 0, -1] },
      },
      {
        pelvis: { bend: 41 },
        head: { bend: -26 },
        leftArm: { floor: [12, 68], elbow: [0.4, 0, -1] },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHamstring', 'rightHamstring'],
  arrows: [{ follow: 'crown', shift: [26, -2] }],
};
