/** Places an arm or leg: from its joint angles, or from where it must reach. */
import {
  about,
  compose,
  fromAxes,
  normalised,
  pitched,
  relative,
  rotate,
  type Rotation,
  turned,
} from './rotation';
import {
  type Bone,
  HEEL,
  type Limb,
  type LimbKind,
  pointAlong,
  pointOn,
  toesOf,
} from './skeleton';
import {
  add,
  clamp,
  cross,
  distance,
  RADIANS,
  scale,
  squareTo,
  subtract,
  unit,
  vector,
  type Vector,
} from './vector';

/** A limb as numbers that blend into arcs. x, y, z and w turn the hand or foot. */
export type Angles = Record<
  'forward' | 'out' | 'twist' | 'bend' | 'curl' | keyof Rotation,
  number
>;

function hinged(kind: LimbKind, upper: Bone, bend: number): Limb {
  const lower = {
    at: pointAlong(upper, -kind.upper),
    turn: pitched(upper.turn, bend * kind.hinge),
  };
  const end = { at: pointAlong(lower, -kind.lower), turn: lower.turn };
  return { upper, lower, end, curl: 0 };
}

export function withEnd(limb: Limb, turn: Rotation, curl: number): Limb {
  return { upper: limb.upper, lower: limb.lower, end: { at: limb.end.at, turn }, curl };
}

/** Turns the hand or foot from the bone above it. */
export function withLooseEnd(limb: Limb, { x, y, z, w, curl }: Angles): Limb {
  return withEnd(limb, compose(limb.lower.turn, normalised(x, y, z, w)), curl);
}

export function swing(kind: LimbKind, root: Bone, angles: Angles): Limb {
  const raised = turned(root.turn, -angles.forward, 0, angles.out * kind.side);
  const turn = turned(raised, 0, angles.twist * kind.side, 0);
  return withLooseEnd(hinged(kind, { at: root.at, turn }, angles.bend), angles);
}

/** The angle of a triangle between its sides `a` and `b`, in radians. */
function corner(a: number, b: number, opposite: number): number {
  const cosine = (a * a + b * b - opposite * opposite) / (2 * a * b);
  return Math.acos(cosine);
}

/** Swivels a pole upwards, if it must, so that its height is at least `least`. */
function raisedPole(pole: Vector, axis: Vector, least: number): Vector {
  if (pole.y >= least) {
    return pole;
  }
  const highest = squareTo(vector(0, 1, 0), axis);
  const share = clamp(least / highest.y, -1, 0.5);
  return add(
    scale(highest, share),
    squareTo(pole, highest),
    Math.sqrt(1 - share * share)
  );
}

/**
 * Two-bone inverse kinematics. The elbow or knee points as near to `pole` as the floor
 * allows.
 */
export function reach(kind: LimbKind, from: Vector, to: Vector, pole: Vector): Limb {
  const span = clamp(distance(from, to), 5, kind.upper + kind.lower - 0.01);
  const up = unit(subtract(from, to));
  const lift = corner(kind.upper, span, kind.lower);
  const jointLevel = from.y - up.y * kind.upper * Math.cos(lift);
  const lowest = (kind.jointRadius - jointLevel) / (kind.upper * Math.sin(lift));
  const front = scale(raisedPole(squareTo(pole, up), up, lowest), kind.hinge);
  const turn = pitched(fromAxes(cross(up, front), up), (-lift * kind.hinge) / RADIANS);
  return hinged(
    kind,
    { at: from, turn },
    180 - corner(kind.upper, kind.lower, span) / RADIANS
  );
}

/** Where the elbow or knee points. */
export function poleOf(kind: LimbKind, { upper, lower }: Limb): Vector {
  return unit(
    add(rotate(upper.turn, 0, 0, kind.hinge), rotate(lower.turn, 0, 0, kind.hinge))
  );
}

/** The angles that `swing` would need to give this limb. */
export function anglesOf(kind: LimbKind, root: Bone, limb: Limb): Angles {
  const upper = relative(root.turn, limb.upper.turn);
  const along = rotate(upper, 0, -1, 0);
  const direct = Math.acos(clamp(-along.y, -1, 1)) / RADIANS;
  // An arm just past upright got there by the front or the side, not from behind.
  const isPastUpright = direct > 135 && along.z + along.x * kind.side < 0;
  const raise =
    (isPastUpright ? direct - 360 : direct) / (Math.hypot(along.x, along.z) || 1);
  const roll = relative(about(-along.z * raise, 0, along.x * raise), upper);
  const twist = (2 * Math.atan2(roll.y, roll.w) * kind.side) / RADIANS;
  const hinge = relative(limb.upper.turn, limb.lower.turn);
  return {
    forward: along.z * raise,
    out: along.x * raise * kind.side,
    twist: twist < -150 ? twist + 360 : twist,
    bend: (2 * Math.atan2(hinge.x, hinge.w) * kind.hinge) / RADIANS,
    curl: limb.curl,
    ...relative(limb.lower.turn, limb.end.turn),
  };
}

/** Bends a swinging limb just enough for its hand or foot to clear the floor. */
export function clearOfFloor(kind: LimbKind, limb: Limb): Limb {
  const { upper, end, curl } = limb;
  const lowest = kind.isArm
    ? Math.min(end.at.y - 2, pointAlong(end, -16).y - 1)
    : Math.min(
        pointOn(end, HEEL.x, HEEL.y, HEEL.z).y - 3,
        pointOn(toesOf(limb), 0, -1, 5).y - 1
      );
  if (lowest >= 0) {
    return limb;
  }
  const lifted = add(end.at, vector(0, -lowest, 0));
  return withEnd(reach(kind, upper.at, lifted, poleOf(kind, limb)), end.turn, curl);
}
