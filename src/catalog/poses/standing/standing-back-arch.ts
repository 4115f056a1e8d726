/** From the side: the palms support the lower back as the chest lifts and leans back. */
import type { Scene } from '../../../types/figure';

export const standingBackArch: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 88, tilt: 5 },
  start: {
    arms: {
      on: 'leftLowerBack',
      offset: [4, 1, -0.5],
      palm: [-0.9, 0, 1],
      fingers: [0, -1, 0],
      elbow: [0.8, 0, -1],
      grip: 0.05,
    },
    shoulders: { forward: -2 },
    legs: { floor: [12, 0] },
  },
  steps: [
    {
      hips: { z: 8 },
      pelvis: { bend: -5 },
      waist: { bend: -10 },
      chest: { bend: -11 },
      head: { bend: 10 },
      shoulders: { forward: -3 },
      breath: { ribs: 0.7 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['midBack'],
  arrows: [
    { follow: 'chest', toward: [0, 1, -0.5], bow: -50, length: 28, shift: [21, 12] },
  ],
  gentler: {
    camera: { turn: 100 },
    base: 'behindChair',
    support: 'worktop',
    chair: { at: [0, 60] },
    start: {
      legs: { floor: [10, 0], turnOut: 0 },
      chest: { bend: 8 },
      head: { bend: -7 },
      shoulders: { forward: 1.5 },
    },
    steps: {
      2: {
        waist: { bend: 2 },
        chest: { bend: -7 },
        head: { bend: 4 },
        shoulders: { forward: -1 },
        breath: { ribs: 0.8 },
      },
    },
    arrows: [{ follow: 'chest', toward: 'up', shift: [17, 2] }],
  },
};
