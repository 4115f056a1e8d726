/** With her left heel out in front, she sits back and tips over a long leg. */
import type { Scene } from '../../../types/figure';

export const standingHamstring: Scene = {
  eyesOpen: true,
  base: 'besideWall',
  wall: { side: 'right', distance: 48 },
  camera: { turn: 82, tilt: 6 },
  start: { rightArm: { wall: [34, 122], elbow: 'down' } },
  steps: [
    { leftLeg: { floor: [9, 38], toesUp: 40, turnOut: 0 }, hips: { x: -3, z: 7 } },
    {
      hips: { z: -10 },
      pelvis: { bend: 40 },
      waist: { bend: 3 },
      head: { bend: -12 },
      rightArm: { wall: [52, 99], fingers: [0, 1, 0.3], elbow: 'down' },
      leftArm: { on: 'leftThigh', elbow: 'back out', offset: [1, -2, 2] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'leftToes', toward: 'forward', steps: [2] }, { follow: 'crown' }],
};
