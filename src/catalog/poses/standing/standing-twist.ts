/** She turns from side to side over planted feet, and her loose arms wrap round her. */
import type { ArmPose, Scene } from '../../../types/figure';

const LOOSE: ArmPose = { raise: 30, toward: 72, bend: 30 };
const IN_FRONT: ArmPose = { raise: 52, toward: 10, bend: 92, twist: -68, palm: 'back' };
const BEHIND: ArmPose = { raise: 44, toward: 105, bend: 62, twist: -105 };

export const standingTwist: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 0, tilt: 8 },
  start: { arms: LOOSE, legs: { floor: [19, 0], turnOut: 12 }, hips: { y: 84.5 } },
  steps: [
    {
      pelvis: { turn: 8 },
      waist: { turn: 14 },
      chest: { turn: 22 },
      head: { turn: 22 },
      leftArm: BEHIND,
      rightArm: IN_FRONT,
    },
    [
      {
        pelvis: { turn: 0 },
        waist: { turn: 0 },
        chest: { turn: 0 },
        head: { turn: 0 },
        arms: { ...LOOSE, raise: 42, twist: -20 },
      },
      {
        pelvis: { turn: -8 },
        waist: { turn: -14 },
        chest: { turn: -22 },
        head: { turn: -22 },
        leftArm: IN_FRONT,
        rightArm: BEHIND,
      },
    ],
    'start',
  ],
  keyStep: 2,
  glow: ['lowerBack'],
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
};
