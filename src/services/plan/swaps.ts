/** Her own swap of one item: what she is offered, and what it changes in the source. */
import union from 'lodash-es/union';
import without from 'lodash-es/without';

import { keptOffFloor } from './limits';
import { limitsWithin } from './makePlan';
import type { PlanSource } from './sources';
import { substitutesFor } from './substitution';
import { itemMovement } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { Limits, Plan, PlanItem } from '../../types/plan';
import { swappedItem } from '../routine/targets';

/** An item as she saw it. The plan may have changed since, as at midnight. */
export type SeenItem = Pick<PlanItem, 'id' | 'movementId'>;

const indexIn = (plan: Plan, seen: SeenItem): number =>
  plan.items.findIndex(
    ({ id, movementId }) => id === seen.id && movementId === seen.movementId
  );

export const findItem = (plan: Plan, seen: SeenItem): PlanItem | undefined =>
  plan.items[indexIn(plan, seen)];

/** What she may swap an item for, best first. Empty if the plan does not hold that item. */
export function swapsFor(plan: Plan, seen: SeenItem, limits: Limits): Movement[] {
  const index = indexIn(plan, seen);
  return index < 0
    ? []
    : substitutesFor(
        plan.items,
        index,
        keptOffFloor(limitsWithin(plan, limits), plan.items),
        plan.items.map((item) => itemMovement(item).areas[0])
      );
}

/** Undefined for a swap that she would not be offered now. */
export function swapChanges(
  source: PlanSource,
  plan: Plan,
  { seen, movementId }: { seen: SeenItem; movementId: string },
  limits: Limits
): Pick<Required<PlanSource>, 'items' | 'swappedAway'> | undefined {
  const movement = swapsFor(plan, seen, limits).find(({ id }) => id === movementId);
  const side = findItem(plan, seen)?.side ?? 'both';
  return (
    movement && {
      items: source.items.map((item) =>
        item.id === seen.id ? swappedItem({ ...item, side }, movement, source.dose) : item
      ),
      swappedAway: union(without(plan.swappedAway, movementId), [seen.movementId]),
    }
  );
}
