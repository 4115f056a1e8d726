/** Checks that every joint is within what an ordinary, supple body can do. */
import { anglesOf } from '../../src/figure/body/limbs';
import { relative, rotate } from '../../src/figure/body/rotation';
import {
  type Bone,
  LIMB_NAMES,
  type LimbName,
  LIMBS,
  type Skeleton,
} from '../../src/figure/body/skeleton';
import {
  angleBetween,
  cross,
  dot,
  RADIANS,
  squareTo,
  vector,
} from '../../src/figure/body/vector';

/** One thing that is wrong in one frame. Of each topic, only the worst is reported. */
export interface Finding {
  topic: string;
  excess: number;
  message: string;
}

type Range = [least: number, most: number];

function within(
  topic: string,
  degrees: number,
  [least, most]: Range,
  advice: string
): Finding {
  return {
    topic,
    excess: Math.max(least - degrees, degrees - most),
    message: `${topic} is ${degrees.toFixed(0)}°, outside ${least} to ${most}: ${advice}`,
  };
}

const SPINE_RANGES = [
  { joint: 'waist', below: 'pelvis', bend: [-30, 45], lean: 25, turn: 25 },
  { joint: 'chest', below: 'waist', bend: [-30, 45], lean: 25, turn: 50 },
  { joint: 'head', below: 'chest', bend: [-55, 60], lean: 45, turn: 80 },
] as const;

const degreesOf = (opposite: number, adjacent: number): number =>
  Math.atan2(opposite, adjacent) / RADIANS;

function spineFindings(body: Skeleton): Finding[] {
  const advice = 'share it with the joints next to it';
  return SPINE_RANGES.flatMap(({ joint, below, bend, lean, turn }) => {
    const rotation = relative(body[below].turn, body[joint].turn);
    const up = rotate(rotation, 0, 1, 0);
    return [
      within(`${joint} bend`, degreesOf(up.z, Math.hypot(up.x, up.y)), [...bend], advice),
      within(
        `${joint} lean`,
        degreesOf(up.x, Math.hypot(up.z, up.y)),
        [-lean, lean],
        advice
      ),
      within(
        `${joint} turn`,
        2 * degreesOf(rotation.y, rotation.w),
        [-turn, turn],
        advice
      ),
    ];
  });
}

function limbFindings(body: Skeleton, name: LimbName): Finding[] {
  const kind = LIMBS[name];
  const limb = body[name];
  const root: Bone = kind.isArm ? body.chest : body.pelvis;
  const { forward, out, twist, bend, ...end } = anglesOf(kind, root, limb);
  const upper = relative(root.turn, limb.upper.turn);
  const along = rotate(upper, 0, -1, 0);
  const behind = degreesOf(-along.z, Math.hypot(along.x, along.y));
  if (kind.isArm) {
    // An arm rolls further inwards when across the figure, and further outwards at its side.
    const twistRange: Range = [-125 + Math.min(0, out) / 2, 110 + Math.max(0, out) / 2];
    // Overhead, twist has no clear zero. There the forearm must not fold outwards.
    const isOverhead = along.y > 0.8;
    const folds = rotate(upper, 0, 0, 1);
    const overheadTwist = degreesOf(-folds.z, -folds.x * kind.side);
    return [
      within(
        `${name} elbow bend`,
        bend,
        [0, 156],
        'move the hand further from the shoulder'
      ),
      within(
        `${name} reach behind her`,
        behind,
        [-90, 65],
        'bring the hand or "elbow" forward'
      ),
      within(
        `${name} shoulder twist`,
        isOverhead ? overheadTwist : twist,
        isOverhead ? [-125, 150] : twistRange,
        'the elbow bends the wrong way, so set "elbow"'
      ),
      within(
        `${name} wrist bend`,
        angleBetween(rotate(end, 0, 1, 0), vector(0, 1, 0)),
        [0, 100],
        'change "fingers", "palm" or "elbow"'
      ),
    ];
  }
  const opening = degreesOf(along.x * kind.side, Math.hypot(along.y, along.z));
  // A bent hip's twist is measured as it is when sitting: from the line through both hips.
  const level = squareTo(vector(1, 0, 0), along);
  const hinge = rotate(upper, 1, 0, 0);
  const seatedTwist = degreesOf(
    dot(cross(hinge, level), along) * kind.side,
    dot(hinge, level)
  );
  const toes = rotate(end, 0, 0, 1);
  const across = rotate(end, 1, 0, 0);
  return [
    within(`${name} knee bend`, bend, [0, 160], 'move the foot further from the hip'),
    within(`${name} hip bend`, forward, [-40, 150], 'change the bend of the pelvis'),
    within(
      `${name} hip opening`,
      opening,
      [-50, 80],
      'bring the knee nearer to her front'
    ),
    within(
      `${name} hip twist`,
      forward > 45 ? seatedTwist : twist,
      [-60, 100],
      'the knee bends the wrong way, so set "knee"'
    ),
    within(
      `${name} ankle point`,
      degreesOf(-toes.y, toes.z),
      [-42, 75],
      'move the foot, or use "heelUp" or "toesUp"'
    ),
    within(
      `${name} ankle twist`,
      angleBetween(across, vector(1, 0, 0)),
      [0, 50],
      'point "knee" and toes the same way'
    ),
  ];
}

export function jointFindings(body: Skeleton): Finding[] {
  return [
    ...spineFindings(body),
    ...LIMB_NAMES.flatMap((name) => limbFindings(body, name)),
  ];
}
