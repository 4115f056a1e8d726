/** How well a routine serves the areas that she chose. */
import { AREAS } from '../../../contract/values';
import { areasOf } from '../../catalog';
import type { Area, Movement } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { timelineOf } from '../player/timeline';

export const worksAny = (movement: Movement, areas: readonly Area[]): boolean =>
  movement.areas.some((area) => areas.includes(area));

/** The seconds that she spends moving: in all, and on these areas. */
export function movingTime(
  items: readonly MovementTarget[],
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
export function shareOn(
  items: readonly MovementTarget[],
  areas: readonly Area[]
): number {
  const { total, onAreas } = movingTime(items, areas);
  return onAreas / total;
}

/** Those of these areas that fewer than so many items work. */
export function areasMissed(
  items: readonly MovementTarget[],
  areas: readonly Area[],
  leastItems = 1
): Area[] {
  const worked = areasOf(items, leastItems);
  return areas.filter((area) => !worked.includes(area));
}

/** These areas, and those next to them on the body. */
export const withNeighbours = (areas: readonly Area[]): Area[] =>
  AREAS.filter((area, at) =>
    [AREAS[at - 1], area, AREAS[at + 1]].some((near) => areas.includes(near))
  );
