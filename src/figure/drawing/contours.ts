/**
 * Outlines that carry their own shading: a fine line on the lit side, which swells into a
 * band on the side away from the light.
 */
import { asideOf, beside, type Disc, heading } from './outlines';
import { continued, open, type Point } from './path';
import { clamp } from '../body/vector';

/** Clockwise. The shade lies between `edge` and `inner`. */
export interface Contour {
  edge: Point[];
  inner: Point[];
}

/** A shape, and the shading that is laid over it. */
export type Shaded = Record<'fill' | 'shade', string>;

/** The way that the light travels across the picture. */
const LIGHT_X = 0.8;
const LIGHT_Y = 0.6;
const LINE = 0.27;
/** The widest band, as a share of the radius. */
const BAND = 0.3;

export const emptyContour = (): Contour => ({ edge: [], inner: [] });

/** Adds a point where the surface faces (outX, outY). At `weight` 0 it has no shade or line. */
export function extend(
  { edge, inner }: Contour,
  point: Point,
  outX: number,
  outY: number,
  radius: number,
  weight: number
): void {
  const away = outX * LIGHT_X + outY * LIGHT_Y;
  const depth = weight * (away > 0 ? LINE + away * radius * BAND : LINE);
  edge.push(point);
  inner.push({ x: point.x - outX * depth, y: point.y - outY * depth });
}

export function shaded({ edge, inner }: Contour): Shaded {
  const fill = open(edge);
  return { fill, shade: fill + continued(inner.reverse()) };
}

/** A brush stroke through these controls, which is `width` wide and pointed at both ends. */
export function stroke(points: Point[], width: number): string {
  const last = points.length - 1;
  const { x, y } = heading(points[0], points[last]);
  // A curve with one control goes only half way to it.
  const reach = last > 2 ? width / 2 : width;
  const left = points.slice();
  const right = points.slice();
  for (let index = 1; index < last; index++) {
    const point = points[index];
    left[index] = { x: point.x + y * reach, y: point.y - x * reach };
    right[index] = { x: point.x - y * reach, y: point.y + x * reach };
  }
  return open(left) + continued(right.reverse());
}

export interface TubeEnds {
  /** How much of its shade each edge starts with: 0 melts into the part above. */
  left: number;
  right: number;
  /** Cuts the far end across, bowed by this share of its radius. Otherwise it is round. */
  hem?: number;
}

/** How the edges of a forearm or shin start: the one inside the bend fades into a crease. */
export function belowJoint(
  above: Point,
  joint: Point,
  along: Point,
  hem?: number
): TubeEnds {
  const from = heading(above, joint);
  const aside = asideOf(joint, from, beside(joint, along, 1, 0));
  const inside = clamp((from.x * along.x + from.y * along.y) * 4 - 2.8, 0, 1);
  return aside > 0 ? { left: inside, right: 1, hem } : { left: 1, right: inside, hem };
}

/** An edge never leans further than this, or a limb seen end on would turn inside out. */
const STEEPEST = 0.7;
const CAP = [0.75, 0.25, -0.25, -0.75];

/** The skin over a row of balls, open at the first. */
export function tube(discs: Disc[], along: Point, ends: TubeEnds): Contour {
  const { x: alongX, y: alongY } = along;
  const last = discs.length - 1;
  const left = emptyContour();
  const right = emptyContour();
  let slope = 0;
  for (let index = 0; index <= last; index++) {
    const { x, y, radius } = discs[index];
    const before = discs[index && index - 1];
    const after = discs[index < last ? index + 1 : last];
    const run = (after.x - before.x) * alongX + (after.y - before.y) * alongY;
    slope = clamp(
      (before.radius - after.radius) / (run > 0.3 ? run : 0.3),
      -STEEPEST,
      STEEPEST
    );
    const square = Math.sqrt(1 - slope * slope);
    for (let side = 1; side >= -1; side -= 2) {
      const outX = alongX * slope + alongY * square * side;
      const outY = alongY * slope - alongX * square * side;
      const start = side > 0 ? ends.left : ends.right;
      const weight = index > 1 ? 1 : start + index * 0.3 * (1 - start);
      const point = { x: x + outX * radius, y: y + outY * radius };
      extend(side > 0 ? left : right, point, outX, outY, radius, weight);
    }
  }
  const tip = discs[last];
  if (ends.hem === undefined) {
    const sweep = Math.acos(slope);
    const reach = tip.radius / Math.cos(sweep / 4);
    for (let index = 0; index < CAP.length; index++) {
      const cos = Math.cos(sweep * CAP[index]);
      const sin = Math.sin(sweep * CAP[index]);
      const outX = alongX * cos + alongY * sin;
      const outY = alongY * cos - alongX * sin;
      const point = { x: tip.x + outX * reach, y: tip.y + outY * reach };
      extend(left, point, outX, outY, tip.radius, 1);
    }
  } else {
    for (let side = 1; side >= -1; side -= 2) {
      const half = side > 0 ? left : right;
      half.edge.push(half.edge[last]);
      half.inner.push(half.inner[last]);
      const ahead = ends.hem + slope * (1 - Math.abs(ends.hem));
      const point = beside(tip, along, ahead * tip.radius, side * 0.72 * tip.radius);
      extend(half, point, alongX, alongY, 0, 0);
    }
  }
  return {
    edge: left.edge.concat(right.edge.reverse()),
    inner: left.inner.concat(right.inner.reverse()),
  };
}

/** Carries a tube's outline on round its open end, bowed by this share of the radius there. */
export function rootCap(
  { edge }: Contour,
  root: Disc,
  along: Point,
  bow: number
): string {
  const from = edge[edge.length - 1];
  const { radius } = root;
  const height = -radius * bow;
  return continued([
    from,
    beside(root, along, height * 0.41, -radius),
    beside(root, along, height, -radius * 0.41),
    beside(root, along, height, radius * 0.41),
    beside(root, along, height * 0.41, radius),
    edge[0],
  ]);
}
