/** Points and directions in the room. */
import type { Direction, Place, Way } from '../../../types/figure';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** 1 for her left and -1 for her right: the sign of x on that side. */
export type Sign = 1 | -1;

export const RADIANS = Math.PI / 180;

export const vector = (x: number, y: number, z: number): Vector => ({ x, y, z });

export const fromPlace = (place: Place): Vector => vector(place[0], place[1], place[2]);

export function add(a: Vector, b: Vector, times = 1): Vector {
  return { x: a.x + b.x * times, y: a.y + b.y * times, z: a.z + b.z * times };
}

export const subtract = (a: Vector, b: Vector): Vector => add(a, b, -1);

export function scale(a: Vector, times: number): Vector {
  return { x: a.x * times, y: a.y * times, z: a.z * times };
}

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export function cross(a: Vector, b: Vector): Vector {
  return vector(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);
}

export function distance(a: Vector, b: Vector): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

export const unit = (a: Vector): Vector => scale(a, 1 / (Math.sqrt(dot(a, a)) || 1));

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

export function fromDirection(direction: Direction, side: Sign): Vector {
  if (typeof direction !== 'string') {
    return unit(fromPlace(direction));
  }
  const ways: Record<Way, Place> = {
    up: [0, 1, 0],
    down: [0, -1, 0],
    forward: [0, 0, 1],
    back: [0, 0, -1],
    left: [1, 0, 0],
    right: [-1, 0, 0],
    out: [side, 0, 0],
    in: [-side, 0, 0],
  };
  const parts = direction.split(' ').map((way) => fromPlace(ways[way as Way]));
  return unit(parts.reduce((sum, part) => add(sum, part)));
}
