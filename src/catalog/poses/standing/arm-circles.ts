/** Her outstretched arms draw small circles, forwards and then backwards. */
import type { Scene } from '../../../types/figure';

export const armCircles: Scene = {
  cast: 'ponytail',
  base: 'standing',
  camera: { turn: 32 },
  start: {
    arms: { raise: 76, toward: 90, bend: 3, palm: 'down', grip: 0 },
    legs: { floor: [12, 0] },
  },
  steps: [
    {
      laps: 3,
      circle: [
        { arms: { raise: 90, toward: 103 } },
        { arms: { raise: 104, toward: 90 } },
        { arms: { raise: 90, toward: 77 } },
        { arms: { raise: 76, toward: 90 } },
      ],
    },
    {
      laps: 3,
      circle: [
        { arms: { raise: 90, toward: 77 } },
        { arms: { raise: 104, toward: 90 } },
        { arms: { raise: 90, toward: 103 } },
        { arms: { raise: 76, toward: 90 } },
      ],
    },
  ],
  keyStep: 2,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [
    { follow: 'leftHand' },
    { follow: 'rightHand' },
    { follow: 'leftHand', steps: [3] },
    { follow: 'rightHand', steps: [3] },
  ],
};
