/**
 * A forearm or shin is cut square at the top, where the part above rounds it off. This finds
 * where some other part hides that, so that it needs a round end of its own.
 */
import { gap, partWay } from './outlines';
import type { Point } from './path';
import type { Views } from './views';
import { LIMB_PARTS, type PartName } from '../body/bulk';
import { LIMB_NAMES, LIMBS } from '../body/skeleton';
import { clamp } from '../body/vector';

function gapFromLine(point: Point, from: Point, to: Point): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const share =
    ((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y + 1e-6);
  return gap(point, partWay(from, to, clamp(share, 0, 1)));
}

/** How far from its bone a part can hide some of a joint, on the fullest build. */
const REACH = { trunk: 21, head: 11, leg: 9, arm: 4 };

function hides(part: PartName, joint: Point, views: Views): boolean {
  const limb = LIMB_NAMES.find((name) => part.startsWith(name));
  if (limb) {
    const { upper, lower, end } = views[limb];
    const far = part === LIMB_PARTS[limb].upper ? upper : end;
    return (
      gapFromLine(joint, lower.origin, far.origin) <
      (LIMBS[limb].isArm ? REACH.arm : REACH.leg)
    );
  }
  return part === 'head'
    ? gap(joint, views.head.at(0, 8, 0)) < REACH.head
    : gapFromLine(joint, views.pelvis.origin, views.neck.origin) < REACH.trunk;
}

/** `between` are the parts drawn after a limb's upper half and before its lower. */
export function isJointHidden(joint: Point, between: PartName[], views: Views): boolean {
  return between.some((part) => hides(part, joint, views));
}
