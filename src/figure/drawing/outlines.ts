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

export function heading(from: Point, to: Point): Point {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const length = Math.sqrt(x * x + y * y);
  return length ? { x: x / length, y: y / length } : { x: 0, y: 1 };
}

export const gap = (from: Point, to: Point): number =>
  Math.hypot(to.x - from.x, to.y - from.y);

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

/** Part of a circle, from `sweep` radians left of `along` to as far right of it. */
function arc(centre: Disc, along: Point, sweep: number): Point[] {
  const { radius } = centre;
  const reach = radius / Math.cos(sweep / 4);
  const endAhead = Math.cos(sweep * 1.25) * reach;
  const endAside = Math.sin(sweep * 1.25) * reach;
  const outerAhead = Math.cos(sweep * 0.75) * reach;
  const outerAside = Math.sin(sweep * 0.75) * reach;
  const innerAside = Math.sin(sweep / 4) * reach;
  return [
    beside(centre, along, endAhead, endAside),
    beside(centre, along, outerAhead, outerAside),
    beside(centre, along, radius, innerAside),
    beside(centre, along, radius, -innerAside),
    beside(centre, along, outerAhead, -outerAside),
    beside(centre, along, endAhead, -endAside),
  ];
}

/** Two discs and the lines that touch both. */
export function capsule(from: Disc, to: Disc): Point[] {
  const slope = (from.radius - to.radius) / (gap(from, to) + 1e-6);
  if (Math.abs(slope) >= 1) {
    return circle(slope > 0 ? from : to);
  }
  const along = heading(from, to);
  const sweep = Math.acos(slope);
  return arc(to, along, sweep).concat(
    arc(from, { x: -along.x, y: -along.y }, Math.PI - sweep)
  );
}

/**
 * A finger, a toe or a lock of hair: open at the first disc and round at the last. The last
 * given twice makes a half circle, where the end would otherwise taper.
 */
export function strand(discs: Disc[]): Point[] {
  const last = discs.length - 1;
  const points: Point[] = new Array(2 * discs.length);
  let alongX = 0;
  let alongY = 1;
  for (let index = 0; index <= last; index++) {
    const centre = discs[index];
    const before = discs[index && index - 1];
    const after = index < last ? discs[index + 1] : centre;
    const byX = after.x - before.x;
    const byY = after.y - before.y;
    const length = Math.sqrt(byX * byX + byY * byY);
    if (length) {
      alongX = byX / length;
      alongY = byY / length;
    }
    const reachX = alongX * centre.radius;
    const reachY = alongY * centre.radius;
    const ahead =
      index === last ? 1 : after === centre ? -Math.min(1, length / centre.radius) : 0;
    const x = centre.x + reachX * ahead;
    const y = centre.y + reachY * ahead;
    points[index] = { x: x + reachY, y: y - reachX };
    points[2 * last + 1 - index] = { x: x - reachY, y: y + reachX };
  }
  return points;
}

/**
 * A smooth skin round some discs, with an even number of sides. They turn with `along`, so it
 * never wobbles.
 */
export function hull(discs: Disc[], along: Point, sides: number): Point[] {
  const half = sides / 2;
  const cos = Math.cos(Math.PI / half);
  const sin = Math.sin(Math.PI / half);
  const count = discs.length;
  const points = new Array<Point>(sides);
  let { x, y } = along;
  let mostBefore = 0;
  let leastBefore = 0;
  // Each side is found together with the one opposite.
  for (let side = -1; side < half; side++) {
    let most = -Infinity;
    let least = Infinity;
    for (let index = 0; index < count; index++) {
      const one = discs[index];
      const centre = one.x * x + one.y * y;
      const far = centre + one.radius;
      const near = centre - one.radius;
      most = far > most ? far : most;
      least = near < least ? near : least;
    }
    if (side >= 0) {
      const aside = (mostBefore - most * cos) / sin;
      const opposite = (leastBefore - least * cos) / sin;
      points[side] = { x: x * most + y * aside, y: y * most - x * aside };
      points[side + half] = { x: x * least + y * opposite, y: y * least - x * opposite };
    }
    mostBefore = most;
    leastBefore = least;
    const turnedX = x * cos - y * sin;
    y = x * sin + y * cos;
    x = turnedX;
  }
  return points;
}

/** A spline through the corners of an octagon touches its sides. */
const OCTAGON = Math.tan(Math.PI / 8);

export function circle({ x, y, radius }: Disc): Point[] {
  const near = radius * OCTAGON;
  return [
    { x: x + radius, y: y + near },
    { x: x + near, y: y + radius },
    { x: x - near, y: y + radius },
    { x: x - radius, y: y + near },
    { x: x - radius, y: y - near },
    { x: x - near, y: y - radius },
    { x: x + near, y: y - radius },
    { x: x + radius, y: y - near },
  ];
}
