/** How well a routine serves the areas that she chose. */
import sumBy from 'lodash-es/sumBy';

import { AREAS } from '../../../contract/values';
import { workedAreas } from '../../catalog';
import type { Area, Movement } from '../../types/movement';
import type { Limits } from '../../types/plan';
import type { MovementTarget } from '../../types/records';
import { allowedMovements } from '../plan/limits';
import { timelineOf } from '../player/timeline';

export const worksAny = (movement: Movement, areas: readonly Area[]): boolean =>
  workedAreas(movement).some((area) => areas.includes(area));

/** The part of its moving time that goes to these areas, from 0 to 1. */
export function shareOn(
  items: readonly MovementTarget[],
  areas: readonly Area[]
): number {
  const moving = timelineOf(items).filter(
    ({ movement }) => movement.kind !== 'breathing'
  );
  const onAreas = moving.filter(({ movement }) => worksAny(movement, areas));
  return sumBy(onAreas, 'workSeconds') / Math.max(1, sumBy(moving, 'workSeconds'));
}

/** Her areas are owed 80% of the work, or 4 minutes each: more stretching than that adds nothing. */
export const secondsOwed = (workSeconds: number, areas: readonly Area[]): number =>
  Math.min(0.8 * workSeconds, 240 * areas.length);

/** Steps along the body to the nearest of these areas: 0 for one of them, 1 for a neighbour. */
export const distanceFrom = (areas: readonly Area[], area: Area): number =>
  Math.min(...areas.map((near) => Math.abs(AREAS.indexOf(near) - AREAS.indexOf(area))));

/** Those of these areas that her limits leave no movement for. */
export function areasUnserved(areas: readonly Area[], limits: Limits): Area[] {
  const served = allowedMovements(limits).flatMap(workedAreas);
  return areas.filter((area) => !served.includes(area));
}
