/** The figure's left leg is long on its heel, and it tips towards it with a flat back. */
import type { Scene } from '../../../types/figure';
import { SITTING_TALL, UPRIGHT } from '../sitting';

export const seatedHamstring: Scene = {
  eyesOpen: true,
  base: 'chairEdge',
  chair: { at: [0, -15] },
  camera: { turn: 76 },
  start: {
    leftLeg: { slide: true },
    rightLeg: { floor: [-11, 38] },
    leftArm: { on: 'rightThigh', offset: [2, 0, 2] },
    rightArm: { on: 'rightThigh', offset: [-1, -1, 8] },
  },
  steps: [
    { leftLeg: { floor: [11, 71.6], toesUp: 58, slide: true } },
    {
      pelvis: { bend: 28 },
      waist: { bend: -2 },
      chest: { bend: -2 },
      head: { bend: -4 },
      leftArm: { offset: [2, -1.5, 10] },
      rightArm: { offset: [-1, -2.5, 14] },
    },
    {},
    [
      { ...UPRIGHT, leftArm: { offset: [2, 0, 2] }, rightArm: { offset: [-1, -1, 8] } },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'chest', shift: [22, -8] }],
  gentler: {
    steps: [
      {
        pelvis: { bend: -4 },
        chest: { bend: 6 },
        leftLeg: { floor: [11, 66], toesUp: 36, slide: true },
      },
      SITTING_TALL,
      {},
      [{ ...UPRIGHT, leftLeg: { floor: [11, 62], toesUp: 6, slide: true } }, 'start'],
    ],
    arrows: [{ follow: 'chest', toward: 'up', length: 15, shift: [20, 6] }],
  },
};
