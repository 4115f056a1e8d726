/** Projects the room flat. The picture is in centimetres too, with y downwards. */
import type { Scene } from '../../types/figure';
import type { Ball } from '../body/bulk';
import { fromAxes, type Rotation } from '../body/rotation';
import { RADIANS, vector, type Vector } from '../body/vector';

export interface Camera {
  /** Towards the viewer. */
  near: Vector;
  /** From the room's axes to the picture's. */
  turn: Rotation;
  /** A point, or a ball round it. The result's z grows towards the viewer. */
  project(point: Vector, radius?: number): Ball;
}

const USUAL_TILT = 8;

/** Facing the viewer the figure is a mirror image: its left is on the left of the picture. */
export function cameraFor({ turn, tilt = USUAL_TILT }: Scene['camera']): Camera {
  const sin = Math.sin(turn * RADIANS);
  const cos = Math.cos(turn * RADIANS);
  const rise = Math.sin(tilt * RADIANS);
  const level = Math.cos(tilt * RADIANS);
  return {
    near: vector(sin * level, rise, cos * level),
    turn: fromAxes(vector(-cos, sin * rise, sin * level), vector(0, -level, rise)),
    project({ x, y, z }, radius = 0) {
      const ahead = sin * x + cos * z;
      return {
        x: sin * z - cos * x,
        y: ahead * rise - y * level,
        z: ahead * level + y * rise,
        radius,
      };
    },
  };
}
