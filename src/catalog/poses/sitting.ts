/** Parts of poses that the scenes on a chair and on the floor share. */
import type { ArmPose, Pose } from '../../types/figure';

const STRAIGHT = { bend: 0, lean: 0, turn: 0 };

export const UPRIGHT: Pose = {
  pelvis: STRAIGHT,
  waist: STRAIGHT,
  chest: STRAIGHT,
  head: STRAIGHT,
};

/** A little taller than at rest: the hips roll forwards and the chest lifts, under a level head. */
export const SITTING_TALL: Pose = {
  pelvis: { bend: 7 },
  waist: { bend: -5 },
  chest: { bend: -6 },
  head: { bend: 4 },
};

export const HIPS_ON_CUSHION: Pose['hips'] = { y: 17 };

export const HOLDING_SEAT: ArmPose = {
  on: 'seat',
  offset: [1, 1, 6],
  palm: 'in',
  elbow: 'back',
};

/** From the chair's front edge, the seat is behind the shoulders. */
export const HOLDING_SEAT_BEHIND: ArmPose = { ...HOLDING_SEAT, offset: [1, 1, -4] };
