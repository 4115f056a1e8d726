/** From the side: her head glides back from fingertips that stay put. */
import type { Scene } from '../../../types/figure';

export const chinTuck: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 82, tilt: 2, crop: 'neck' },
  start: {
    head: { glide: 2.5 },
    leftArm: {
      on: 'chest',
      offset: [2, 4.8, 3.8],
      palm: [-0.4, 0, -1],
      fingers: [-0.15, 1, -0.3],
      elbow: 'down',
      grip: 0.2,
    },
  },
  steps: [{ head: { glide: -3, bend: 5 } }, 'start'],
  keyStep: 2,
  glow: ['nape'],
  arrows: [
    { follow: 'upperBack', toward: 'back', shift: [-12, 24] },
    { follow: 'upperBack', toward: 'forward', steps: [3], shift: [-12, 24] },
  ],
  lying: {
    base: 'backLying',
    camera: { turn: 86, tilt: 10, crop: 'upper' },
    start: { head: { glide: 3, bend: -4 } },
    steps: [{ head: { glide: 0, bend: 12 } }, 'start'],
    keyStep: 2,
    glow: ['nape'],
    arrows: [
      { follow: 'chin', toward: 'down', shift: [0, 16] },
      { follow: 'chin', toward: 'up', steps: [3], shift: [0, 16] },
    ],
    gentler: { range: 0.5 },
  },
};
