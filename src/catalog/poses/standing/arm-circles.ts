/** Her outstretched arms draw small circles, forwards and then backwards. */
import type { Pose, Scene } from '../../../types/figure';

const UP: Pose = { arms: { raise: 101, toward: 84 } };
const FRONT: Pose = { arms: { raise: 88, toward: 71 } };
const DOWN: Pose = { arms: { raise: 75, toward: 84 } };
const BACK: Pose = { arms: { raise: 88, toward: 97 } };

export const armCircles: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 32, tilt: 4 },
  start: {
    arms: { ...BACK.arms, bend: 3, palm: 'down', grip: 0 },
    legs: { floor: [12, 0] },
  },
  steps: [
    { laps: 3, circle: [UP, FRONT, DOWN, BACK] },
    { laps: 3, circle: [DOWN, FRONT, UP, BACK] },
  ],
  keyStep: 2,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [
    { follow: 'leftHand', shift: [4, 30] },
    { follow: 'rightHand', shift: [0, 30] },
    { follow: 'leftHand', steps: [3], shift: [4, 30] },
    { follow: 'rightHand', steps: [3], shift: [0, 30] },
  ],
};
