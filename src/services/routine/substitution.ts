/**
 * The one substitution rule, behind swaps, no-floor versions, left-out movements and the
 * daily variation: a shared area, a like kind, a position that fits its neighbours, and
 * not already in the routine. With no match the kind is relaxed, then the position.
 */
import { allowedMovements, type Limits } from './limits';
import { isAmongFloorItems, positionsFitting, regrouped } from './positions';
import { swappedItem } from './targets';
import { movementById, movementOf } from '../../catalog';
import type { Area, Movement } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { positionsOf } from '../player/timeline';

interface Substitute {
  movement: Movement;
  likeKind: boolean;
  fitsPosition: boolean;
  /** From 0 to 1: how nearly it does the same for her. */
  likeness: number;
}

/** Movement ids. `to` is null where nothing could take the item's place. */
export interface Replacement {
  from: string;
  to: string | null;
}

interface Revision<Item> {
  items: Item[];
  replacements: Replacement[];
}

/** Held and moving stretches can stand in for each other, and for anything harder. */
export const isStretching = ({ kind }: Movement): boolean =>
  kind === 'stretch' || kind === 'mobility';

function likenessOf(movement: Movement, original: Movement): number {
  const shared = movement.areas.filter((area) => original.areas.includes(area)).length;
  const overlap = shared / (movement.areas.length + original.areas.length - shared);
  return (
    0.4 * overlap +
    (movement.areas[0] === original.areas[0] ? 0.2 : 0) +
    (isStretching(movement) || movement.kind === original.kind ? 0.3 : 0) +
    (movement.prop === undefined || movement.prop === original.prop ? 0.1 : 0)
  );
}

/** 0 for a full match, and more for each part of the rule that had to be relaxed. */
export const relaxationOf = ({ likeKind, fitsPosition }: Substitute): number =>
  (likeKind ? 0 : 1) + (fitsPosition ? 0 : 2);

const isCalm = ({ kind }: Movement): boolean =>
  kind === 'stretch' || kind === 'breathing';

const endsCalmlyAt = (items: readonly MovementTarget[], index: number): boolean =>
  index === items.length - 1 && isCalm(movementOf(items[index]));

/** Those movements of a pool that could take an item's place. */
export function substitutesAmong(
  pool: readonly Movement[],
  items: readonly MovementTarget[],
  index: number
): Substitute[] {
  const present = items.map(movementOf);
  const original = present[index];
  const fitting = positionsFitting(positionsOf(items), index);
  const amongFloorItems = isAmongFloorItems(items, index);
  const isCalmEnding = endsCalmlyAt(items, index);
  const isShared = (area: Area): boolean => original.areas.includes(area);
  return pool
    .filter(
      (movement) =>
        movement.areas.some(isShared) &&
        !present.includes(movement) &&
        !(amongFloorItems && movement.position === 'either') &&
        (!isCalmEnding || isCalm(movement))
    )
    .map((movement) => ({
      movement,
      likeKind: movement.kind === original.kind,
      fitsPosition: fitting.includes(movement.position),
      likeness: likenessOf(movement, original),
    }));
}

/** Everything within her limits that could take an item's place, best first. */
export function substitutesFor(
  items: readonly MovementTarget[],
  index: number,
  limits: Limits
): Substitute[] {
  return substitutesAmong(allowedMovements(limits), items, index).sort(
    (a, b) => relaxationOf(a) - relaxationOf(b) || b.likeness - a.likeness
  );
}

/** What she is offered for an item, best first. Another position is the last resort. */
export function swapsFor(
  items: readonly MovementTarget[],
  index: number,
  limits: Limits
): Movement[] {
  const all = substitutesFor(items, index, limits);
  const fitting = all.filter(({ fitsPosition }) => fitsPosition);
  return (fitting.length > 0 ? fitting : all).map(({ movement }) => movement);
}

/** Replaces each unwanted item, first to last, and drops those for which nothing is chosen. */
export function replaceItems<Item extends MovementTarget>(
  original: readonly Item[],
  isUnwanted: (movement: Movement) => boolean,
  choose: (items: readonly Item[], index: number) => Movement | undefined
): Revision<Item> {
  const items = [...original];
  const replacements = original
    .filter((item) => isUnwanted(movementOf(item)))
    .map((item) => {
      const index = items.indexOf(item);
      const movement = choose(items, index);
      items.splice(index, 1, ...(movement ? [swappedItem(item, movement)] : []));
      return { from: item.movementId, to: movement?.id ?? null };
    });
  return { items: replacements.length > 0 ? regrouped(items) : items, replacements };
}

/** The same routine standing or on a chair, with what changed. */
export function noFloorVersion<Item extends MovementTarget>(
  original: readonly Item[],
  leftOut: readonly string[]
): Revision<Item> {
  const limits = { noFloor: true, leftOut };
  return replaceItems(
    original,
    (movement) => movement.needsFloor,
    (items, index) => {
      const counterparts = items.map((item) => movementOf(item).withoutFloor);
      const own = counterparts[index];
      const isTaken = items.some(({ movementId }) => movementId === own);
      const suitsPlace =
        own && (isCalm(movementById(own)) || !endsCalmlyAt(items, index));
      if (suitsPlace && !isTaken && !leftOut.includes(own)) {
        return movementById(own);
      }
      // Later floor items keep first call on their own counterparts.
      return substitutesFor(items, index, limits).find(
        ({ movement }) => !counterparts.includes(movement.id)
      )?.movement;
    }
  );
}
