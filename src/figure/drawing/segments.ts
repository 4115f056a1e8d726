/** The flesh on one bone of an arm or leg. */
import type { Guide } from './guides';
import { beside, cap, heading, partWay } from './outlines';
import type { Point } from './path';
import type { BoneView, LimbViews } from './views';
import { clamp, distance } from '../body/vector';

/** How far down the bone, the radius there, and how far forward the muscle sits. */
export type Profile = [down: number, radius: number, forward: number][];

/** An open end joins its neighbour with no line. A hem is cut across. */
export type Ends = 'open-round' | 'round-round' | 'open-hem' | 'round-hem';

export const girthOf = ({ build }: Guide): number => 0.97 + build.limbs * 0.17;

/** The limb on her far side is shaded, the more so as she turns side on. */
export function shadeOf(limb: LimbViews, twin: LimbViews): number {
  const { origin } = limb.upper;
  const across = twin.upper.origin;
  return clamp(((across.z - origin.z) / distance(across, origin)) * 2.5 - 1.4, 0, 1);
}

/** The way that a limb's bone runs in the picture. */
export const courseOf = (view: BoneView): Point =>
  heading(view.origin, view.at(0, -1, 0));

/** Inside a bend, starts the line near the fold instead of deep within the bone above. */
function shortenCrease(
  left: Point[],
  right: Point[],
  above: Point,
  along: Point,
  radius: number
): void {
  const sine = above.x * along.y - above.y * along.x;
  const cosine = above.x * along.x + above.y * along.y;
  const inner = sine > 0 ? right : left;
  const start = inner[0];
  const next = inner[1];
  const goal = inner[2];
  const length = Math.hypot(goal.x - start.x, goal.y - start.y) + 0.01;
  const share = Math.min(0.6, (0.8 * radius * Math.abs(sine)) / (1.01 + cosine) / length);
  inner[0] = partWay(start, goal, share);
  if (share * length > Math.hypot(next.x - start.x, next.y - start.y)) {
    inner[1] = inner[0];
  }
}

/** `parent` is the joint above, for a forearm or a shin. */
export function segment(
  view: BoneView,
  profile: Profile,
  girth: number,
  ends: Ends,
  parent?: Point
): Point[] {
  const along = courseOf(view);
  const left: Point[] = [];
  const right: Point[] = [];
  let centre: Point = view.origin;
  let radius = 0;
  for (let index = 0; index < profile.length; index++) {
    const station = profile[index];
    centre = view.at(0, -station[0], station[2]);
    radius = station[1] * girth;
    const asideX = along.y * radius;
    const asideY = -along.x * radius;
    left.push({ x: centre.x + asideX, y: centre.y + asideY });
    right.push({ x: centre.x - asideX, y: centre.y - asideY });
  }
  const rootRadius = profile[0][1] * girth;
  const isRound = ends.startsWith('round');
  if (parent && !isRound) {
    shortenCrease(left, right, heading(parent, view.origin), along, rootRadius);
  }
  right.reverse();
  const bow = view.near.y * radius;
  const tip = ends.endsWith('hem')
    ? [
        left[left.length - 1],
        beside(centre, along, bow, radius * 0.7),
        beside(centre, along, bow, -radius * 0.7),
        right[0],
      ]
    : cap(centre, along, radius);
  const outline = left.concat(tip, right);
  return isRound
    ? outline.concat(cap(view.origin, along, -rootRadius), [left[0]])
    : outline;
}
