/** How well a routine serves the areas that she chose. */
import { AREAS } from '../../../contract/values';
import { areasOf } from '../../catalog';
import type { Area, Movement } from '../../types/movement';
import type { ItemPlan } from '../../types/records';
import { timelineOf } from '../player/timeline';

export const worksAny = (movement: Movement, areas: readonly Area[]): boolean =>
  movement.areas.some((area) => areas.includes(area));

/** The seconds that she spends moving: in all, and on these areas. */
export function movingTime(
  items: readonly ItemPlan[],
  areas: readonly Area[]
): { total: number; onAreas: number } {
  const time = { total: 0, onAreas: 0 };
  for (const { movement, workSeconds } of timelineOf(items)) {
    time.total += workSeconds;
    time.onAreas += worksAny(movement, areas) ? workSeconds : 0;
  }
  return time;
}

/** The part of its moving time that goes to these areas, from 0 to 1. */
export function shareOn(items: readonly ItemPlan[], areas: readonly Area[]): number {
  const { total, onAreas } = movingTime(items, areas);
  return onAreas / total;
}

/** Those of these areas that fewer than so many items work. */
export function areasMissed(
  items: readonly ItemPlan[],
  areas: readonly Area[],
  leastItems = 1
): Area[] {
  const worked = areasOf(items, leastItems);
  return areas.filter((area) => !worked.includes(area));
}

/** 0 when a movement works one of these areas, 1 when it works a neighbour, and so on. */
export function distanceFrom(areas: readonly Area[], movement: Movement): number {
  let nearest: number = AREAS.length;
  for (const worked of movement.areas) {
    for (const area of areas) {
      nearest = Math.min(nearest, Math.abs(AREAS.indexOf(worked) - AREAS.indexOf(area)));
    }
  }
  return nearest;
}
