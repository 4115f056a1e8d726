/** The figure's skeleton between two keys. A held limb stays put, and any other swings on an arc. */
import { headroom, heldLimb, type Hold, type Holds, placingOrder } from './holds';
import type { Key } from './keys';
import { type Angles, clearOfFloor, swing, withLooseEnd } from '../body/limbs';
import { turnBetween } from '../body/rotation';
import {
  type Bone,
  byLimb,
  type Limb,
  type LimbName,
  LIMBS,
  type PartSkeleton,
  type Skeleton,
  type Spine,
} from '../body/skeleton';
import { limbless, rootOf, shifted, spineOf, type Trunk } from '../body/trunk';
import { between, distance, subtract, vector } from '../body/vector';

/** A place between `from` and `to`. The keys on either side round the path off. */
export interface Span {
  before: Key;
  from: Key;
  to: Key;
  after: Key;
  share: number;
  curve: 'straight' | 'smooth' | 'circle';
}

/** With tangents of this length, a cubic through four quarter points is a circle. */
const CIRCLE_TANGENT = 0.828;

function tangent(before: number, at: number, after: number, span: Span): number {
  if (span.curve === 'circle') {
    return (at - before) * (after - at) > 0 ? (after - before) * CIRCLE_TANGENT : 0;
  }
  // The harmonic mean never carries a joint beyond its key.
  const product = (at - before) * (after - at);
  return product > 0 ? (2 * product) / (after - before) : 0;
}

function blendNumbers<Name extends string>(
  span: Span,
  pick: (key: Key) => Record<Name, number>
): Record<Name, number> {
  const { share } = span;
  const before = pick(span.before);
  const from = pick(span.from);
  const to = pick(span.to);
  const after = pick(span.after);
  const rest = 1 - share;
  const blended = { ...from };
  for (const name in from) {
    const start = from[name];
    const end = to[name];
    if (start !== end) {
      blended[name as Name] =
        span.curve === 'straight'
          ? start + (end - start) * share
          : start +
            (end - start) * share * share * (3 - 2 * share) +
            tangent(before[name], start, end, span) * share * rest * rest -
            tangent(start, end, after[name], span) * share * share * rest;
    }
  }
  return blended;
}

export function blendHold(
  from: Hold | undefined,
  to: Hold | undefined,
  share: number
): Hold | undefined {
  if (!from || !to || from.anchor !== to.anchor) {
    return undefined;
  }
  const at = between(from.at, to.at, share);
  if (from.isOnFloor && to.isOnFloor && !to.slides) {
    at.y += Math.min(6, distance(from.at, to.at) / 4) * Math.sin(Math.PI * share);
  }
  return {
    anchor: to.anchor,
    at,
    turn: turnBetween(from.turn, to.turn, share),
    pole: between(from.pole, to.pole, share),
    rock: from.rock + (to.rock - from.rock) * share,
    curl: from.curl + (to.curl - from.curl) * share,
    knee: from.knee && to.knee && between(from.knee, to.knee, share),
    isOnFloor: from.isOnFloor && to.isOnFloor,
    isLoose: from.isLoose && to.isLoose,
  };
}

function bearsAlike(from?: Hold, to?: Hold): boolean {
  return !from?.isOnFloor === !to?.isOnFloor && !from?.knee === !to?.knee;
}

function supportedSpine({ from, to, share }: Span, trunk: Trunk, holds: Holds): Spine {
  const spine = spineOf(trunk);
  if (from.neckAt && to.neckAt) {
    return shifted(
      spine,
      subtract(between(from.neckAt, to.neckAt, share), spine.neck.at)
    );
  }
  const staysTall =
    from.isTall &&
    to.isTall &&
    bearsAlike(from.holds.leftLeg, to.holds.leftLeg) &&
    bearsAlike(from.holds.rightLeg, to.holds.rightLeg);
  const kneels = holds.leftLeg?.knee ?? holds.rightLeg?.knee;
  const rise = headroom(spine, trunk, holds);
  return staysTall || kneels || rise < 0 ? shifted(spine, vector(0, rise, 0)) : spine;
}

function anglesIn(span: Span, name: LimbName): Angles {
  return blendNumbers(span, (key) => key.angles[name]);
}

function limbIn(
  span: Span,
  name: LimbName,
  root: Bone,
  body: PartSkeleton,
  hold?: Hold
): Limb {
  const kind = LIMBS[name];
  if (!hold) {
    return clearOfFloor(kind, swing(kind, root, anglesIn(span, name)));
  }
  const held = heldLimb(name, root, hold, body);
  const limb = hold.isLoose ? withLooseEnd(held, anglesIn(span, name)) : held;
  return hold.knee ? clearOfFloor(kind, limb) : limb;
}

export function skeletonIn(span: Span): Skeleton {
  const { from, to, share } = span;
  const trunk = blendNumbers(span, (key) => key.trunk);
  const holds = byLimb((name) => blendHold(from.holds[name], to.holds[name], share));
  const body = limbless(supportedSpine(span, trunk, holds), trunk, from.build);
  for (const name of placingOrder(holds.leftLeg?.anchor, holds.leftArm?.anchor)) {
    body[name] = limbIn(span, name, rootOf(name, body, trunk), body, holds[name]);
  }
  return body as Skeleton;
}
