/** Applies a written change to the pose before it. */
import type { ArmPose, LegPose, Pose } from '../../types/figure';

export type WholePose = Required<Omit<Pose, 'arms' | 'legs' | 'shoulders'>>;

export const EMPTY_POSE: WholePose = {
  hips: {},
  neckAt: null,
  pelvis: {},
  waist: {},
  chest: {},
  head: {},
  breath: {},
  leftShoulder: {},
  rightShoulder: {},
  leftArm: {},
  rightArm: {},
  leftLeg: {},
  rightLeg: {},
};

export function isPlaced(limb: ArmPose | LegPose): boolean {
  return ['at', 'on', 'floor', 'wall', 'kneel'].some((field) => field in limb);
}

function mirrored<Limb extends ArmPose | LegPose>(limb?: Limb): Limb {
  const fields = Object.entries(limb ?? {}).map(([field, value]) => {
    if (typeof value === 'string') {
      return [
        field,
        value.replace(/left|right/g, (side) => (side === 'left' ? 'right' : 'left')),
      ];
    }
    return [field, Array.isArray(value) ? [-value[0], ...value.slice(1)] : value];
  });
  return Object.fromEntries(fields);
}

/** A limb that is given a place, or is set free, keeps nothing of what it was doing. */
function changedLimb<Limb extends ArmPose | LegPose>(
  before: Limb,
  ...changes: (Limb | undefined)[]
): Limb {
  return changes.reduce<Limb>((limb, change) => {
    const startsAfresh =
      change && (isPlaced(change) || ('raise' in change && isPlaced(limb)));
    return startsAfresh ? change : { ...limb, ...change };
  }, before);
}

export function changed(pose: WholePose, change: Pose): WholePose {
  return {
    hips: { ...pose.hips, ...change.hips },
    neckAt: change.neckAt === undefined ? pose.neckAt : change.neckAt,
    pelvis: { ...pose.pelvis, ...change.pelvis },
    waist: { ...pose.waist, ...change.waist },
    chest: { ...pose.chest, ...change.chest },
    head: { ...pose.head, ...change.head },
    breath: { ...pose.breath, ...change.breath },
    leftShoulder: { ...pose.leftShoulder, ...change.shoulders, ...change.leftShoulder },
    rightShoulder: {
      ...pose.rightShoulder,
      ...change.shoulders,
      ...change.rightShoulder,
    },
    leftArm: changedLimb(pose.leftArm, change.arms, change.leftArm),
    rightArm: changedLimb(pose.rightArm, mirrored(change.arms), change.rightArm),
    leftLeg: changedLimb(pose.leftLeg, change.legs, change.leftLeg),
    rightLeg: changedLimb(pose.rightLeg, mirrored(change.legs), change.rightLeg),
  };
}
