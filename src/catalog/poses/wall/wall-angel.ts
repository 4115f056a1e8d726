/** With her back to the wall, her arms slide from a W up into a V. */
import type { Scene } from '../../../types/figure';

export const wallAngel: Scene = {
  base: 'backToWall',
  camera: { turn: 12, tilt: 6 },
  start: {
    arms: { raise: 52, toward: 100, bend: 112, twist: 98, palm: 'forward', grip: 0 },
  },
  steps: [{ arms: { raise: 132, toward: 100, bend: 14, twist: 90 } }, 'start'],
  keyStep: 2,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [
    { follow: 'leftElbow', toward: 'up', shift: [-28, -6] },
    { follow: 'rightElbow', toward: 'up', shift: [28, -6] },
    { follow: 'leftElbow', toward: 'down', steps: [3], shift: [-27, 22] },
    { follow: 'rightElbow', toward: 'down', steps: [3], shift: [27, 22] },
  ],
};
