/** Outlines of simple solids. All run clockwise, so that they merge within one path. */
import type { Point } from './path';

export interface Disc extends Point {
  radius: number;
}

export const disc = ({ x, y }: Point, radius: number): Disc => ({ x, y, radius });

/** A spline through the corners of an octagon touches its sides. */
const OCTAGON = Math.tan(Math.PI / 8);

export function heading(from: Point, to: Point): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return length
    ? { x: (to.x - from.x) / length, y: (to.y - from.y) / length }
    : { x: 0, y: 1 };
}

export function partWay(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** A point `ahead` along a heading, and `aside` to its left. */
export function beside(from: Point, along: Point, ahead: number, aside: number): Point {
  return {
    x: from.x + along.x * ahead + along.y * aside,
    y: from.y + along.y * ahead - along.x * aside,
  };
}

/** How far a point lies to the left of a line. */
export function asideOf(from: Point, along: Point, { x, y }: Point): number {
  return (x - from.x) * along.y - (y - from.y) * along.x;
}

/** Half a circle round the end of something that runs `along`. */
export function cap(centre: Point, along: Point, left: number, right = left): Point[] {
  const radius = (left + right) / 2;
  return [
    beside(centre, along, radius * OCTAGON, left),
    beside(centre, along, radius, left * OCTAGON),
    beside(centre, along, radius, -right * OCTAGON),
    beside(centre, along, radius * OCTAGON, -right),
  ];
}

export function capsule(
  from: Point,
  fromRadius: number,
  to: Point,
  toRadius: number
): Point[] {
  const along = heading(from, to);
  return cap(to, along, toRadius).concat(
    cap(from, { x: -along.x, y: -along.y }, fromRadius)
  );
}

export const circle = (centre: Point, radius: number, sides = 8): Point[] =>
  hull([disc(centre, radius)], { x: 1, y: 0 }, sides);

/** A finger, a toe or a lock of hair: open at the first disc and round at the last. */
export function strand(discs: Disc[]): Point[] {
  const last = discs.length - 1;
  const points: Point[] = new Array(2 * discs.length);
  for (let index = 0; index <= last; index++) {
    const centre = discs[index];
    const along = heading(
      discs[index ? index - 1 : 0],
      discs[index < last ? index + 1 : last]
    );
    const ahead = index === last ? centre.radius : 0;
    points[index] = beside(centre, along, ahead, centre.radius);
    points[2 * last + 1 - index] = beside(centre, along, ahead, -centre.radius);
  }
  return points;
}

/** A smooth skin round some discs. Its sides turn with `along`, so it never wobbles. */
export function hull(discs: Disc[], along: Point, sides: number): Point[] {
  const step = (2 * Math.PI) / sides;
  const cos = Math.cos(step);
  const sin = Math.sin(step);
  const points: Point[] = [];
  let { x, y } = along;
  let reachBefore = 0;
  for (let side = 0; side <= sides; side++) {
    let reach = -Infinity;
    for (let index = 0; index < discs.length; index++) {
      const one = discs[index];
      const extent = one.x * x + one.y * y + one.radius;
      reach = extent > reach ? extent : reach;
    }
    if (side) {
      const aside = (reachBefore - reach * cos) / sin;
      points.push({ x: x * reach + y * aside, y: y * reach - x * aside });
    }
    reachBefore = reach;
    const turnedX = x * cos - y * sin;
    y = x * sin + y * cos;
    x = turnedX;
  }
  return points;
}
