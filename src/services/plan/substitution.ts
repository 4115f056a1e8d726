/** The one rule for what can take an item's place, behind her swaps and every replacement. */
import sortBy from 'lodash-es/sortBy';

import { allowedMovements } from './limits';
import { isDown, positionOf, positionsFitting, positionsOf } from './positions';
import { areaOverlap, areasOf, itemMovement, workedAreas } from '../../catalog';
import type { Area, Movement } from '../../types/movement';
import type { Limits } from '../../types/plan';
import type { MovementTarget } from '../../types/records';

/** What counts against a substitute. Likeness, worth up to 1, settles the rest. */
const COSTS = {
  unlikeKind: 1,
  missesMainArea: 1,
  otherPosition: 2,
  dropsBreathing: 2,
  livelyEnding: 4,
  /** She would have to get down or up for it. */
  otherLevel: 6,
  dropsAnArea: 16,
};

/** Held and moving stretches can stand in for each other, and for anything harder. */
const isStretching = ({ kind }: Movement): boolean =>
  kind === 'stretch' || kind === 'mobility';

export const isCalm = ({ kind }: Movement): boolean =>
  kind === 'stretch' || kind === 'breathing';

/** From 0 to 1: how nearly it does the same for her. */
function likenessOf(movement: Movement, original: Movement): number {
  return (
    0.4 * areaOverlap(movement.areas, original.areas) +
    (movement.areas[0] === original.areas[0] ? 0.2 : 0) +
    (isStretching(movement) || movement.kind === original.kind ? 0.3 : 0) +
    (movement.prop === undefined || movement.prop === original.prop ? 0.1 : 0)
  );
}

const servesAlike = (movement: Movement, original: Movement): boolean =>
  movement.kind === 'breathing'
    ? original.kind === 'breathing'
    : movement.areas.some((area) => original.areas.includes(area));

/**
 * Everything within her limits that shares an area with an item and is not among the items
 * yet, best first. `keptAreas` are those that the routine should go on working.
 */
export function substitutesFor(
  items: readonly MovementTarget[],
  index: number,
  limits: Limits,
  keptAreas: readonly Area[] = []
): Movement[] {
  const present = items.map(itemMovement);
  const original = present[index];
  const fitting = positionsFitting(positionsOf(items, limits), index);
  const endsCalmly = index === items.length - 1 && isCalm(original);
  const workedByOthers = areasOf(items.filter((_, at) => at !== index));
  const atRisk = workedAreas(original).filter(
    (area) => keptAreas.includes(area) && !workedByOthers.includes(area)
  );

  function costOf(movement: Movement): number {
    const position = positionOf(movement, limits);
    const keepsLevel = fitting.some((near) => isDown(near) === isDown(position));
    return (
      (movement.kind === original.kind ? 0 : COSTS.unlikeKind) +
      (movement.areas.includes(original.areas[0]) ? 0 : COSTS.missesMainArea) +
      (fitting.includes(position) ? 0 : COSTS.otherPosition) +
      (endsCalmly && !isCalm(movement) ? COSTS.livelyEnding : 0) +
      (original.kind === 'breathing' && movement.kind !== 'breathing'
        ? COSTS.dropsBreathing
        : 0) +
      (keepsLevel ? 0 : COSTS.otherLevel) +
      atRisk.filter((area) => !movement.areas.includes(area)).length * COSTS.dropsAnArea -
      likenessOf(movement, original)
    );
  }

  return sortBy(
    allowedMovements(limits).filter(
      (movement) => servesAlike(movement, original) && !present.includes(movement)
    ),
    costOf
  );
}
