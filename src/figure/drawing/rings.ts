/** Her trunk and neck are stacks of oval rings. This finds their outline. */
import { asideOf, beside, heading } from './outlines';
import type { Point } from './path';
import type { BoneView } from './views';
import type { Sign, Vector } from '../body/vector';

/** As projected: its centre, and its half axes to her left and her front. */
export interface Ring {
  centre: Point;
  side: Vector;
  front: Vector;
  /** The way that the stack runs. */
  up: Point;
  /** How far its front hangs down, as a neckline does. */
  sag: number;
  /** Where it meets the outline's left edge, in shares of `side` (x) and `front` (y). */
  rim: Point;
}

const CENTRE = { x: 0, y: 0 };

/** `back` and `front` are z on the bone. The front edge lies `dip` lower than the centre. */
export function ring(
  view: BoneView,
  y: number,
  halfWidth: number,
  back: number,
  front: number,
  dip = 0,
  sag = 0
): Ring {
  const { right, down, near } = view;
  const depth = (front - back) / 2;
  const up = { x: right.y, y: down.y };
  // The outline lies where her skin turns away from the viewer.
  const rim = heading(CENTRE, { x: near.z * halfWidth, y: -near.x * depth });
  return {
    centre: view.at(0, y, back + depth),
    side: { x: right.x * halfWidth, y: down.x * halfWidth, z: near.x * halfWidth },
    front: {
      x: right.z * depth - up.x * dip,
      y: down.z * depth - up.y * dip,
      z: near.z * depth - near.y * dip,
    },
    up,
    sag,
    rim,
  };
}

function onRing(
  { centre, side, front, up, sag }: Ring,
  ofSide: number,
  ofFront: number
): Point {
  const x = centre.x + side.x * ofSide + front.x * ofFront;
  const y = centre.y + side.y * ofSide + front.y * ofFront;
  return sag && ofFront > 0
    ? beside({ x, y }, up, -sag * ofFront * ofFront, 0)
    : { x, y };
}

/** On the left edge of the outline (1), or on its right (-1). */
export function corner(one: Ring, which: Sign): Point {
  return onRing(one, one.rim.x * which, one.rim.y * which);
}

/** Up the left edge of a stack (1), or down its right (-1). */
export function edge(rings: Ring[], which: Sign): Point[] {
  const points = rings.map((one) => corner(one, which));
  return which > 0 ? points : points.reverse();
}

/** A spline through the corners of a hexagon touches its sides. */
const HEXAGON = { side: Math.tan(Math.PI / 6), corner: 1 / Math.cos(Math.PI / 6) };

/** The controls for half of a ring, from the place (x, y) on it. */
function half(one: Ring, x: number, y: number, way: Sign): Point[] {
  const near = HEXAGON.side * way;
  const far = HEXAGON.corner * way;
  return [
    onRing(one, x - y * near, y + x * near),
    onRing(one, -y * far, x * far),
    onRing(one, -x - y * near, x * near - y),
  ];
}

/** The half that can be seen, such as a hem, from the right corner to the left. */
export function nearHalf(one: Ring): Point[] {
  const { x, y } = one.rim;
  const way = one.side.z * y > one.front.z * x ? 1 : -1;
  return [corner(one, -1)].concat(half(one, -x, -y, way), [corner(one, 1)]);
}

const LEAST_SCOOP = 1.8;

/** The near half as a neckline, which dips between its corners from every side. */
export function scoop(one: Ring): Point[] {
  const points = nearHalf(one);
  const right = points[0];
  const across = heading(right, points[points.length - 1]);
  for (let index = 1; index < points.length - 1; index++) {
    const lacking = LEAST_SCOOP - asideOf(right, across, points[index]);
    points[index] = beside(points[index], across, 0, Math.max(0, lacking));
  }
  return points;
}

/** The whole ring, which is the outline when the stack is seen from its end. */
export function whole(one: Ring): Point[] {
  const way = one.side.x * one.front.y > one.side.y * one.front.x ? 1 : -1;
  return half(one, 1, 0, way).concat(half(one, -1, 0, way));
}
