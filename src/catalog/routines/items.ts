/** Turns movements into a routine's items, and reads its stored fields back from them. */
import { AREAS } from '../../../contract/values';
import type { Area, Movement } from '../../types/movement';
import type { MovementTarget, RoutineItem } from '../../types/records';
import { movementById } from '../movements';
import { isKnownMovement } from '../movements/facts';

export const itemMovement = (item: MovementTarget): Movement =>
  movementById(item.movementId);

/** Stored items can name a movement that this version lacks. */
export const knownItems = <Item extends MovementTarget>(items: readonly Item[]): Item[] =>
  items.filter(({ movementId }) => isKnownMovement(movementId));

export const defaultItem = (movement: Movement): MovementTarget => ({
  movementId: movement.id,
  targetType: movement.defaultTargetType,
  target: movement.defaultTarget,
  side: 'both',
});

/** Numbers the items of a routine whose id ends in 00, so that their ids are fixed too. */
export const numberedItems = (
  routineId: string,
  items: MovementTarget[]
): RoutineItem[] =>
  items.map((item, position) => ({
    ...item,
    id: routineId.slice(0, -2) + String(position + 1).padStart(2, '0'),
    routineId,
    position,
  }));

export const needsFloor = (items: readonly MovementTarget[]): boolean =>
  items.some((item) => itemMovement(item).needsFloor);

/** It takes two items to really work an area, or one in a routine of about 5 minutes. */
export const itemsPerArea = (minutes: number): number => (minutes < 7.5 ? 1 : 2);

/** Breathing is felt in an area, but does not work it. */
export const workedAreas = ({ kind, areas }: Movement): Area[] =>
  kind === 'breathing' ? [] : areas;

/** From 0 to 1: the share of the areas in either list that are in both. */
export function areaOverlap(one: readonly Area[], other: readonly Area[]): number {
  const shared = one.filter((area) => other.includes(area)).length;
  return shared && shared / (one.length + other.length - shared);
}

/** The areas that at least so many of the items work, head to toe. */
export function areasOf(items: readonly MovementTarget[], leastItems = 1): Area[] {
  const counts: Partial<Record<Area, number>> = {};
  for (const item of items) {
    for (const area of workedAreas(itemMovement(item))) {
      counts[area] = (counts[area] ?? 0) + 1;
    }
  }
  return AREAS.filter((area) => (counts[area] ?? 0) >= leastItems);
}
