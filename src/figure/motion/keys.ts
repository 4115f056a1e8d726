/** Works a written pose out once, into a key that is quick to blend with others. */
import { armAngles, armHold } from './armKeys';
import { isPlaced, type WholePose } from './changes';
import { headroom, heldLimb, type Holds, placingOrder } from './holds';
import { legAngles, legHold } from './legKeys';
import type { ArmPose, LegPose, Props } from '../../types/figure';
import type { Build } from '../body/builds';
import { type Angles, anglesOf, clearOfFloor, swing } from '../body/limbs';
import { type LimbName, LIMBS, type PartSkeleton, type Spine } from '../body/skeleton';
import { limbless, rootOf, shifted, spineOf, type Trunk } from '../body/trunk';
import { clamp, fromPlace, subtract, vector, type Vector } from '../body/vector';

export interface Key {
  build: Build;
  trunk: Trunk;
  angles: Record<LimbName, Angles>;
  holds: Holds;
  /** The figure's hips are as high as its legs allow. */
  isTall: boolean;
  neckAt?: Vector;
}

const STANDING_HIPS = 87;

function trunkOf(pose: WholePose, glow: number): Trunk {
  const { hips, pelvis, waist, chest, head, breath, leftShoulder, rightShoulder } = pose;
  return {
    pelvisBend: pelvis.bend ?? 0,
    pelvisLean: pelvis.lean ?? 0,
    pelvisTurn: pelvis.turn ?? 0,
    waistBend: waist.bend ?? 0,
    waistLean: waist.lean ?? 0,
    waistTurn: waist.turn ?? 0,
    chestBend: chest.bend ?? 0,
    chestLean: chest.lean ?? 0,
    chestTurn: chest.turn ?? 0,
    headBend: head.bend ?? 0,
    headLean: head.lean ?? 0,
    headTurn: head.turn ?? 0,
    x: hips.x ?? 0,
    y: typeof hips.y === 'number' ? hips.y : STANDING_HIPS,
    z: hips.z ?? 0,
    leftLift: leftShoulder.lift ?? 0,
    leftForward: leftShoulder.forward ?? 0,
    rightLift: rightShoulder.lift ?? 0,
    rightForward: rightShoulder.forward ?? 0,
    glide: head.glide ?? 0,
    belly: breath.belly ?? 0,
    ribs: breath.ribs ?? 0,
    interlace: pose.leftArm.interlace ? 1 : 0,
    glow,
  };
}

function settledSpine(pose: WholePose, trunk: Trunk, build: Build): Spine {
  const spine = spineOf(trunk);
  if (pose.neckAt) {
    return shifted(spine, subtract(fromPlace(pose.neckAt), spine.neck.at));
  }
  if (pose.hips.y !== 'auto') {
    return spine;
  }
  const holds: Holds = {};
  for (const name of ['leftLeg', 'rightLeg'] as const) {
    if (pose[name].floor || pose[name].kneel) {
      holds[name] = legHold(
        pose[name],
        LIMBS[name],
        rootOf(name, spine, trunk),
        limbless(spine, trunk, build)
      );
    }
  }
  const rise = headroom(spine, trunk, holds);
  if (rise === Infinity) {
    throw new Error('With no leg on "floor" or "kneel", hips.y must be a number');
  }
  return shifted(spine, vector(0, rise, 0));
}

/** Puts a written limb on `body`, and notes its hold and angles in the key. */
function placeLimb(
  name: LimbName,
  written: ArmPose | LegPose,
  body: PartSkeleton,
  { trunk, angles, holds }: Key,
  props: Props
): void {
  const kind = LIMBS[name];
  const root = rootOf(name, body, trunk);
  if (isPlaced(written)) {
    const hold = kind.isArm
      ? armHold(written as ArmPose, kind, root, body, props)
      : legHold(written as LegPose, kind, root, body);
    const limb = heldLimb(name, root, hold, body);
    holds[name] = hold;
    angles[name] = anglesOf(kind, root, limb);
    body[name] = limb;
  } else {
    angles[name] = kind.isArm
      ? armAngles(written as ArmPose, kind, root, body.build)
      : legAngles(written as LegPose, kind, root);
    body[name] = clearOfFloor(kind, swing(kind, root, angles[name]));
  }
}

/** A shoulder rises by itself as its arm goes overhead. */
function naturalLift({ forward, out }: Angles): number {
  return 3.5 * clamp((Math.hypot(forward, out) - 70) / 100, 0, 1);
}

export function keyFor(pose: WholePose, glow: number, props: Props, build: Build): Key {
  const trunk = trunkOf(pose, glow);
  const body = limbless(settledSpine(pose, trunk, build), trunk, build);
  const key: Key = {
    build,
    trunk: Object.assign(trunk, body.pelvis.at),
    angles: {} as Key['angles'],
    holds: {},
    isTall: pose.hips.y === 'auto',
    neckAt: pose.neckAt ? body.neck.at : undefined,
  };
  const names = placingOrder(pose.leftLeg.on, pose.leftArm.on);
  names.forEach((name) => placeLimb(name, pose[name], body, key, props));

  const left = naturalLift(key.angles.leftArm);
  const right = naturalLift(key.angles.rightArm);
  if (left || right) {
    trunk.leftLift += left;
    trunk.rightLift += right;
    const arms = names.filter((name) => LIMBS[name].isArm);
    arms.forEach((name) => placeLimb(name, pose[name], body, key, props));
  }
  return key;
}
