/** Where the chair and the wall stand in the room. */
import { about } from './rotation';
import type { Bone } from './skeleton';
import { add, fromDirection, scale, vector, type Vector } from './vector';
import type { Props } from '../../types/figure';

/** From the floor under the middle of the seat. The back rises behind it. */
export const CHAIR = { half: 20, seat: 41, top: 88, backZ: -24 };

export type Wall = NonNullable<Props['wall']>;

export function chairBone({ chair }: Props): Bone {
  if (!chair) {
    throw new Error('This scene has no chair');
  }
  return { at: vector(chair.at[0], 0, chair.at[1]), turn: about(0, chair.turn ?? 0, 0) };
}

/** From her to the wall. */
export function towardWall({ side }: Wall): Vector {
  return fromDirection(side === 'front' ? 'forward' : side, 1);
}

/** `along` is x on a wall in front or behind, and z on one at her side. */
export function pointOnWall(wall: Wall, along: number, y: number): Vector {
  const toward = towardWall(wall);
  return add(
    scale(toward, wall.distance),
    toward.x ? vector(0, y, along) : vector(along, y, 0)
  );
}
