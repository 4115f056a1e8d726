/** Her legs rest up a wall while her belly rises and falls. */
import type { Scene } from '../../../types/figure';

export const legsUpTheWall: Scene = {
  base: 'backLying',
  wall: { side: 'front', distance: 20 },
  camera: { turn: 106, tilt: 18 },
  start: {
    legs: { at: [9, 88.2, 14], point: 20 },
    arms: { at: [45, 4, 3], palm: 'up', elbow: 'down', grip: 0.25 },
  },
  steps: [{ breath: { belly: 1, ribs: 0.4 } }, 'start'],
  keyStep: 2,
  glow: ['leftCalf', 'rightCalf'],
  arrows: [
    { follow: 'belly', toward: 'up', shift: [-6, 22] },
    { follow: 'belly', toward: 'down', steps: [3], shift: [-6, 22] },
  ],
};
