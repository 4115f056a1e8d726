/** Keeps a routine's positions together, so that she is not up and down all the time. */
import sortBy from 'lodash-es/sortBy';

import { movementOf } from '../../catalog';
import type { Movement, Position } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { positionsOf } from '../player/timeline';

export const UPRIGHT: Position[] = ['standing', 'chair'];

/** The order in which a teacher takes the floor: each is lower than the last. */
export const DOWNWARDS: Position[] = [
  'kneeling',
  'floor_seated',
  'front_lying',
  'side_lying',
  'back_lying',
];

/** The positions that could take an item's place with no extra change of position. */
export function positionsFitting(
  positions: readonly Position[],
  index: number
): Movement['position'][] {
  const around = positions.slice(Math.max(0, index - 1), index + 2);
  const isUp = UPRIGHT.includes(around[0]) || UPRIGHT.includes(positions[index]);
  return index === 0 || isUp ? [...around, 'either'] : around;
}

export const isAmongFloorItems = (
  items: readonly MovementTarget[],
  index: number
): boolean =>
  [items[index - 1], items[index + 1]].every(
    (neighbour) => neighbour && movementOf(neighbour).needsFloor
  );

/** Whether she never has to come back to a position that she has left. */
export const isGrouped = (items: readonly MovementTarget[]): boolean =>
  positionsOf(items).every(
    (position, index, all) =>
      position === all[index - 1] || all.indexOf(position) === index
  );

/** Whether she stays on the floor, once she has gone down to it. */
export const staysDown = (items: readonly MovementTarget[]): boolean =>
  items
    .map((item) => movementOf(item).needsFloor)
    .every((isDown, index, all) => isDown || !all[index - 1]);

/** Gathers the items of each position. The opening and the ending stay where they are. */
export function regrouped<Item extends MovementTarget>(items: readonly Item[]): Item[] {
  const positions = positionsOf(items);
  const route = [positions[0], ...UPRIGHT, ...DOWNWARDS];
  return sortBy(items, (item) => {
    const index = items.indexOf(item);
    return index === items.length - 1 ? route.length : route.indexOf(positions[index]);
  });
}
