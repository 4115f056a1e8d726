/**
 * Writes smooth SVG paths. The points are a quadratic spline's controls: the curve rounds
 * each one off, and a point given twice makes a corner.
 */

export interface Point {
  x: number;
  y: number;
}

/** Path units in a centimetre. */
export const UNITS = 32;

/**
 * Controls are rounded to even units, so the midpoints between them are whole. Each then
 * takes just one pair of SVG's `t`, whose reflected controls stay exact.
 */
const HALF_UNITS = UNITS / 2;

function spline(points: Point[], isClosed: boolean): string {
  const count = points.length;
  const xs: number[] = [];
  const ys: number[] = [];
  for (let index = 0; index < count + (isClosed ? 2 : 0); index++) {
    const point = points[index % count];
    xs[index] = Math.round(point.x * HALF_UNITS);
    ys[index] = Math.round(point.y * HALF_UNITS);
  }
  let x = xs[0] + xs[isClosed ? 1 : 0];
  let y = ys[0] + ys[isClosed ? 1 : 0];
  let path = `M${x} ${y}q${2 * xs[1] - x} ${2 * ys[1] - y}`;
  const last = xs.length - 1;
  for (let index = 2; index <= last; index++) {
    const partner = index === last && !isClosed ? last : index - 1;
    const byX = xs[index] + xs[partner] - x;
    const byY = ys[index] + ys[partner] - y;
    path += (index === 3 ? 't' : byX < 0 ? '' : ' ') + byX + (byY < 0 ? '' : ' ') + byY;
    x += byX;
    y += byY;
  }
  return path;
}

export const closed = (points: Point[]): string => `${spline(points, true)}z`;

/** Fills like a closed path, but leaves no stroke across the gap: a seamless join. */
export const open = (points: Point[]): string => spline(points, false);

export function straight(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${Math.round(x * UNITS)} ${Math.round(y * UNITS)}`).join('L')}`;
}
