/** With the back to the wall, the arms slide from a W up into a V. */
import type { Scene } from '../../../types/figure';

export const wallAngel: Scene = {
  base: 'backToWall',
  eyesOpen: true,
  camera: { turn: 12, tilt: 6 },
  start: {
    arms: { raise: 52, toward: 100, bend: 112, twist: 98, palm: 'forward', grip: 0 },
  },
  steps: [{ arms: { raise: 132, toward: 100, bend: 14, twist: 90 } }, 'start'],
  keyStep: 2,
  glow: ['leftShoulderTop', 'rightShoulderTop'],
  arrows: [
    { follow: 'leftElbow', toward: 'up', shift: [-34, -6] },
    { follow: 'rightElbow', toward: 'up', shift: [34, -6] },
    { follow: 'leftElbow', toward: 'down', steps: [3], shift: [-33, 22] },
    { follow: 'rightElbow', toward: 'down', steps: [3], shift: [33, 22] },
  ],
  gentler: {
    start: {
      arms: { raise: 18, toward: 72, bend: 122, twist: 48, palm: 'forward', grip: 0.05 },
    },
    steps: { 2: { arms: { raise: 48, toward: 78, bend: 108, twist: 64 } } },
    arrows: [
      { follow: 'leftElbow', toward: 'up out', length: 16, shift: [-14, -10] },
      { follow: 'rightElbow', toward: 'up out', length: 16, shift: [14, -10] },
      {
        follow: 'leftElbow',
        toward: 'down in',
        length: 16,
        steps: [3],
        shift: [-22, -6],
      },
      {
        follow: 'rightElbow',
        toward: 'down in',
        length: 16,
        steps: [3],
        shift: [22, -6],
      },
    ],
  },
};
