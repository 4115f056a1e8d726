/** Reads a written arm, and chooses what it leaves out. */
import { gripOn, GRIPS, handTurn, withEasyWrist } from './hands';
import type { Hold } from './holds';
import { tiedTo, withOffset, writtenAngles } from './limbKeys';
import type { ArmPose, Landmark, Props } from '../../types/figure';
import type { Build } from '../body/builds';
import { CHAIR, chairBone, pointOnWall, towardWall } from '../body/furniture';
import { landmarkAt, landmarkFacing } from '../body/landmarks';
import { type Angles, poleOf, reach, swing } from '../body/limbs';
import { relative, rotate, unrotate } from '../body/rotation';
import {
  type Bone,
  type LimbKind,
  palmOffset,
  type PartSkeleton,
  pointOn,
} from '../body/skeleton';
import {
  add,
  clamp,
  dot,
  fromDirection,
  fromPlace,
  scale,
  type Sign,
  squareTo,
  subtract,
  unit,
  vector,
  type Vector,
} from '../body/vector';

const FIST_DEGREES = 90;
/** From the middle of interlaced fingers to the middle of each palm. */
const LACED_PALM = 6;
const DOWN = vector(0, -1, 0);

/** What a palm rests on, and how a hand lies there unless told otherwise. */
interface Surface {
  point: Vector;
  /** On a landmark, this depends on how the hand lies. */
  grip?: number;
  palm?: Vector;
  fingers?: Vector;
  anchor?: Landmark;
}

function chairSurface(
  part: 'chairBack' | 'seat',
  shoulder: Vector,
  props: Props
): Surface {
  const chair = chairBone(props);
  const { x, z } = unrotate(chair.turn, subtract(shoulder, chair.at));
  const point =
    part === 'chairBack'
      ? pointOn(chair, clamp(x, -14, 14), CHAIR.top, CHAIR.backZ)
      : pointOn(chair, Math.sign(x) * CHAIR.half, CHAIR.seat + 1, clamp(z, -16, 16));
  return { point, palm: DOWN, grip: props.support ? 0.05 : 0.55 };
}

function surfaceFor(arm: ArmPose, root: Bone, body: PartSkeleton, props: Props): Surface {
  const { on, wall, floor, at = [0, 0, 0] } = arm;
  if (on === 'chairBack' || on === 'seat') {
    return chairSurface(on, root.at, props);
  }
  if (on) {
    const palm = scale(landmarkFacing(body, on), -1);
    return { point: landmarkAt(body, on), palm, anchor: on };
  }
  if (wall) {
    if (!props.wall) {
      throw new Error('This scene has no wall');
    }
    const point = pointOnWall(props.wall, ...wall);
    return { point, palm: towardWall(props.wall), fingers: vector(0, 1, 0), grip: 0 };
  }
  return floor
    ? {
        point: vector(floor[0], 0, floor[1]),
        palm: DOWN,
        fingers: vector(0, 0, 1),
        grip: 0,
      }
    : { point: fromPlace(at), grip: GRIPS.relaxed };
}

/** Where the palm goes, with what the pose says laid over what the surface suggests. */
function aimOf(arm: ArmPose, surface: Surface, root: Bone, side: Sign): Surface {
  const point = withOffset(surface.point, arm);
  const palm = arm.palm ? fromDirection(arm.palm, side) : surface.palm;
  const fingers = arm.fingers ? fromDirection(arm.fingers, side) : surface.fingers;
  if (!arm.interlace) {
    return { point, palm, fingers, grip: arm.grip ?? surface.grip };
  }
  const outwards = rotate(root.turn, side, 0, 0);
  if (!palm || arm.palm === 'in') {
    return { point, palm: scale(outwards, -1), fingers, grip: GRIPS.clasped };
  }
  const aside = squareTo(outwards, palm);
  const onwards = squareTo(squareTo(subtract(point, root.at), aside), palm);
  const slant = dot(onwards, unit(subtract(point, root.at))) * 0.35;
  return {
    point: add(point, aside, LACED_PALM),
    palm,
    fingers: unit(subtract(scale(onwards, slant), aside)),
    grip: GRIPS.interlaced,
  };
}

export function armHold(
  arm: ArmPose,
  kind: LimbKind,
  root: Bone,
  body: PartSkeleton,
  props: Props
): Hold {
  const { side } = kind;
  const surface = surfaceFor(arm, root, body, props);
  const { anchor } = surface;
  const { point, palm, fingers, grip } = aimOf(arm, surface, root, side);
  // A hand that is offset far from its landmark is in the air, and only moves with it.
  const restsOn =
    !arm.interlace && Math.hypot(...(arm.offset ?? [0])) < 9 ? anchor : undefined;
  const pole = arm.elbow
    ? fromDirection(arm.elbow, side)
    : rotate(root.turn, 0.45 * side, -0.65, -0.6);

  // The hand follows the forearm, which depends on where the hand puts the wrist.
  let limb = reach(kind, root.at, point, pole);
  let turn = limb.lower.turn;
  const passes = palm && fingers && !restsOn ? 1 : 4;
  for (let pass = 0; pass < passes; pass++) {
    const forearm = rotate(limb.lower.turn, 0, -1, 0);
    const eased = add(forearm, rotate(turn, 0, -1, 0));
    turn = palm
      ? handTurn(squareTo(fingers ?? eased, palm), palm, side)
      : handTurn(fingers ?? forearm, rotate(limb.lower.turn, -side, 0, 0), side);
    turn = restsOn ? withEasyWrist(turn, forearm, side) : turn;
    limb = reach(kind, root.at, subtract(point, palmOffset(turn, side)), pole);
  }
  return {
    ...tiedTo(anchor, subtract(point, palmOffset(turn, side)), body),
    turn,
    pole: poleOf(kind, limb),
    rock: 0,
    curl:
      (grip ?? (restsOn ? gripOn(restsOn, body, turn) : GRIPS.relaxed)) * FIST_DEGREES,
    isOnFloor: 'floor' in arm,
    slides: arm.slide,
  };
}

export function armAngles(
  arm: ArmPose,
  kind: LimbKind,
  root: Bone,
  build: Build
): Angles {
  const { side } = kind;
  const angles = writtenAngles(arm);
  // A hanging arm stands further out over wider hips.
  angles.out += build.hips * 1.2 * clamp(2 - (arm.raise ?? 0) / 20, 0, 1);
  const forearm = swing(kind, root, angles).lower.turn;
  const fingers = arm.fingers
    ? fromDirection(arm.fingers, side)
    : rotate(forearm, 0, -1, 0);
  const palm = arm.palm
    ? fromDirection(arm.palm, side)
    : rotate(forearm, -side, 0, -0.45);
  return {
    ...angles,
    ...relative(forearm, handTurn(fingers, palm, side)),
    curl: (arm.grip ?? GRIPS.relaxed) * FIST_DEGREES,
  };
}
