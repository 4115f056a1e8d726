/** Her bones. The whole cast shares these lengths, so any pose fits any of them. */
import { about, compose, rotate, type Rotation } from './rotation';
import { add, type Sign, vector, type Vector } from './vector';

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

export interface Skeleton extends Spine, Record<LimbName, Limb> {
  belly: number;
  ribs: number;
  glow: number;
}

/** A skeleton whose limbs are still being placed. */
export type PartSkeleton = Spine & Partial<Record<LimbName, Limb>>;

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

export function pointOn(bone: Bone, x: number, y: number, z: number): Vector {
  return add(bone.at, rotate(bone.turn, x, y, z));
}

export function toesOf({ end, curl }: Limb): Bone {
  return {
    at: pointOn(end, BALL.x, BALL.y, BALL.z),
    turn: compose(end.turn, about(-curl, 0, 0)),
  };
}

/** From the wrist to the middle of the palm's skin. */
export function palmOffset(hand: Rotation, side: Sign): Vector {
  return rotate(hand, -1.9 * side, -5.5, 0);
}
