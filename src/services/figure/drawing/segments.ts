/** The flesh on one bone of an arm or leg. */
import type { Limb } from '../body/skeleton';
import { clamp, dot, subtract, unit } from '../body/vector';
import { type BoneView, type Camera, seen } from './camera';
import type { Woman } from './cast';
import { beside, cap, heading, partWay } from './outlines';
import type { Point } from './path';

/** How far down the bone, the radius there, and how far forward the muscle sits. */
export type Profile = [down: number, radius: number, forward: number][];

/** An open end joins its neighbour with no line. A hem is cut across. */
export type Ends = 'open-round' | 'round-round' | 'open-hem' | 'round-hem';

export const girthOf = ({ build }: Woman): number => 0.97 + build * 0.17;

/** The limb on her far side is shaded, the more so as she turns side on. */
export function shadeOf(camera: Camera, limb: Limb, twin: Limb): number {
  return clamp(
    dot(unit(subtract(twin.upper.at, limb.upper.at)), camera.near) * 2.5 - 1.4,
    0,
    1
  );
}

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
  const [start, next, goal] = inner;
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
  const along = heading(view.origin, seen(view, 0, -1, 0));
  const left: Point[] = [];
  const right: Point[] = [];
  let centre: Point = view.origin;
  let radius = 0;
  for (let index = 0; index < profile.length; index++) {
    const station = profile[index];
    centre = seen(view, 0, -station[0], station[2]);
    radius = station[1] * girth;
    left.push(beside(centre, along, 0, radius));
    right.unshift(beside(centre, along, 0, -radius));
  }
  if (parent && !ends.startsWith('round')) {
    shortenCrease(
      left,
      right,
      heading(parent, view.origin),
      along,
      profile[0][1] * girth
    );
  }
  const root = ends.startsWith('round')
    ? cap(view.origin, { x: -along.x, y: -along.y }, profile[0][1] * girth)
    : [];
  const bow = view.near.y * radius;
  const tip = ends.endsWith('hem')
    ? [
        left[left.length - 1],
        beside(centre, along, bow, radius * 0.7),
        beside(centre, along, bow, -radius * 0.7),
        right[0],
      ]
    : cap(centre, along, radius);
  return left.concat(tip, right, root, root.length ? [left[0]] : []);
}
