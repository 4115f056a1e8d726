/** From the side: her linked hands push forwards as her upper back rounds away. */
import type { Scene } from '../../../types/figure';

export const forwardReach: Scene = {
  base: 'either',
  camera: { turn: 84, tilt: 8, crop: 'upper' },
  start: {
    arms: { on: 'chest', offset: [1, -5, 18], palm: 'in', elbow: 'down out', grip: 0.6 },
  },
  steps: [
    { arms: { offset: [1, 0, 47.3] }, shoulders: { forward: 2 } },
    {
      arms: { offset: [1, 4, 51.7] },
      shoulders: { forward: 5 },
      waist: { bend: -5 },
      chest: { bend: 23 },
      head: { bend: 26 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['upperBack'],
  arrows: [
    { follow: 'leftHand', toward: 'forward', steps: [2, 3], shift: [-2, -13] },
    { follow: 'upperBack', toward: 'back', shift: [-14, 3] },
  ],
};
