/** Points and directions in the room. */
import type { Direction, RoomPoint, Way } from '../../types/figure';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** 1 for the figure's left and -1 for its right: the sign of x on that side. */
export type Sign = 1 | -1;

export const RADIANS = Math.PI / 180;

export const vector = (x: number, y: number, z: number): Vector => ({ x, y, z });

export const fromPlace = (place: RoomPoint): Vector =>
  vector(place[0], place[1], place[2]);

export function add(a: Vector, b: Vector, times = 1): Vector {
  return { x: a.x + b.x * times, y: a.y + b.y * times, z: a.z + b.z * times };
}

export function subtract(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale(a: Vector, times: number): Vector {
  return { x: a.x * times, y: a.y * times, z: a.z * times };
}

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export function cross({ x, y, z }: Vector, b: Vector): Vector {
  return { x: y * b.z - z * b.y, y: z * b.x - x * b.z, z: x * b.y - y * b.x };
}

export function distance(a: Vector, b: Vector): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

export function unit({ x, y, z }: Vector): Vector {
  const size = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / size, y: y / size, z: z / size };
}

export function between(a: Vector, b: Vector, share: number): Vector {
  return {
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
    z: a.z + (b.z - a.z) * share,
  };
}

export function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

export function angleBetween(a: Vector, b: Vector): number {
  return Math.acos(clamp(dot(unit(a), unit(b)), -1, 1)) / RADIANS;
}

/** Settles which way to go when a direction lies exactly along the axis. */
const NUDGE = vector(1e-6, 2e-6, 3e-6);

/** The direction nearest to `a` that is square to a unit axis. */
export function squareTo(a: Vector, axis: Vector): Vector {
  const nudged = add(a, NUDGE);
  return unit(add(nudged, axis, -dot(nudged, axis)));
}

/** Written for the left, where out is along x. */
const WAYS: Record<Way, Vector> = {
  up: vector(0, 1, 0),
  down: vector(0, -1, 0),
  forward: vector(0, 0, 1),
  back: vector(0, 0, -1),
  left: vector(1, 0, 0),
  right: vector(-1, 0, 0),
  out: vector(1, 0, 0),
  in: vector(-1, 0, 0),
};

export function fromDirection(direction: Direction, side: Sign): Vector {
  if (typeof direction !== 'string') {
    return unit(fromPlace(direction));
  }
  let sum = vector(0, 0, 0);
  for (const way of direction.split(' ') as Way[]) {
    sum = add(sum, WAYS[way], way === 'out' || way === 'in' ? side : 1);
  }
  return unit(sum);
}
