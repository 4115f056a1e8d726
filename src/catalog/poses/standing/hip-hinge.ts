/** From the side: the hips go back and the long, flat back tips forwards. */
import type { Scene } from '../../../types/figure';

export const hipHinge: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 64, tilt: 5 },
  start: {
    hips: { y: 86.3 },
    legs: { floor: [11, 0] },
    leftArm: {
      on: 'rightChest',
      grip: 0.25,
      offset: [-2, -8, 1],
      fingers: [-1, 0.6, -0.4],
      elbow: [0.2, -1, 0.5],
    },
    rightArm: {
      on: 'leftChest',
      offset: [8, -4, 3.5],
      palm: [-0.8, 0, -1],
      fingers: [1, 0.6, -0.9],
      elbow: [-0.6, -1, 0.4],
    },
  },
  steps: [
    {
      hips: { y: 83, z: -16 },
      pelvis: { bend: 50 },
      waist: { bend: 7 },
      chest: { bend: -8 },
      head: { bend: -6 },
      leftArm: {
        offset: [-2, -6, -5.4],
        fingers: [-1, 0.67, 0.27],
        elbow: [0.2, -1, -0.42],
      },
      rightArm: {
        offset: [8, -5.2, -0.7],
        palm: [-0.8, 0.75, -0.65],
        fingers: [1, 1.07, -0.14],
        elbow: [-0.6, -0.9, -0.6],
      },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftButtock', 'leftHamstring'],
  arrows: [
    { follow: 'tailbone', toward: 'back', shift: [-28, -4] },
    { follow: 'crown' },
    { follow: 'tailbone', toward: 'forward', steps: [3], shift: [-46, -4] },
  ],
  gentler: {
    base: 'behindChair',
    support: 'worktop',
    chair: { at: [0, 62] },
    camera: { turn: 80 },
    start: { hips: { y: 86.3 }, legs: { floor: [10, 0], turnOut: 0 } },
    steps: {
      2: {
        hips: { y: 84.5, z: -11 },
        pelvis: { bend: 29 },
        chest: { bend: -3 },
        head: { bend: -8 },
      },
    },
  },
};
