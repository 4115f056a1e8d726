/** Arms and legs that several lying scenes share. */
import type { ArmPose, LegPose, Pose } from '../../../types/figure';

type Side = 'left' | 'right';

const OUT = { left: 1, right: -1 };

/** As in the `backLying` base. */
export const plantedFoot = (side: Side): LegPose => ({ floor: [10 * OUT[side], 42] });

/** As in the bases on the back. */
export const restingArm = (side: Side): ArmPose => ({
  floor: [25 * OUT[side], 12],
  elbow: 'out down',
});

/** Between the floor and a raised leg, clear of the hip. */
export const LIFTING_ARM: ArmPose = { raise: 18, toward: 62, bend: 36, twist: 8 };

/** For `arms`, on the back: the hand lies on the hip bone. */
export const HAND_ON_HIP: ArmPose = {
  on: 'leftHip',
  offset: [-3, 6, 1],
  palm: [-0.4, -1, 0],
  elbow: [1, 0, 0],
  grip: 0.08,
};

export const KNEE_OVER_HIP: LegPose = { raise: 96, toward: 0, bend: 112, point: 25 };

export function handBehindThigh(hand: Side, thigh: Side = hand): ArmPose {
  return {
    on: `${thigh}Hamstring`,
    offset: [6.5 * OUT[hand], 2, -5],
    palm: [-OUT[hand], 0, -0.5],
    elbow: 'out down',
    grip: 0.3,
  };
}

export function handOnShin(hand: Side, shin: Side = hand): ArmPose {
  return {
    on: `${shin}Shin`,
    offset: [4.5 * OUT[hand], -4.5, -1],
    palm: [-OUT[hand], -0.6, 0],
    elbow: [OUT[hand], -0.4, 0.7],
    grip: 0.4,
  };
}

/** On the right side, with the top knee high enough for a pillow beneath it. */
export const KNEES_ROUND_PILLOW: Pose = {
  leftLeg: { at: [-2, 17, 66], knee: [-1, 0.1, 0], point: 20 },
  rightLeg: { at: [-4, 5, 66], knee: [-1, -0.03, 0], point: 20 },
};

/** On the right side, the top hand lies on the floor in front of the chest. */
export const TOP_HAND_ON_FLOOR: ArmPose = {
  floor: [-37, -31],
  fingers: [-1, 0, -0.55],
  elbow: [-0.1, -0.15, 1],
};
