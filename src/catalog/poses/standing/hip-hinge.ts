/** From the side: her hips go back and her long, flat back tips forwards. */
import type { Scene } from '../../../types/figure';

export const hipHinge: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 74, tilt: 5 },
  start: {
    hips: { y: 86.3 },
    legs: { floor: [11, 0] },
    leftArm: {
      on: 'rightChest',
      grip: 0.25,
      offset: [-1, -8, 2.5],
      fingers: [-1, 0.6, -0.4],
      elbow: [0.6, -1, 0.7],
    },
    rightArm: {
      on: 'leftChest',
      offset: [3, -3, 0.5],
      fingers: [1, 0.6, -0.4],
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
        offset: [-1, -6.5, -5.2],
        fingers: [-1, 0.67, 0.27],
        elbow: [0.6, -1.14, -0.44],
      },
      rightArm: {
        offset: [3, -2.1, -2.2],
        fingers: [1, 0.67, 0.27],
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
