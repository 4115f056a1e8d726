/** How the camera sees each bone, and so which parts of the figure need drawing again. */
import { lruMemoize } from '@reduxjs/toolkit';

import type { Camera } from './camera';
import type { Disc } from './outlines';
import { compose } from '../body/rotation';
import {
  type Bone,
  byLimb,
  type LimbName,
  type Skeleton,
  type SpineBone,
} from '../body/skeleton';
import type { Vector } from '../body/vector';

export interface BoneView {
  bone: Bone;
  origin: Vector;
  /** The picture's three axes, in the bone's own. */
  right: Vector;
  down: Vector;
  near: Vector;
  /** Where a point on the bone, or a ball round it, falls in the picture. */
  at(x: number, y: number, z: number, radius?: number): Disc;
}

export type LimbViews = Record<'upper' | 'lower' | 'end', BoneView>;
export type Views = Record<SpineBone, BoneView> & Record<LimbName, LimbViews>;

export function viewOf(camera: Camera, bone: Bone): BoneView {
  const origin = camera.project(bone.at);
  const { x: originX, y: originY } = origin;
  const { x, y, z, w } = compose(camera.turn, bone.turn);
  const rightX = 1 - 2 * (y * y + z * z);
  const rightY = 2 * (x * y - z * w);
  const rightZ = 2 * (x * z + y * w);
  const downX = 2 * (x * y + z * w);
  const downY = 1 - 2 * (x * x + z * z);
  const downZ = 2 * (y * z - x * w);
  return {
    bone,
    origin,
    right: { x: rightX, y: rightY, z: rightZ },
    down: { x: downX, y: downY, z: downZ },
    near: { x: 2 * (x * z - y * w), y: 2 * (y * z + x * w), z: 1 - 2 * (x * x + y * y) },
    at(left, up, forward, radius = 0) {
      return {
        x: originX + rightX * left + rightY * up + rightZ * forward,
        y: originY + downX * left + downY * up + downZ * forward,
        radius,
      };
    },
  };
}

/** The cosine of the angle between two bones. */
export function alignment(one: BoneView, other: BoneView): number {
  return (
    one.right.y * other.right.y + one.down.y * other.down.y + one.near.y * other.near.y
  );
}

/** A bone that keeps still differs from frame to frame by rounding alone. */
const ROUNDING = 1e-9;

function isAlike(a: Vector, b: Vector): boolean {
  return (
    Math.abs(a.x - b.x) < ROUNDING &&
    Math.abs(a.y - b.y) < ROUNDING &&
    Math.abs(a.z - b.z) < ROUNDING
  );
}

function renewed(camera: Camera, bone: Bone, before?: BoneView): BoneView {
  const isStill =
    before &&
    isAlike(bone.turn, before.bone.turn) &&
    isAlike(bone.at, before.bone.at) &&
    Math.abs(bone.turn.w - before.bone.turn.w) < ROUNDING;
  return isStill ? before : viewOf(camera, bone);
}

/** A bone that has not moved keeps the very same view that it had `before`. */
export function viewsOf(camera: Camera, body: Skeleton, before?: Views): Views {
  const { leftLeg, rightLeg, leftArm, rightArm } = byLimb((name) => {
    const { upper, lower, end } = body[name];
    const limb = before?.[name];
    return {
      upper: renewed(camera, upper, limb?.upper),
      lower: renewed(camera, lower, limb?.lower),
      end: renewed(camera, end, limb?.end),
    };
  });
  return {
    pelvis: renewed(camera, body.pelvis, before?.pelvis),
    waist: renewed(camera, body.waist, before?.waist),
    chest: renewed(camera, body.chest, before?.chest),
    neck: renewed(camera, body.neck, before?.neck),
    head: renewed(camera, body.head, before?.head),
    leftLeg,
    rightLeg,
    leftArm,
    rightArm,
  };
}

/** Keeps a part's last drawing, for the left and the right, while its views are the same. */
export function keptWhileStill<Inputs extends unknown[], Drawn>(
  draw: (...inputs: Inputs) => Drawn
): (...inputs: Inputs) => Drawn {
  return lruMemoize(draw, { maxSize: 2 });
}
