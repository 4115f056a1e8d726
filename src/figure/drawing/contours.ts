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

/** The skin over a row of balls, open at the first. */
export function tube(discs: Disc[], along: Point, ends: TubeEnds): Contour {
  const { x: alongX, y: alongY } = along;
  const last = discs.length - 1;
  const left = emptyContour();
  const right = emptyContour();
  /** Adds a point to each edge, where the skin faces `ahead` and to the side. */
  function addPair(
    { x, y, radius }: Disc,
    ahead: number,
    reach: number,
    leftWeight: number,
    rightWeight: number
  ): void {
    const aside = Math.sqrt(1 - ahead * ahead);
    const aheadX = alongX * ahead;
    const aheadY = alongY * ahead;
    const asideX = alongY * aside;
    const asideY = alongX * aside;
    let outX = aheadX + asideX;
    let outY = aheadY - asideY;
    extend(
      left,
      { x: x + outX * reach, y: y + outY * reach },
      outX,
      outY,
      radius,
      leftWeight
    );
    outX = aheadX - asideX;
    outY = aheadY + asideY;
    extend(
      right,
      { x: x + outX * reach, y: y + outY * reach },
      outX,
      outY,
      radius,
      rightWeight
    );
  }

  let slope = 0;
  for (let index = 0; index <= last; index++) {
    const before = discs[index && index - 1];
    const after = discs[index < last ? index + 1 : last];
    const run = (after.x - before.x) * alongX + (after.y - before.y) * alongY;
    slope = clamp(
      (before.radius - after.radius) / (run > 0.3 ? run : 0.3),
      -STEEPEST,
      STEEPEST
    );
    // Shade that starts from nothing grows faster on a short tube, such as a sleeve.
    const least = index > 1 ? 1 : index * (last > 3 ? 0.3 : 0.9);
    addPair(
      discs[index],
      slope,
      discs[index].radius,
      ends.left > least ? ends.left : least,
      ends.right > least ? ends.right : least
    );
  }
  const tip = discs[last];
  let hem: Point[] = [];
  if (ends.hem === undefined) {
    const sweep = Math.acos(slope);
    const nearest = Math.cos(sweep / 4);
    addPair(tip, Math.cos(sweep * 0.75), tip.radius / nearest, 1, 1);
    addPair(tip, nearest, tip.radius / nearest, 1, 1);
  } else {
    const ahead = (ends.hem + slope * (1 - Math.abs(ends.hem))) * tip.radius;
    addPair(tip, slope, tip.radius, 1, 1);
    hem = [
      beside(tip, along, ahead, 0.72 * tip.radius),
      beside(tip, along, ahead, -0.72 * tip.radius),
    ];
  }
  return {
    edge: left.edge.concat(hem, right.edge.reverse()),
    inner: left.inner.concat(hem, right.inner.reverse()),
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
