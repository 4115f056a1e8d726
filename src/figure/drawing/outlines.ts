/** Outlines of simple solids. All run clockwise, so that they merge within one path. */
import type { Point } from './path';

export interface Disc extends Point {
  radius: number;
}

export const disc = ({ x, y }: Point, radius: number): Disc => ({ x, y, radius });

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boxAround(discs: Disc[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < discs.length; index++) {
    const { x, y, radius } = discs[index];
    left = x - radius < left ? x - radius : left;
    top = y - radius < top ? y - radius : top;
    right = x + radius > right ? x + radius : right;
    bottom = y + radius > bottom ? y + radius : bottom;
  }
  return { left, top, right, bottom };
}

/** A spline through the corners of an octagon touches its sides. */
const OCTAGON = Math.tan(Math.PI / 8);

export function heading(from: Point, to: Point): Point {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const length = Math.sqrt(x * x + y * y);
  return length ? { x: x / length, y: y / length } : { x: 0, y: 1 };
}

export function partWay(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** A point `ahead` along a heading, and `aside` to its left. */
export function beside(
  from: Point,
  { x, y }: Point,
  ahead: number,
  aside: number
): Point {
  return { x: from.x + x * ahead + y * aside, y: from.y + y * ahead - x * aside };
}

/** How far a point lies to the left of a line. */
export function asideOf(from: Point, along: Point, { x, y }: Point): number {
  return (x - from.x) * along.y - (y - from.y) * along.x;
}

/** Half a circle round the end of something that runs `along`. A radius below 0 caps its start. */
export function cap({ x, y }: Point, along: Point, radius: number): Point[] {
  const farX = along.x * radius;
  const farY = along.y * radius;
  const nearX = farX * OCTAGON;
  const nearY = farY * OCTAGON;
  return [
    { x: x + nearX + farY, y: y + nearY - farX },
    { x: x + farX + nearY, y: y + farY - nearX },
    { x: x + farX - nearY, y: y + farY + nearX },
    { x: x + nearX - farY, y: y + nearY + farX },
  ];
}

export function capsule(from: Disc, to: Disc): Point[] {
  const along = heading(from, to);
  return cap(to, along, to.radius).concat(cap(from, along, -from.radius));
}

/** A finger, a toe or a lock of hair: open at the first disc and round at the last. */
export function strand(discs: Disc[]): Point[] {
  const last = discs.length - 1;
  const points: Point[] = new Array(2 * discs.length);
  for (let index = 0; index <= last; index++) {
    const centre = discs[index];
    const along = heading(
      discs[index && index - 1],
      index < last ? discs[index + 1] : centre
    );
    const reachX = along.x * centre.radius;
    const reachY = along.y * centre.radius;
    const x = index < last ? centre.x : centre.x + reachX;
    const y = index < last ? centre.y : centre.y + reachY;
    points[index] = { x: x + reachY, y: y - reachX };
    points[2 * last + 1 - index] = { x: x - reachY, y: y + reachX };
  }
  return points;
}

/** A smooth skin round some discs. Its sides turn with `along`, so it never wobbles. */
export function hull(discs: Disc[], along: Point, sides: number): Point[] {
  const step = (2 * Math.PI) / sides;
  const cos = Math.cos(step);
  const sin = Math.sin(step);
  const count = discs.length;
  const points: Point[] = [];
  let { x, y } = along;
  let reachBefore = 0;
  for (let side = 0; side <= sides; side++) {
    let reach = -Infinity;
    for (let index = 0; index < count; index++) {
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

const unitCircle = (sides: number): Point[] =>
  hull([{ x: 0, y: 0, radius: 1 }], { x: 1, y: 0 }, sides);

const CIRCLES = { fine: unitCircle(8), rough: unitCircle(5) };

export function circle(
  { x, y, radius }: Disc,
  finish: keyof typeof CIRCLES = 'fine'
): Point[] {
  return CIRCLES[finish].map((corner) => ({
    x: x + corner.x * radius,
    y: y + corner.y * radius,
  }));
}
