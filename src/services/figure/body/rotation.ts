/** Rotations, as unit quaternions. */
import { cross, RADIANS, type Vector } from './vector';

export interface Rotation extends Vector {
  w: number;
}

export function normalised(x: number, y: number, z: number, w: number): Rotation {
  const size = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / size, y: y / size, z: z / size, w: w / size };
}

/** A turn about the axis (x, y, z), whose length is the angle in degrees. */
export function about(x: number, y: number, z: number): Rotation {
  const degrees = Math.sqrt(x * x + y * y + z * z);
  const half = (degrees * RADIANS) / 2;
  const share = degrees && Math.sin(half) / degrees;
  return { x: x * share, y: y * share, z: z * share, w: Math.cos(half) };
}

/** `a`, followed by `b` about the axes that `a` leaves. */
export function compose(a: Rotation, b: Rotation): Rotation {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

export const inverse = ({ x, y, z, w }: Rotation): Rotation => ({
  x: -x,
  y: -y,
  z: -z,
  w,
});

/** The shortest turn from a parent's axes to a child's. */
export function relative(parent: Rotation, child: Rotation): Rotation {
  const { x, y, z, w } = compose(inverse(parent), child);
  return w < 0 ? { x: -x, y: -y, z: -z, w: -w } : { x, y, z, w };
}

export function rotate(by: Rotation, x: number, y: number, z: number): Vector {
  const crossX = 2 * (by.y * z - by.z * y);
  const crossY = 2 * (by.z * x - by.x * z);
  const crossZ = 2 * (by.x * y - by.y * x);
  return {
    x: x + by.w * crossX + by.y * crossZ - by.z * crossY,
    y: y + by.w * crossY + by.z * crossX - by.x * crossZ,
    z: z + by.w * crossZ + by.x * crossY - by.y * crossX,
  };
}

export function unrotate(by: Rotation, { x, y, z }: Vector): Vector {
  return rotate(inverse(by), x, y, z);
}

export function turnBetween(a: Rotation, b: Rotation, share: number): Rotation {
  const ofA = 1 - share;
  const ofB = a.x * b.x + a.y * b.y + a.z * b.z + a.w * b.w < 0 ? -share : share;
  return normalised(
    a.x * ofA + b.x * ofB,
    a.y * ofA + b.y * ofB,
    a.z * ofA + b.z * ofB,
    a.w * ofA + b.w * ofB
  );
}

/** The rotation that has these unit x and y axes. */
export function fromAxes(x: Vector, y: Vector): Rotation {
  const z = cross(x, y);
  if (x.x + y.y + z.z > 0) {
    return normalised(y.z - z.y, z.x - x.z, x.y - y.x, 1 + x.x + y.y + z.z);
  }
  if (x.x > y.y && x.x > z.z) {
    return normalised(1 + x.x - y.y - z.z, y.x + x.y, z.x + x.z, y.z - z.y);
  }
  return y.y > z.z
    ? normalised(y.x + x.y, 1 + y.y - x.x - z.z, z.y + y.z, z.x - x.z)
    : normalised(z.x + x.z, z.y + y.z, 1 + z.z - x.x - y.y, x.y - y.x);
}
