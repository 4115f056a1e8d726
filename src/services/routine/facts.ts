/** What follows from a routine's items. */
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';

import {
  areasOf,
  builtinRoutines,
  findBuiltin,
  itemsPerArea,
  movementOf,
  needsFloor,
} from '../../catalog';
import type { Area, Movement, Prop } from '../../types/movement';
import type { MovementTarget, Routine, RoutineItem } from '../../types/records';
import { routineSeconds } from '../player/timeline';

const PROPS: Prop[] = ['chair', 'wall'];

export const propsOf = (items: readonly MovementTarget[]): Prop[] =>
  PROPS.filter((prop) => items.some((item) => movementOf(item).prop === prop));

export const wholeMinutes = (seconds: number): number =>
  Math.max(1, Math.round(seconds / 60));

/** The length that she is shown. */
export const minutesOf = (
  items: readonly MovementTarget[],
  restSeconds?: number
): number => wholeMinutes(routineSeconds(items, restSeconds));

/** The pictures that are good enough to have been chosen for a built-in routine. */
const HANDSOME = new Set(builtinRoutines.map(({ cover }) => cover));

/** A good picture first, then one of her areas, and a floor routine should look like one. */
const pictureValue = (movement: Movement, areas: readonly Area[]): number =>
  (HANDSOME.has(movement.id) ? 4 : 0) +
  (movement.areas.some((area) => areas.includes(area)) ? 2 : 0) +
  (movement.needsFloor ? 1 : 0);

interface CoverWishes {
  /** Comes first for as long as it is among the items. */
  chosen?: string;
  areas?: readonly Area[];
}

/** The ids of these items' movements, by how well their pictures stand for them all. */
export function coverChoices(
  items: readonly MovementTarget[],
  { chosen, areas = [] }: CoverWishes
): string[] {
  const shown = uniq(items.map(movementOf));
  // Any number that changes with the movements will do, so that like routines look apart.
  const spread = shown.map(({ id }) => id).join('').length;
  return sortBy(shown, [
    ({ id }) => id !== chosen,
    (movement) => -pictureValue(movement, areas),
    (movement) => (shown.indexOf(movement) + spread) % shown.length,
  ]).map(({ id }) => id);
}

/** The id of the movement whose picture stands for a routine. */
export const coverOf = (
  routine: { id: string; items: readonly MovementTarget[] },
  wishes: CoverWishes = { chosen: findBuiltin(routine.id)?.cover }
): string => coverChoices(routine.items, wishes)[0];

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
