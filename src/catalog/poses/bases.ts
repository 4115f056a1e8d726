/** The positions that movements start from. docs/movements.md gives their measurements. */
import type { ArmPose, Base, BaseName, Pose } from '../../types/figure';

export const HANGING: ArmPose = { raise: 10, toward: 105, bend: 10 };

export function handOnHip(side: 'left' | 'right'): ArmPose {
  const out = side === 'left' ? 1 : -1;
  return {
    on: `${side}Hip`,
    elbow: 'out back',
    fingers: [-0.6 * out, -0.5, 0.7],
    palm: [-0.7 * out, -0.4, -0.6],
    offset: [0, 3, 3],
  };
}

export const LEFT_HAND_ON_WAIST: ArmPose = {
  on: 'leftWaist',
  elbow: 'out back',
  fingers: 'forward down',
  offset: [0, 0, -2],
};

const standing: Pose = {
  hips: { y: 'auto', z: 2 },
  arms: HANGING,
  legs: { floor: [9, 0] },
};

const seated: Pose = {
  hips: { y: 50 },
  arms: { on: 'leftThigh', offset: [1, 0, 3] },
  legs: { floor: [11, 42] },
};

const kneeling: Pose = { hips: { y: 'auto' }, arms: HANGING, legs: { kneel: [9, 0] } };

const onBack: Pose = {
  neckAt: [0, 8.5, -50],
  pelvis: { bend: -90 },
  arms: { floor: [25, 12], elbow: 'out down' },
};

export const BASES: Record<BaseName, Base> = {
  standing: { pose: standing },
  chair: { pose: seated, chair: { at: [0, 2] } },
  chairEdge: { pose: seated, chair: { at: [0, -11] } },
  behindChair: {
    pose: { ...standing, arms: { on: 'chairBack' } },
    chair: { at: [0, 60] },
  },
  besideChair: {
    pose: { ...standing, rightArm: { on: 'chairBack' } },
    chair: { at: [-66, 12], turn: -90 },
  },
  facingWall: {
    pose: { ...standing, arms: { wall: [19, 134] } },
    wall: { side: 'front', distance: 52 },
  },
  backToWall: {
    pose: { ...standing, hips: { y: 'auto' }, legs: { floor: [10, 14] } },
    wall: { side: 'back', distance: 11 },
  },
  besideWall: {
    pose: { ...standing, rightArm: { wall: [8, 130] } },
    wall: { side: 'right', distance: 58 },
  },
  allFours: {
    pose: {
      ...kneeling,
      pelvis: { bend: 81 },
      head: { bend: -4 },
      arms: { floor: [16, 51], elbow: 'back' },
    },
    mat: true,
  },
  tallKneeling: { pose: kneeling, mat: true },
  lowKneeling: {
    pose: { ...kneeling, hips: { y: 'auto', z: -36.5 }, arms: { on: 'leftThigh' } },
    mat: true,
  },
  longSitting: {
    pose: {
      hips: { y: 10 },
      arms: { on: 'leftThigh' },
      legs: { at: [10, 6, 79.8], point: 15 },
    },
    mat: true,
  },
  crossLegged: {
    pose: {
      hips: { y: 10 },
      arms: { on: 'leftKnee', palm: 'down', offset: [-2, 3, 0] },
      leftLeg: { at: [-7, 5, 34], knee: [1, 0.4, 0.4], point: 35 },
      rightLeg: { at: [7, 5.5, 23], knee: [-1, 0.4, 0.6], point: 35, sway: -12 },
    },
    mat: true,
  },
  sideLying: {
    pose: {
      hips: { y: 17 },
      pelvis: { bend: -90, turn: -90 },
      waist: { lean: 3 },
      head: { lean: -4 },
      leftArm: { on: 'leftOuterThigh', offset: [0, 0, -4], elbow: 'left up' },
      rightArm: { at: [-39, 4, -71], palm: 'up', elbow: [-0.5, -0.2, 1], grip: 0.12 },
      leftLeg: { at: [-2, 13, 56], knee: [-1, -0.15, 0], point: 15 },
      rightLeg: { at: [-2, 5, 56], knee: [-1, -0.03, 0], point: 15 },
    },
    mat: true,
  },
  frontLying: {
    pose: {
      hips: { y: 10 },
      pelvis: { bend: 90 },
      chest: { bend: -5 },
      arms: { floor: [26, 66], elbow: [1, 0.05, -0.5] },
      legs: { at: [9, 5, -79.7], point: 65 },
    },
    mat: true,
  },
  backLying: { pose: { ...onBack, legs: { floor: [10, 42] } }, mat: true },
  backLyingLong: {
    pose: { ...onBack, legs: { at: [10, 6.5, 79.8], point: 25 } },
    mat: true,
  },
};
