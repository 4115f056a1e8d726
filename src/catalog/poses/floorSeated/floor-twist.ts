/** Her left foot steps over her right knee, and she turns towards the raised leg. */
import type { Scene } from '../../../types/figure';

export const floorTwist: Scene = {
  base: 'longSitting',
  camera: { turn: 55, tilt: 22 },
  start: {
    pelvis: { bend: -10 },
    chest: { bend: 4 },
    head: { bend: 2 },
    shoulders: { lift: -1 },
    arms: { floor: [22, -14], fingers: 'out', elbow: 'back' },
    leftLeg: { at: [17, 6, 79.4], point: 10 },
    rightLeg: { at: [0, 6, 79.4], point: 10 },
  },
  steps: [
    [
      { leftLeg: { at: [11, 18, 52], knee: 'up', point: 25 } },
      { leftLeg: { at: [-11, 24, 42], knee: 'up', point: 25 } },
      { leftLeg: { floor: [-21, 33], knee: [0.1, 1, 0], turnOut: -24 } },
    ],
    [
      {
        waist: { turn: 6 },
        chest: { turn: 8 },
        head: { turn: 10 },
        rightArm: { raise: 45, toward: 30, bend: 55 },
      },
      {
        pelvis: { bend: -7 },
        waist: { turn: 18, bend: 3 },
        chest: { turn: 28, bend: 0 },
        head: { turn: 60, bend: -4 },
        rightArm: {
          on: 'leftKnee',
          offset: [6, -7, 3],
          palm: [-1, 0, -0.3],
          elbow: [-0.5, -0.45, 1],
          grip: 0.2,
        },
        leftArm: { floor: [17, -23], fingers: 'out back', elbow: 'back' },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHip'],
  arrows: [{ follow: 'forehead', shift: [-19, -5] }],
};
