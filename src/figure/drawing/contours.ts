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
const LINE = 0.34;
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

export function shaded({ edge, inner }: Contour, isFlat = false): Shaded {
  const fill = open(edge);
  return { fill, shade: isFlat ? '' : fill + continued(inner.reverse()) };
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

/** The skin over a row of balls, open at the first. */
export function tube(discs: Disc[], along: Point, ends: TubeEnds): Contour {
  const { x: alongX, y: alongY } = along;
  const { left, right, hem } = ends;
  const last = discs.length - 1;
  // Each ball gives a point to both edges, and the far end two more.
  const final = 2 * last + 5;
  const edge = new Array<Point>(final + 1);
  const inner = new Array<Point>(final + 1);
  const shadeAhead = (alongX * LIGHT_X + alongY * LIGHT_Y) * BAND;
  const shadeAside = (alongY * LIGHT_X - alongX * LIGHT_Y) * BAND;
  let slope = 0;
  for (let index = 0; index <= last + 2; index++) {
    const { x, y, radius } = discs[index < last ? index : last];
    if (index <= last) {
      const before = discs[index && index - 1];
      const after = discs[index < last ? index + 1 : last];
      const run = (after.x - before.x) * alongX + (after.y - before.y) * alongY;
      slope = (before.radius - after.radius) / (run > 0.3 ? run : 0.3);
      slope = slope > STEEPEST ? STEEPEST : slope < -STEEPEST ? -STEEPEST : slope;
    }
    let ahead = slope;
    let reach = radius;
    if (index >= last && hem === undefined) {
      const quarter = Math.acos(slope) / 4;
      ahead = Math.cos((5 - 2 * (index - last)) * quarter);
      reach /= Math.cos(quarter);
    }
    // Shade that starts from nothing grows faster on a short tube, such as a sleeve.
    const least = index > 1 ? 1 : index * (last > 3 ? 0.3 : 0.9);
    let aside = Math.sqrt(1 - ahead * ahead);
    for (let side = 0; side < 2; side++) {
      const start = side ? right : left;
      const away = shadeAhead * ahead + shadeAside * aside;
      const lit =
        reach -
        (start > least ? start : least) * (away > 0 ? LINE + away * radius : LINE);
      const outX = alongX * ahead + alongY * aside;
      const outY = alongY * ahead - alongX * aside;
      const place = side ? final - index : index;
      edge[place] = { x: x + outX * reach, y: y + outY * reach };
      inner[place] = { x: x + outX * lit, y: y + outY * lit };
      aside = -aside;
    }
  }
  if (hem !== undefined) {
    const tip = discs[last];
    const bow = (hem + slope * (1 - Math.abs(hem))) * tip.radius;
    edge[last + 2] = inner[last + 2] = beside(tip, along, bow, 0.72 * tip.radius);
    edge[last + 3] = inner[last + 3] = beside(tip, along, bow, -0.72 * tip.radius);
  }
  return { edge, inner };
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
