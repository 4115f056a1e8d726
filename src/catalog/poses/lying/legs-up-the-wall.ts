/** The figure walks her feet up a wall, rests, and walks them down. */
import type { Scene } from '../../../types/figure';

export const legsUpTheWall: Scene = {
  base: 'backLying',
  wall: { side: 'front', distance: 34 },
  camera: { turn: 106, tilt: 18 },
  start: {
    legs: { at: [9, 55, 26], point: 8 },
    arms: { at: [45, 4, 3], palm: 'up', elbow: 'down', grip: 0.25 },
  },
  steps: [
    [
      { leftLeg: { at: [9, 84, 27], point: 20 } },
      { rightLeg: { at: [-9, 84, 27], point: 20 } },
    ],
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftCalf', 'rightCalf'],
  arrows: [{ follow: 'leftKnee', toward: 'up' }],
};
