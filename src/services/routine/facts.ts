/** What follows from a routine's items. */
import {
  areasOf,
  findBuiltin,
  itemsPerArea,
  movementOf,
  needsFloor,
} from '../../catalog';
import type { Movement, Prop } from '../../types/movement';
import type { ItemPlan, Routine, RoutineItem } from '../../types/records';
import { routineSeconds } from '../player/timeline';

const PROPS: Prop[] = ['chair', 'wall'];

export const propsOf = (items: readonly ItemPlan[]): Prop[] =>
  PROPS.filter((prop) => items.some((item) => movementOf(item).prop === prop));

export const wholeMinutes = (seconds: number): number =>
  Math.max(1, Math.round(seconds / 60));

/** The length that she is shown. */
export const minutesOf = (items: readonly ItemPlan[], restSeconds?: number): number =>
  wholeMinutes(routineSeconds(items, restSeconds));

/** A held stretch makes the best picture, and a floor routine should look like one. */
const pictureValue = (movement: Movement): number =>
  (movement.needsFloor ? 2 : 0) + (movement.kind === 'stretch' ? 1 : 0);

/** The id of the movement whose picture stands for a routine. */
export function coverOf(routine: { id: string; items: readonly ItemPlan[] }): string {
  const shown = routine.items.map(movementOf);
  const chosen = findBuiltin(routine.id)?.cover;
  if (chosen && shown.some(({ id }) => id === chosen)) {
    return chosen;
  }
  const best = Math.max(...shown.map(pictureValue));
  const choices = shown.filter((movement) => pictureValue(movement) === best);
  // Any number that changes with the movements will do, so that like routines look apart.
  const spread = shown.map(({ id }) => id).join('').length;
  return choices[spread % choices.length].id;
}

/** The routine with other items, and the fields that follow from them. */
export function withItems<Changed extends Routine>(
  routine: Changed,
  items: readonly RoutineItem[]
): Changed {
  const leastItems = routine.kind === 'custom' ? 1 : itemsPerArea(minutesOf(items));
  return {
    ...routine,
    items: items.map((item, position) => ({ ...item, position })),
    areas: areasOf(items, leastItems),
    needsFloor: needsFloor(items),
  };
}
