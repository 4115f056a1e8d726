/** The position that each item is done in, and the order that keeps those together. */
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';

import { NO_LIMITS } from './limits';
import { itemMovement } from '../../catalog';
import type { Movement, Position } from '../../types/movement';
import type { Limits } from '../../types/plan';
import type { MovementTarget } from '../../types/records';

/** The limits that bear on a movement's position. */
type Setting = Pick<Limits, 'place' | 'concerns'>;

/** The order in which a teacher takes the floor: each is lower than the last. */
export const DOWNWARDS: Position[] = [
  'kneeling',
  'floor_seated',
  'front_lying',
  'side_lying',
  'back_lying',
];

const DOWN = new Set<Movement['position'] | undefined>(DOWNWARDS);

export const isDown = (position: Movement['position'] | undefined): boolean =>
  DOWN.has(position);

/** With these she sits wherever she can, and is kept off the floor unless she says otherwise. */
export const isUnsteady = (concerns: Limits['concerns']): boolean =>
  concerns.includes('balance') || concerns.includes('dizziness');

export function positionOf(
  movement: Movement,
  { place, concerns }: Setting
): Movement['position'] {
  if (place === 'bed' && !movement.needsFloor) {
    return 'back_lying';
  }
  if (movement.position !== 'either') {
    return movement.position;
  }
  if (place === 'seated' || place === 'desk' || isUnsteady(concerns)) {
    return 'chair';
  }
  return place === 'standing' ? 'standing' : 'either';
}

/**
 * `either` keeps the position that she is in. With none to keep (first, or just up from the
 * floor) it takes a chair only if one comes next.
 */
export function positionsOf(
  items: readonly MovementTarget[],
  setting: Setting = NO_LIMITS
): Position[] {
  const given = items.map((item) => positionOf(itemMovement(item), setting));
  let current: Position | undefined;
  return given.map((position, index) => {
    if (position !== 'either') {
      current = position;
    } else if (current !== 'standing' && current !== 'chair') {
      const coming = given.find((later, at) => at > index && later !== 'either');
      current = coming === 'chair' ? 'chair' : 'standing';
    }
    return current;
  });
}

/** The positions that could take an item's place with no extra change of position. */
export function positionsFitting(
  positions: readonly Position[],
  index: number
): Movement['position'][] {
  const around = positions.slice(Math.max(0, index - 1), index + 2);
  const isUp = !isDown(around[0]) || !isDown(positions[index]);
  return index === 0 || isUp ? [...around, 'either'] : around;
}

/**
 * Gathers the items of each position. Standing and sitting come before the floor. Within
 * that, the opening's position comes first and the ending's last.
 */
export function regrouped<Item extends MovementTarget>(
  items: readonly Item[],
  setting: Setting
): Item[] {
  const positions = positionsOf(items, setting);
  const last = items.length - 1;
  const groupOrder = (index: number): number => {
    const position = positions[index];
    const closes =
      index === last || (position === positions[last] && position !== positions[0]);
    return closes ? items.length : positions.indexOf(position);
  };
  return sortBy(range(items.length), [
    (index) => isDown(positions[index]),
    groupOrder,
  ]).map((index) => items[index]);
}
