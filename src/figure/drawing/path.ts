/**
 * Writes smooth SVG paths. The points are a quadratic spline's controls: the curve rounds
 * each one off, and a point given twice makes a corner.
 */

export interface Point {
  x: number;
  y: number;
}

/** Path units in a centimetre. */
export const UNITS = 48;

/**
 * Controls are rounded to even units, so the midpoints between them are whole. Each then
 * takes just one pair of SVG's `t`, whose reflected controls stay exact.
 */
const HALF_UNITS = UNITS / 2;

/** Turning numbers into text is the costliest part of a frame, so each is done once. */
const FURTHEST = 300 * UNITS;
const TEXTS = new Array<string | undefined>(2 * FURTHEST);

/** With its separator, for which a minus sign serves. */
function textOf(units: number): string {
  return (TEXTS[units + FURTHEST] ??= units < 0 ? `${units}` : ` ${units}`);
}

/** `| 0` makes a whole number in half the time that `Math.round` takes without a JIT. */
/* eslint-disable no-bitwise */
function spline(points: Point[], isClosed: boolean, start: string): string {
  const texts = TEXTS;
  const scale = HALF_UNITS;
  const zero = FURTHEST;
  const count = points.length;
  // A closed path starts between its last two controls.
  const before = points[isClosed ? count - 2 : 0];
  const control = points[isClosed ? count - 1 : 1];
  let beforeX = (before.x * scale) | 0;
  let beforeY = (before.y * scale) | 0;
  let controlX = (control.x * scale) | 0;
  let controlY = (control.y * scale) | 0;
  if (!isClosed) {
    // An open path starts and ends on a point, as if a control lay beyond it.
    beforeX += beforeX - controlX;
    beforeY += beforeY - controlY;
  }
  let path = start + textOf(beforeX + controlX) + textOf(beforeY + controlY);
  path += `q${textOf(controlX - beforeX)}`;
  path += textOf(controlY - beforeY);
  const first = isClosed ? 0 : 2;
  const end = isClosed ? count : count - 1;
  for (let index = first; index < count; index++) {
    const point = points[index];
    let nextX = (point.x * scale) | 0;
    let nextY = (point.y * scale) | 0;
    if (index === end) {
      nextX += nextX - controlX;
      nextY += nextY - controlY;
    }
    path += texts[nextX - beforeX + zero] ?? textOf(nextX - beforeX);
    path += texts[nextY - beforeY + zero] ?? textOf(nextY - beforeY);
    if (index === first && count - first > 1) {
      path += 't';
    }
    beforeX = controlX;
    beforeY = controlY;
    controlX = nextX;
    controlY = nextY;
  }
  return path;
}
/* eslint-enable no-bitwise */

export const closed = (points: Point[]): string => `${spline(points, true, 'M')}z`;

/** Fills like a closed path, but leaves no stroke across the gap: a seamless join. */
export const open = (points: Point[]): string => spline(points, false, 'M');

/** Carries an open path on through more points, so that the two enclose what lies between. */
export const continued = (points: Point[]): string => spline(points, false, 'L');

export function straight(points: Point[]): string {
  let path = '';
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    path += `${index ? 'L' : 'M'}${textOf(Math.round(x * UNITS))}${textOf(Math.round(y * UNITS))}`;
  }
  return path;
}
