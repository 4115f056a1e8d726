/** What a teacher would object to in a sequence. */
import { itemMovement } from '../../../src/catalog';
import { isDown, positionsOf } from '../../../src/services/plan/positions';
import type { AnyItem, PlanItem } from '../../../src/types/plan';

export function teachingFaults(items: readonly AnyItem[]): string[] {
  const played = items.map(itemMovement);
  const ending = played[played.length - 1];
  const route = positionsOf(items)
    .map((position, at) => items[at].bodyPosition ?? position)
    .filter((position, at, all) => position !== all[at - 1]);
  const faults: [string, boolean][] = [
    ['opens with strength', played[0].isStrength],
    ['returns to a position', route.some((stop, at) => route.indexOf(stop) < at)],
    [
      'gets up from the floor',
      route.some((stop, at) => !isDown(stop) && isDown(route[at - 1])),
    ],
    ['has no calm ending', ending.kind !== 'stretch' && ending.kind !== 'breathing'],
  ];
  return faults.filter(([, found]) => found).map(([fault]) => fault);
}

/** Whether it opens with anything but easy movement, or in one position holds and then moves. */
export const holdsBeforeMoving = (items: readonly PlanItem[]): boolean =>
  itemMovement(items[0]).kind !== 'mobility' ||
  items
    .slice(1)
    .some(
      (item, before) =>
        item.bodyPosition === items[before].bodyPosition &&
        itemMovement(items[before]).kind === 'stretch' &&
        ['mobility', 'strength'].includes(itemMovement(item).kind)
    );
