/** The figure's bones. Every guide has these lengths, so any pose fits any of them. */
import type { Build } from './builds';
import { pitched, rotate, type Rotation } from './rotation';
import { type Sign, vector, type Vector } from './vector';

/** At rest every bone has the room's axes. The spine runs up y, and limbs hang down it. */
export interface Bone {
  at: Vector;
  turn: Rotation;
}

export interface Limb {
  upper: Bone;
  lower: Bone;
  /** The hand or foot. */
  end: Bone;
  /** Degrees by which the fingers close, or the toes bend back. */
  curl: number;
}

export type SpineBone = 'pelvis' | 'waist' | 'chest' | 'neck' | 'head';
export type Spine = Record<SpineBone, Bone>;

export const LIMB_NAMES = ['leftLeg', 'rightLeg', 'leftArm', 'rightArm'] as const;
export type LimbName = (typeof LIMB_NAMES)[number];

export function byLimb<Value>(
  valueOf: (name: LimbName) => Value
): Record<LimbName, Value> {
  return {
    leftLeg: valueOf('leftLeg'),
    rightLeg: valueOf('rightLeg'),
    leftArm: valueOf('leftArm'),
    rightArm: valueOf('rightArm'),
  };
}

export interface Skeleton extends Spine, Record<LimbName, Limb> {
  build: Build;
  belly: number;
  ribs: number;
  glow: number;
  /** From 0 to 1, as the fingers of the two hands weave together. */
  interlace: number;
}

/** A skeleton whose limbs are still being placed. */
export type PartSkeleton = Spine & Pick<Skeleton, 'build'> & Partial<Skeleton>;

export interface LimbKind {
  isArm: boolean;
  side: Sign;
  upper: number;
  lower: number;
  /** Of the elbow or knee. */
  jointRadius: number;
  /** Knees point forward and elbows back. */
  hinge: Sign;
}

export const KNEE_RADIUS = 5;

const ARM = { isArm: true, upper: 28, lower: 24, jointRadius: 3, hinge: -1 } as const;
const LEG = {
  isArm: false,
  upper: 41,
  lower: 39,
  jointRadius: KNEE_RADIUS,
  hinge: 1,
} as const;

export const LIMBS: Record<LimbName, LimbKind> = {
  leftLeg: { ...LEG, side: 1 },
  rightLeg: { ...LEG, side: -1 },
  leftArm: { ...ARM, side: 1 },
  rightArm: { ...ARM, side: -1 },
};

export const ANKLE_HEIGHT = 7;

/** The centres that a foot rocks on, from the ankle. */
export const HEEL = vector(0, -3.9, -2.4);
export const BALL = vector(0, -5, 12.5);

export function pointOn({ at, turn }: Bone, x: number, y: number, z: number): Vector {
  const offset = rotate(turn, x, y, z);
  return { x: at.x + offset.x, y: at.y + offset.y, z: at.z + offset.z };
}

/** A point on the bone's own line, where most lie, takes a third of the arithmetic. */
export function pointAlong({ at, turn }: Bone, up: number): Vector {
  const { x, y, z, w } = turn;
  const twice = 2 * up;
  return {
    x: at.x + twice * (x * y - z * w),
    y: at.y + up - twice * (x * x + z * z),
    z: at.z + twice * (y * z + x * w),
  };
}

export function toesOf({ end, curl }: Pick<Limb, 'end' | 'curl'>): Bone {
  return {
    at: pointOn(end, BALL.x, BALL.y, BALL.z),
    turn: pitched(end.turn, -curl),
  };
}

/** From the wrist to the middle of the palm's skin. */
export function palmOffset(hand: Rotation, side: Sign): Vector {
  return rotate(hand, -1.9 * side, -5.5, 0);
}
