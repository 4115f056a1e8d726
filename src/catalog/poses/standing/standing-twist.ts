/** She turns from side to side over planted feet, and her loose arms wrap round her. */
import type { ArmPose, Scene } from '../../../types/figure';

const LOOSE: ArmPose = { raise: 22, toward: 85, bend: 14 };
const IN_FRONT: ArmPose = { raise: 32, toward: -12, bend: 68, twist: -78 };
const BEHIND: ArmPose = { raise: 36, toward: 135, bend: 72, twist: -85 };

export const standingTwist: Scene = {
  cast: 'topknot',
  base: 'standing',
  camera: { turn: 8, tilt: 10 },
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
        arms: { ...LOOSE, raise: 34, twist: -20 },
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
  glow: ['leftWaist', 'rightWaist'],
  arrows: [{ follow: 'rightHand' }, { follow: 'leftHand', steps: [3] }],
};
