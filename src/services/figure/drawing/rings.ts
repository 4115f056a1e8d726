/** Her trunk and neck are stacks of oval rings. This finds their outline. */
import type { Vector } from '../body/vector';
import { type BoneView, seen } from './camera';
import { asideOf, beside, heading } from './outlines';
import type { Point } from './path';

/** As projected: its centre, and its half axes to her left and her front. */
export interface Ring {
  centre: Vector;
  side: Vector;
  front: Vector;
  /** The way that the stack runs. */
  up: Point;
  /** How far its front hangs down, as a neckline does. */
  sag: number;
}

/** `back` and `front` are z on the bone. The front edge lies `dip` lower than the centre. */
export function ring(
  view: BoneView,
  y: number,
  halfWidth: number,
  back: number,
  front: number,
  dip = 0
): Ring {
  const { right, down, near } = view;
  const depth = (front - back) / 2;
  return {
    centre: seen(view, 0, y, back + depth),
    side: { x: right.x * halfWidth, y: down.x * halfWidth, z: near.x * halfWidth },
    front: {
      x: right.z * depth - right.y * dip,
      y: down.z * depth - down.y * dip,
      z: near.z * depth - near.y * dip,
    },
    up: { x: right.y, y: down.y },
    sag: 0,
  };
}

function onRing(
  { centre, side, front, up, sag }: Ring,
  angle: number,
  size: number
): Point {
  const ofSide = Math.cos(angle) * size;
  const ofFront = Math.sin(angle) * size;
  const drop = ofFront > 0 ? sag * ofFront * ofFront : 0;
  return {
    x: centre.x + side.x * ofSide + front.x * ofFront - up.x * drop,
    y: centre.y + side.y * ofSide + front.y * ofFront - up.y * drop,
  };
}

/** Where the ring meets the left edge of the outline. The right edge is opposite. */
function edgeAngle({ side, front, up }: Ring): number {
  return Math.atan2(front.x * up.y - front.y * up.x, side.x * up.y - side.y * up.x);
}

/** Up the left edge of a stack (1), or down its right (-1). */
export function edge(rings: Ring[], which: 1 | -1): Point[] {
  const points = rings.map((one) => onRing(one, edgeAngle(one), which));
  return which > 0 ? points : points.reverse();
}

const SIXTH = Math.PI / 6;
/** Controls stand this far out for the spline to touch the ring. */
const CONTROL_SIZE = 1 / Math.cos(SIXTH);

function half(one: Ring, from: number, way: number): Point[] {
  return [
    onRing(one, from + way * SIXTH, CONTROL_SIZE),
    onRing(one, from + way * 3 * SIXTH, CONTROL_SIZE),
    onRing(one, from + way * 5 * SIXTH, CONTROL_SIZE),
  ];
}

/** The half that can be seen, such as a hem, from the right corner to the left. */
export function nearHalf(one: Ring): Point[] {
  const from = edgeAngle(one) + Math.PI;
  const way = one.front.z * Math.cos(from) > one.side.z * Math.sin(from) ? 1 : -1;
  return [onRing(one, from, 1)].concat(half(one, from, way), onRing(one, from, -1));
}

const LEAST_SCOOP = 1.8;

/** The near half as a neckline, which dips between its corners from every side. */
export function scoop(one: Ring): Point[] {
  const points = nearHalf(one);
  const [right] = points;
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
  return half(one, 0, way).concat(half(one, Math.PI, way));
}
