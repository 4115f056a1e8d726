/** Projects the room flat. The picture is in centimetres too, with y downwards. */
import type { Scene } from '../../../types/figure';
import { inverse, rotate } from '../body/rotation';
import type { Bone } from '../body/skeleton';
import { RADIANS, vector, type Vector } from '../body/vector';

export interface Camera {
  right: Vector;
  down: Vector;
  near: Vector;
}

const USUAL_TILT = 8;

/** Facing the viewer she is a mirror image: her left is on the left of the picture. */
export function cameraFor({ turn, tilt = USUAL_TILT }: Scene['camera']): Camera {
  const x = Math.sin(turn * RADIANS);
  const z = Math.cos(turn * RADIANS);
  const rise = Math.sin(tilt * RADIANS);
  const level = Math.cos(tilt * RADIANS);
  return {
    right: vector(-z, 0, x),
    down: vector(x * rise, -level, z * rise),
    near: vector(x * level, rise, z * level),
  };
}

/** The result's z grows towards the viewer. */
export function project({ right, down, near }: Camera, { x, y, z }: Vector): Vector {
  return {
    x: right.x * x + right.y * y + right.z * z,
    y: down.x * x + down.y * y + down.z * z,
    z: near.x * x + near.y * y + near.z * z,
  };
}

/** The camera as one bone sees it, so that points on the bone project in one go. */
export interface BoneView extends Camera {
  origin: Vector;
}

export function viewOf(camera: Camera, { at, turn }: Bone): BoneView {
  const { right, down, near } = camera;
  const back = inverse(turn);
  return {
    origin: project(camera, at),
    right: rotate(back, right.x, right.y, right.z),
    down: rotate(back, down.x, down.y, down.z),
    near: rotate(back, near.x, near.y, near.z),
  };
}

export function seen(
  { origin, right, down, near }: BoneView,
  x: number,
  y: number,
  z: number
): Vector {
  return {
    x: origin.x + right.x * x + right.y * y + right.z * z,
    y: origin.y + down.x * x + down.y * y + down.z * z,
    z: origin.z + near.x * x + near.y * y + near.z * z,
  };
}
