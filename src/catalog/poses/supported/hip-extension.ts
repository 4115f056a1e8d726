/** With both hands on the chair, the figure lifts its straight left leg behind it. */
import type { Scene } from '../../../types/figure';

export const hipExtension: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  camera: { turn: 84, tilt: 6 },
  steps: [
    {
      hips: { x: -4, z: 1 },
      pelvis: { bend: 5, lean: -4 },
      waist: { lean: 4 },
      head: { bend: -4 },
      leftLeg: { raise: 17, toward: 180, bend: 0, point: -18 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftButtock'],
  arrows: [
    { follow: 'leftHeel', toward: 'back up', shift: [-10, 16] },
    { follow: 'leftHeel', toward: 'forward down', steps: [3], shift: [-44, 22] },
  ],
  gentler: {
    support: 'worktop',
    start: { legs: { turnOut: 0, slide: true } },
    steps: {
      2: {
        hips: { x: -2 },
        pelvis: { bend: 3 },
        head: { bend: -3 },
        leftLeg: { floor: [9, -25], heelUp: 25, turnOut: 0, slide: true },
      },
    },
    arrows: [
      { follow: 'leftHeel', toward: 'back', length: 16, shift: [-15, -3] },
      { follow: 'leftHeel', toward: 'forward', length: 16, steps: [3], shift: [-38, 4] },
    ],
  },
};
