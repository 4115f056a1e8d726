/** On her right side, her left arm arcs over and her head follows it. */
import type { Pose, Scene } from '../../../types/figure';

const LIFTING: Pose = {
  pelvis: { bend: -90, lean: 2 },
  waist: { turn: 0 },
  chest: { turn: 8 },
  head: { turn: 8, lean: -24, bend: 0 },
  leftShoulder: { forward: 2 },
  leftArm: { toward: 25 },
};

const OVERHEAD: Pose = {
  pelvis: { bend: -92.5, lean: 10 },
  waist: { turn: 8 },
  chest: { turn: 24 },
  head: { turn: 35, lean: -10, bend: -16 },
  leftShoulder: { forward: 0 },
  leftArm: { toward: 70 },
};

export const openBook: Scene = {
  base: 'sideLying',
  camera: { turn: -142, tilt: 34 },
  start: {
    head: { lean: -24 },
    rightArm: { at: [-55, 4, -45], palm: 'up', elbow: 'down' },
    leftShoulder: { forward: 5 },
    leftArm: { raise: 90, toward: -29 },
    leftLeg: { at: [-33, 13, 48], knee: [-1, -0.15, -0.7], point: 15 },
    rightLeg: { at: [-33, 5, 48], knee: [-1, -0.03, -0.7], point: 15 },
  },
  steps: [
    [
      LIFTING,
      OVERHEAD,
      {
        pelvis: { bend: -100.5, lean: 17 },
        waist: { turn: 20 },
        chest: { turn: 46 },
        head: { turn: 42, lean: 0, bend: 6 },
        leftArm: { toward: 102 },
      },
    ],
    [OVERHEAD, LIFTING, 'start'],
  ],
  keyStep: 2,
  glow: ['leftChest'],
  arrows: [{ follow: 'leftHand' }, { follow: 'leftHand', steps: [3] }],
};
