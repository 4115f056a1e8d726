/** From the side: the head glides back from fingertips that stay put. */
import type { Scene } from '../../../types/figure';

export const chinTuck: Scene = {
  base: 'either',
  eyesOpen: true,
  seat: { at: [0, 8] },
  camera: { turn: 82, tilt: 2, crop: 'neck' },
  start: {
    head: { glide: 2.5 },
    leftArm: {
      on: 'leftShoulderTop',
      offset: [-7, -4, 15.8],
      palm: [-1, 0, -0.7],
      fingers: [-0.15, 1, -0.55],
      elbow: 'down',
      grip: 0.24,
    },
  },
  steps: [{ head: { glide: -3, bend: 5 } }, 'start'],
  keyStep: 2,
  glow: ['nape'],
  arrows: [
    { follow: 'upperBack', toward: 'back', shift: [33, 26] },
    { follow: 'upperBack', toward: 'forward', steps: [3], shift: [33, 26] },
  ],
  gentler: {
    range: 0.45,
    arrows: [
      { follow: 'upperBack', toward: 'back', length: 7, shift: [31, 26] },
      { follow: 'upperBack', toward: 'forward', length: 7, steps: [3], shift: [31, 26] },
    ],
  },
  lying: {
    base: 'backLying',
    camera: { turn: 86, tilt: 10, crop: 'neck' },
    start: { head: { bend: -3 } },
    steps: [{ head: { glide: -0.5, bend: 10 } }, 'start'],
    keyStep: 2,
    glow: ['nape'],
    arrows: [
      { follow: 'chin', toward: 'down', shift: [0, 13] },
      { follow: 'chin', toward: 'up', steps: [3], shift: [0, 13] },
    ],
    gentler: {
      range: 0.5,
      arrows: [
        { follow: 'chin', toward: 'down', length: 7, shift: [0, 11] },
        { follow: 'chin', toward: 'up', length: 7, steps: [3], shift: [0, 11] },
      ],
    },
  },
};
