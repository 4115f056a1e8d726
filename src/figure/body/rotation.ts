/** Rotations, as unit quaternions. */
import { cross, RADIANS, type Vector } from './vector';

export interface Rotation extends Vector {
  w: number;
}

/** A quaternion holds half of its angle. */
const HALF_RADIANS = RADIANS / 2;

export function normalised(x: number, y: number, z: number, w: number): Rotation {
  const size = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / size, y: y / size, z: z / size, w: w / size };
}

/** A turn about the axis (x, y, z), whose length is the angle in degrees. */
export function about(x: number, y: number, z: number): Rotation {
  const degrees = Math.sqrt(x * x + y * y + z * z);
  const half = degrees * HALF_RADIANS;
  const share = degrees && Math.sin(half) / degrees;
  return { x: x * share, y: y * share, z: z * share, w: Math.cos(half) };
}

/** One turn, followed by another about the axes that the first leaves. */
export function compose({ x, y, z, w }: Rotation, by: Rotation): Rotation {
  const { x: byX, y: byY, z: byZ, w: byW } = by;
  return {
    x: w * byX + x * byW + y * byZ - z * byY,
    y: w * byY - x * byZ + y * byW + z * byX,
    z: w * byZ + x * byY - y * byX + z * byW,
    w: w * byW - x * byX - y * byY - z * byZ,
  };
}

/** Turns further, `about` its own axes. */
export function turned(from: Rotation, x: number, y: number, z: number): Rotation {
  return x || y || z ? compose(from, about(x, y, z)) : from;
}

/** Turns further about its own x axis, as every hinge does. */
export function pitched(from: Rotation, degrees: number): Rotation {
  if (!degrees) {
    return from;
  }
  const { x, y, z, w } = from;
  const sin = Math.sin(degrees * HALF_RADIANS);
  const cos = Math.cos(degrees * HALF_RADIANS);
  return {
    x: x * cos + w * sin,
    y: y * cos + z * sin,
    z: z * cos - y * sin,
    w: w * cos - x * sin,
  };
}

const inverse = ({ x, y, z, w }: Rotation): Rotation => ({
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
  const { x: byX, y: byY, z: byZ, w: byW } = by;
  const crossX = 2 * (byY * z - byZ * y);
  const crossY = 2 * (byZ * x - byX * z);
  const crossZ = 2 * (byX * y - byY * x);
  return {
    x: x + byW * crossX + byY * crossZ - byZ * crossY,
    y: y + byW * crossY + byZ * crossX - byX * crossZ,
    z: z + byW * crossZ + byX * crossY - byY * crossX,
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
