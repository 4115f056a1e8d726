/** What written arms and legs have in common. */
import type { Hold } from './holds';
import type { ArmPose, Landmark, LegPose } from '../../types/figure';
import { boneUnder } from '../body/landmarks';
import type { Angles } from '../body/limbs';
import { about, unrotate } from '../body/rotation';
import type { PartSkeleton } from '../body/skeleton';
import { add, fromPlace, RADIANS, subtract, type Vector } from '../body/vector';

/** A free limb's angles, with a straight wrist or a square ankle. */
export function writtenAngles({
  raise = 0,
  toward = 0,
  twist = 0,
  bend = 0,
}: ArmPose | LegPose): Angles {
  return {
    forward: raise * Math.cos(toward * RADIANS),
    out: raise * Math.sin(toward * RADIANS),
    twist,
    bend,
    curl: 0,
    ...about(0, 0, 0),
  };
}

export function withOffset(point: Vector, { offset }: ArmPose | LegPose): Vector {
  return offset ? add(point, fromPlace(offset)) : point;
}

/** Ties a point of the room to a landmark, if there is one, so that it moves with it. */
export function tiedTo(
  anchor: Landmark | undefined,
  at: Vector,
  body: PartSkeleton
): Pick<Hold, 'anchor' | 'at'> {
  if (!anchor) {
    return { at };
  }
  const bone = boneUnder(body, anchor);
  return { anchor, at: unrotate(bone.turn, subtract(at, bone.at)) };
}
