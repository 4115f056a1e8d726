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
const FURTHEST = 250 * UNITS;
const TEXTS = new Array<string | undefined>(2 * FURTHEST);

/** With its separator, for which a minus sign serves. */
function textOf(units: number): string {
  return (TEXTS[units + FURTHEST] ??= units < 0 ? `${units}` : ` ${units}`);
}

function spline(points: Point[], isClosed: boolean, start = 'M'): string {
  const { round } = Math;
  const count = points.length;
  const last = isClosed ? count + 1 : count - 1;
  let beforeX = round(points[0].x * HALF_UNITS);
  let beforeY = round(points[0].y * HALF_UNITS);
  let controlX = round(points[1].x * HALF_UNITS);
  let controlY = round(points[1].y * HALF_UNITS);
  if (!isClosed) {
    // An open path starts on its first point, as if a control lay beyond it.
    beforeX += beforeX - controlX;
    beforeY += beforeY - controlY;
  }
  let path = `${start}${textOf(beforeX + controlX)}${textOf(beforeY + controlY)}`;
  path += `q${textOf(controlX - beforeX)}${textOf(controlY - beforeY)}`;
  for (let index = 2; index <= last; index++) {
    const point = points[index % count];
    let nextX = round(point.x * HALF_UNITS);
    let nextY = round(point.y * HALF_UNITS);
    if (index === last && !isClosed) {
      nextX += nextX - controlX;
      nextY += nextY - controlY;
    }
    if (index === 3) {
      path += 't';
    }
    path +=
      (TEXTS[nextX - beforeX + FURTHEST] ?? textOf(nextX - beforeX)) +
      (TEXTS[nextY - beforeY + FURTHEST] ?? textOf(nextY - beforeY));
    beforeX = controlX;
    beforeY = controlY;
    controlX = nextX;
    controlY = nextY;
  }
  return path;
}

export const closed = (points: Point[]): string => `${spline(points, true)}z`;

/** Fills like a closed path, but leaves no stroke across the gap: a seamless join. */
export const open = (points: Point[]): string => spline(points, false);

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
