/** Her left leg is long on its heel, and she tips towards it with a flat back. */
import type { Scene } from '../../../types/figure';

export const seatedHamstring: Scene = {
  base: 'chairEdge',
  chair: { at: [0, -15] },
  camera: { turn: 76 },
  start: {
    rightLeg: { floor: [-11, 38] },
    leftArm: { on: 'rightThigh', offset: [2, 0, -1] },
    rightArm: { on: 'rightThigh', offset: [-1, -1, 7] },
  },
  steps: [
    { leftLeg: { floor: [11, 71.6], toesUp: 58 } },
    {
      pelvis: { bend: 33 },
      waist: { bend: -2 },
      chest: { bend: -2 },
      head: { bend: -4 },
      leftArm: { offset: [2, -1.5, 10] },
      rightArm: { offset: [-1, -2.5, 14] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'chest' }],
};
