/** A hold keeps a hand or foot in its place while the rest of the figure moves. */
import type { Landmark } from '../../types/figure';
import { boneUnder, SITES } from '../body/landmarks';
import { reach, withEnd } from '../body/limbs';
import { pitched, rotate, type Rotation } from '../body/rotation';
import {
  BALL,
  type Bone,
  HEEL,
  type Limb,
  type LimbName,
  LIMBS,
  type PartSkeleton,
  pointOn,
  type Spine,
} from '../body/skeleton';
import { rootOf, type Trunk } from '../body/trunk';
import { subtract, type Vector } from '../body/vector';

export interface Hold {
  /** What it moves with. Without one it is fixed in the room. */
  anchor?: Landmark;
  /** The wrist or ankle, in the room or from the anchor's bone. */
  at: Vector;
  turn: Rotation;
  pole: Vector;
  /** Degrees that a foot rocks on to its ball or, below 0, its heel. */
  rock: number;
  curl: number;
  /** Where a kneeling knee rests. */
  knee?: Vector;
  isOnFloor?: boolean;
  slides?: boolean;
  /** The foot follows the shin, whatever `turn` says. */
  isLoose?: boolean;
}

export type Holds = Partial<Record<LimbName, Hold>>;

function rocked({ at, turn, rock }: Hold): Bone {
  if (!rock) {
    return { at, turn };
  }
  const { x, y, z } = rock > 0 ? BALL : HEEL;
  const tipped = pitched(turn, rock);
  return {
    at: subtract(pointOn({ at, turn }, x, y, z), rotate(tipped, x, y, z)),
    turn: tipped,
  };
}

/** Where the hand or foot should be, in the room. */
export function targetOf(hold: Hold, body: PartSkeleton): Bone {
  const { anchor, at, turn } = hold;
  return anchor
    ? { at: pointOn(boneUnder(body, anchor), at.x, at.y, at.z), turn }
    : rocked(hold);
}

export function heldLimb(
  name: LimbName,
  root: Bone,
  hold: Hold,
  body: PartSkeleton
): Limb {
  const target = targetOf(hold, body);
  const pole = hold.knee ? subtract(hold.knee, root.at) : hold.pole;
  return withEnd(
    reach(LIMBS[name], root.at, target.at, pole),
    target.turn,
    hold.curl + Math.max(0, hold.rock)
  );
}

function slackOf(name: LimbName, spine: Spine, trunk: Trunk, hold?: Hold): number {
  if (!hold?.isOnFloor) {
    return Infinity;
  }
  const { upper, lower } = LIMBS[name];
  const length = hold.knee ? upper : upper + lower - 0.02;
  const { x, y, z } = subtract(
    hold.knee ?? rocked(hold).at,
    rootOf(name, spine, trunk).at
  );
  return y + Math.sqrt(Math.max(0, length * length - x * x - z * z));
}

/** How far the figure's hips can rise before a foot or knee leaves the floor. */
export function headroom(spine: Spine, trunk: Trunk, holds: Holds): number {
  return Math.min(
    slackOf('leftLeg', spine, trunk, holds.leftLeg),
    slackOf('rightLeg', spine, trunk, holds.rightLeg)
  );
}

/** Legs come before arms, and a limb that rests on its twin comes after it. */
export function placingOrder(leftLegOn?: string, leftArmOn?: string): LimbName[] {
  const legs: LimbName[] = ['leftLeg', 'rightLeg'];
  const arms: LimbName[] = ['leftArm', 'rightArm'];
  if (leftLegOn && SITES[leftLegOn as Landmark]?.limb === 'rightLeg') {
    legs.reverse();
  }
  if (leftArmOn && SITES[leftArmOn as Landmark]?.limb === 'rightArm') {
    arms.reverse();
  }
  return legs.concat(arms);
}
