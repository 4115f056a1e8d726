/** Shortens a movement: the pose that lies a share of the way from one pose to another. */
import { isPlaced, type WholePose } from './changes';
import type { Key } from './keys';
import { writtenAngles } from './limbKeys';
import type { ArmPose, Direction, LegPose, RoomPoint } from '../../types/figure';
import type { Angles } from '../body/limbs';
import { ANKLE_HEIGHT, byLimb, type LimbName, LIMBS } from '../body/skeleton';
import { between, fromDirection, RADIANS } from '../body/vector';

type Limb = ArmPose & LegPose;

/** Left out, these are not 0, so they are shortened only when both poses give them. */
const WITH_DEFAULTS = ['grip', 'turnOut'];
const DIRECTIONS = ['elbow', 'knee', 'palm', 'fingers', 'toes', 'sole'] as const;

const mixed = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/** Numbers and places go part of the way. Any other field is as in `to`. */
function mixedFields<Part extends object>(from: Part, to: Part, share: number): Part {
  const fields = Object.entries(to).map(([field, value]) => {
    const start =
      from[field as keyof Part] ?? (WITH_DEFAULTS.includes(field) ? value : 0);
    if (Array.isArray(value) && Array.isArray(start)) {
      return [field, value.map((one, axis) => mixed(start[axis], one, share))];
    }
    return [field, typeof value === 'number' ? mixed(start, value, share) : value];
  });
  return Object.fromEntries(fields);
}

function freeLimb(from: Angles, limb: Limb, share: number): Limb {
  const to = writtenAngles(limb);
  const forward = mixed(from.forward, to.forward, share);
  const out = mixed(from.out, to.out, share);
  return {
    raise: Math.hypot(forward, out),
    toward: Math.atan2(out, forward) / RADIANS,
    twist: mixed(from.twist, to.twist, share),
    bend: mixed(from.bend, to.bend, share),
  };
}

function shortenedLimb(
  name: LimbName,
  from: Limb,
  key: Key,
  to: Limb,
  share: number
): Limb {
  if (to.on && to.on !== from.on) {
    return to;
  }
  const height = LIMBS[name].isArm ? 0 : ANKLE_HEIGHT;
  const at: RoomPoint | undefined = from.floor
    ? [from.floor[0], height, from.floor[1]]
    : from.at;
  const limb = mixedFields({ offset: [0, 0, 0], ...from, at }, to, share);
  for (const field of DIRECTIONS.filter((one) => from[one] && to[one])) {
    const way = (pose: Limb) => fromDirection(pose[field] as Direction, LIMBS[name].side);
    const { x, y, z } = between(way(from), way(to), share);
    limb[field] = [x, y, z];
  }
  const angles = isPlaced(from) ? key.angles[name] : writtenAngles(from);
  return isPlaced(to) ? limb : { ...limb, ...freeLimb(angles, to, share) };
}

/** `key` is `from`, worked out. A hand that goes `on` something new still gets there. */
export function shortened(
  from: WholePose,
  key: Key,
  to: WholePose,
  share: number
): WholePose {
  const part = <Name extends Exclude<keyof WholePose, 'neckAt'>>(name: Name) =>
    mixedFields(from[name], to[name], share);
  return {
    hips: mixedFields({ ...from.hips, y: key.trunk.y }, to.hips, share),
    ...mixedFields({ neckAt: from.neckAt }, { neckAt: to.neckAt }, share),
    pelvis: part('pelvis'),
    waist: part('waist'),
    chest: part('chest'),
    head: part('head'),
    breath: part('breath'),
    leftShoulder: part('leftShoulder'),
    rightShoulder: part('rightShoulder'),
    ...byLimb((name) =>
      shortenedLimb(name, from[name] as Limb, key, to[name] as Limb, share)
    ),
  };
}
