/** The hips stir a level circle each way, under a head that stays over the feet. */
import type { Pose, Scene } from '../../../types/figure';
import { handOnHip } from '../bases';

const LEFT: Pose = {
  hips: { x: 11, z: 2 },
  pelvis: { lean: -12, bend: 0 },
  waist: { lean: -3, bend: 0 },
  chest: { lean: 8, bend: 0 },
  head: { lean: 5, bend: 0 },
};
const BACK: Pose = {
  hips: { x: 0, z: -8 },
  pelvis: { lean: 0, bend: 16 },
  waist: { lean: 0, bend: 0 },
  chest: { lean: 0, bend: -7 },
  head: { lean: 0, bend: -6 },
};
const RIGHT: Pose = {
  hips: { x: -11, z: 2 },
  pelvis: { lean: 12, bend: 0 },
  waist: { lean: 3, bend: 0 },
  chest: { lean: -8, bend: 0 },
  head: { lean: -5, bend: 0 },
};
const FRONT: Pose = {
  hips: { x: 0, z: 9 },
  pelvis: { lean: 0, bend: -9 },
  waist: { lean: 0, bend: -2 },
  chest: { lean: 0, bend: 6 },
  head: { lean: 0, bend: 4 },
};

export const hipCircles: Scene = {
  eyesOpen: true,
  base: 'standing',
  camera: { turn: 0, tilt: 16 },
  start: {
    ...FRONT,
    arms: { ...handOnHip('left'), elbow: [1, 0, -0.25] },
    legs: { floor: [16, 0], turnOut: 10 },
  },
  steps: [{ circle: [LEFT, BACK, RIGHT, FRONT] }, { circle: [RIGHT, BACK, LEFT, FRONT] }],
  keyStep: 2,
  keyShare: 0.3,
  glow: ['leftHip', 'rightHip'],
  arrows: [
    { follow: 'tailbone', shift: [-48, -6] },
    { follow: 'tailbone', steps: [3], shift: [50, -6] },
  ],
  gentler: {
    base: 'behindChair',
    support: 'worktop',
    chair: { at: [0, 60] },
    camera: { turn: 166, tilt: 13 },
    start: {
      arms: { at: [27, 88, 36], palm: 'down', grip: 0.05 },
      legs: { floor: [11, 0], turnOut: 0 },
    },
    range: 0.45,
    glow: ['leftOuterHip', 'rightOuterHip'],
    arrows: [
      { follow: 'pelvicFloor', shift: [52, -10] },
      { follow: 'pelvicFloor', steps: [3], shift: [52, -10] },
    ],
  },
};
