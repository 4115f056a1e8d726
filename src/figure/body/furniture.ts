/** Where the chair and the wall stand in the room. */
import { about, unrotate } from './rotation';
import type { Bone } from './skeleton';
import { add, fromDirection, scale, subtract, vector, type Vector } from './vector';
import type { Props } from '../../types/figure';

/** From the floor under the middle of the seat. The back rises behind it. */
export const CHAIR = { half: 20, seat: 41, top: 88, backZ: -24 };

/** A desk or worktop, in the chair's axes. It is as high as the chair, so any pose reaches it. */
export const SUPPORT = { half: 40, top: CHAIR.top, edge: -29, far: 33, overhang: 4 };

export type Wall = NonNullable<Props['wall']>;

export function chairBone({ chair }: Props): Bone {
  if (!chair) {
    throw new Error('This scene has no chair');
  }
  return { at: vector(chair.at[0], 0, chair.at[1]), turn: about(0, chair.turn ?? 0, 0) };
}

/** The height of the seat or the floor, whichever is under a point. */
export function surfaceUnder(point: Vector, props: Props): number {
  if (!props.chair || props.support || point.y < CHAIR.seat - 4) {
    return 0;
  }
  const chair = chairBone(props);
  const { x, z } = unrotate(chair.turn, subtract(point, chair.at));
  return Math.max(Math.abs(x), Math.abs(z)) < CHAIR.half ? CHAIR.seat : 0;
}

/** From the figure to the wall. */
export function towardWall({ side }: Wall): Vector {
  return fromDirection(side === 'front' ? 'forward' : side, 1);
}

/** `along` is x on a wall in front or behind, and z on one to the side. */
export function pointOnWall(wall: Wall, along: number, y: number): Vector {
  const toward = towardWall(wall);
  return add(
    scale(toward, wall.distance),
    toward.x ? vector(0, y, along) : vector(along, y, 0)
  );
}
