/** The flesh on one bone of an arm or leg. */
import type { Limb } from '../body/skeleton';
import { clamp, dot, subtract, unit } from '../body/vector';
import { type BoneView, type Camera, seen } from './camera';
import type { Woman } from './cast';
import { beside, cap, heading } from './outlines';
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

export function segment(
  view: BoneView,
  profile: Profile,
  girth: number,
  ends: Ends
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
