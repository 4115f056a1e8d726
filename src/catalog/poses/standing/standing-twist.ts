/** The figure turns from side to side over planted feet, and its loose arms wrap round it. */
import type { ArmPose, Pose, Scene } from '../../../types/figure';

const LOOSE: ArmPose = { raise: 22, toward: 80, bend: 44 };
const IN_FRONT: ArmPose = { raise: 40, toward: 40, bend: 76, twist: -50 };
const BEHIND: ArmPose = { raise: 38, toward: 88, bend: 24, twist: -20 };

function shouldersTurned(turn: number): Pose {
  return { chest: { turn }, head: { turn } };
}

export const standingTwist: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 8, tilt: 8 },
  start: { arms: LOOSE, legs: { floor: [19, 0], turnOut: 12 }, hips: { y: 84.5 } },
  steps: [
    {
      pelvis: { turn: 8 },
      waist: { turn: 14 },
      chest: { turn: 22 },
      head: { turn: 14 },
      leftArm: BEHIND,
      rightArm: IN_FRONT,
    },
    [
      {
        pelvis: { turn: 0 },
        waist: { turn: 0 },
        chest: { turn: 0 },
        head: { turn: 0 },
        arms: { ...LOOSE, raise: 28, twist: -20 },
      },
      {
        pelvis: { turn: -8 },
        waist: { turn: -14 },
        chest: { turn: -22 },
        head: { turn: -14 },
        leftArm: IN_FRONT,
        rightArm: BEHIND,
      },
    ],
    'start',
  ],
  keyStep: 2,
  glow: ['leftWaist', 'rightWaist'],
  arrows: [
    { follow: 'belly', toward: [1, 0.35, 0], bow: 80, length: 30, shift: [-42, 33] },
    {
      follow: 'belly',
      toward: [-1, 0.35, 0],
      bow: -80,
      length: 30,
      steps: [3],
      shift: [42, 33],
    },
  ],
  gentler: {
    base: 'behindChair',
    support: 'worktop',
    chair: { at: [0, 57] },
    camera: { turn: 164, tilt: 10 },
    start: {
      arms: { at: [26, 88, 32], palm: 'down', grip: 0.05 },
      legs: { floor: [10, 0], turnOut: 0 },
      hips: { y: 86.3 },
    },
    steps: [shouldersTurned(20), shouldersTurned(-20), 'start'],
    glow: ['upperBack'],
    arrows: [
      { follow: 'upperBack', toward: [1, 0, 0], bow: 70, length: 24, shift: [-38, 18] },
      {
        follow: 'upperBack',
        toward: [-1, 0, 0],
        bow: -70,
        length: 24,
        steps: [3],
        shift: [32, 18],
      },
    ],
  },
};
