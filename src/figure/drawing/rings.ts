/** The trunk and the neck are stacks of oval rings. This finds their outline. */
import type { Point } from './path';
import type { BoneView } from './views';
import type { Sign, Vector } from '../body/vector';

/** As projected: its centre, and its half axes to the figure's left, front and back. */
export interface Ring {
  centre: Point;
  side: Vector;
  front: Vector;
  back: Point;
  /** Where it meets the outline's left edge, in shares of `side` (x) and `front` (y). */
  rim: Point;
}

/** `back` and `front` are z on the bone. The front half slopes down by `dip`, and the back a little. */
export function ring(
  view: BoneView,
  y: number,
  halfWidth: number,
  back: number,
  front: number,
  dip = 0,
  widestAt = (back + front) / 2
): Ring {
  const { right, down, near } = view;
  const ahead = front - widestAt;
  const behind = back - widestAt;
  const backDip = dip * 0.24 * near.z * near.z;
  // The outline lies where the skin turns away from the viewer.
  const rimX = near.z * halfWidth;
  const rimY = (near.x * (back - front)) / 2;
  const size = Math.sqrt(rimX * rimX + rimY * rimY) || 1;
  return {
    centre: view.at(0, y, widestAt),
    side: { x: right.x * halfWidth, y: down.x * halfWidth, z: near.x * halfWidth },
    front: {
      x: right.z * ahead - right.y * dip,
      y: down.z * ahead - down.y * dip,
      z: near.z * ahead,
    },
    back: {
      x: right.z * behind - right.y * backDip,
      y: down.z * behind - down.y * backDip,
    },
    rim: { x: rimX / size, y: rimY / size },
  };
}

export function onRing(
  { centre, side, front, back }: Ring,
  ofSide: number,
  ofFront: number
): Point {
  const axis = ofFront > 0 ? front : back;
  const share = ofFront > 0 ? ofFront : -ofFront;
  return {
    x: centre.x + side.x * ofSide + axis.x * share,
    y: centre.y + side.y * ofSide + axis.y * share,
  };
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

/** The whole ring, which is the outline when the stack is seen from its end. */
export function whole(one: Ring): Point[] {
  const way = one.side.x * one.front.y > one.side.y * one.front.x ? 1 : -1;
  return half(one, 1, 0, way).concat(half(one, -1, 0, way));
}
