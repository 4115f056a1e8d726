/** What follows from a routine's items. */
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';

import {
  areasOf,
  builtinRoutines,
  findBuiltin,
  itemsPerArea,
  itemMovement,
  needsFloor,
} from '../../catalog';
import { aidsFor, propFor } from '../../catalog/movements';
import type { Aid, Area, Movement, Prop } from '../../types/movement';
import type { AnyItem, SourceItem } from '../../types/plan';
import type { MovementTarget, Routine } from '../../types/records';
import { routineSeconds } from '../player/timeline';

const PROPS: Prop[] = ['chair', 'wall', 'worktop'];

/** At a desk she has all that she needs. */
const propsOfItem = (item: AnyItem): (Prop | undefined)[] =>
  item.place === 'desk'
    ? []
    : [
        propFor(itemMovement(item), { gentler: item.gentler, place: item.place }),
        item.bodyPosition === 'chair' ? 'chair' : undefined,
      ];

export const propsOf = (items: readonly AnyItem[]): Prop[] =>
  PROPS.filter((prop) => items.some((item) => propsOfItem(item).includes(prop)));

const AIDS: Aid[] = ['cushion', 'pillow', 'towel'];

/** Of each aid, the most that any one item needs. */
export function aidsOf(items: readonly AnyItem[]): { aid: Aid; count: number }[] {
  const needs = items.map((item) =>
    aidsFor(itemMovement(item), { gentler: item.gentler, place: item.place })
  );
  return AIDS.map((aid) => ({
    aid,
    count: Math.max(...needs.map((need) => need[aid] ?? 0)),
  })).filter(({ count }) => count > 0);
}

export const wholeMinutes = (seconds: number): number =>
  Math.max(1, Math.round(seconds / 60));

/** The length that she is shown. */
export const routineMinutes = (
  items: readonly MovementTarget[],
  restSeconds?: number
): number => wholeMinutes(routineSeconds(items, restSeconds));

/** The pictures that are good enough to have been chosen for a built-in routine. */
const BUILTIN_COVERS = new Set(builtinRoutines.map(({ cover }) => cover));

/** A good picture first, then one of her areas, and a floor routine should look like one. */
const pictureValue = (movement: Movement, areas: readonly Area[]): number =>
  (BUILTIN_COVERS.has(movement.id) ? 4 : 0) +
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
  const shown = uniq(items.map(itemMovement));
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

/** Her own routine lists every area that it touches. Any other, those that it really works. */
export const listedAreas = (
  items: readonly MovementTarget[],
  kind: Routine['kind']
): Area[] => areasOf(items, kind === 'custom' ? 1 : itemsPerArea(routineMinutes(items)));

/** Those of `wanted` that the items work, head to toe. */
export const areasAmong = (
  items: readonly MovementTarget[],
  wanted: readonly Area[]
): Area[] => areasOf(items).filter((area) => wanted.includes(area));

/** The routine with other items, and the fields that follow from them. */
export function withItems<Changed extends Routine>(
  routine: Changed,
  items: readonly SourceItem[],
  areas: Area[] = listedAreas(items, routine.kind)
): Changed {
  return {
    ...routine,
    items: items.map((item, position) => ({ ...item, routineId: routine.id, position })),
    areas,
    needsFloor: needsFloor(items),
  };
}
