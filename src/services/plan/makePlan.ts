/** The one function that decides what she may play. See docs/plans.md. */
import union from 'lodash-es/union';

import { adaptedFor, isPlayedGentler, objectionsTo, offeredPlace } from './limits';
import { positionsOf, regrouped } from './positions';
import { replaceRuledOut } from './replacements';
import type { PlanSource } from './sources';
import { type CatalogRoutine, findBuiltin, itemMovement } from '../../catalog';
import type { Place } from '../../types/movement';
import type {
  Limits,
  Plan,
  PlanItem,
  Refusal,
  SourceItem,
  StoredPlan,
} from '../../types/plan';
import type { Origin } from '../../types/records';
import { type Access, isOriginLocked } from '../billing/locks';
import { changedItem } from '../routine/targets';

/** Undefined for a suggestion, which takes only movements from the routine that it names. */
export const builtinOf = ({ kind, routineId }: Origin): CatalogRoutine | undefined =>
  kind === 'builtin' ? findBuiltin(routineId) : undefined;

/**
 * Her limits inside a routine. It has a place of its own, though her "no floor" holds in any,
 * and one that is written for a concern keeps to that concern too.
 */
export function limitsWithin(
  { place, origin }: Pick<StoredPlan, 'place' | 'origin'>,
  limits: Limits
): Limits {
  const written = builtinOf(origin)?.forConcern;
  const concerns = written ? union(limits.concerns, [written]) : limits.concerns;
  const isOffFloor = place === 'anywhere' && limits.place !== 'anywhere';
  return {
    ...limits,
    concerns,
    place: isOffFloor ? 'no_floor' : offeredPlace(place, concerns),
  };
}

/** Gives items that she may do their form, position and cautions. */
export function planItems(
  items: readonly SourceItem[],
  limits: Limits,
  place: Place = limits.place
): PlanItem[] {
  const positions = positionsOf(items, limits);
  return items.map((item, index) => {
    const movement = itemMovement(item);
    return {
      id: item.id,
      movementId: item.movementId,
      targetType: item.targetType,
      target: item.target,
      side: item.side,
      gentler: isPlayedGentler(movement, limits, item.gentler),
      place,
      bodyPosition: positions[index],
      cautions: adaptedFor(movement, limits.concerns),
      objections: objectionsTo(movement, limits),
    };
  });
}

export function makePlan(
  source: PlanSource | undefined,
  herLimits: Limits,
  access: Access
): Plan | Refusal {
  if (!source) {
    return { refused: 'gone' };
  }
  if (isOriginLocked(source.origin, access)) {
    return { refused: 'locked' };
  }
  const limits = limitsWithin(source, herLimits);
  const { items, replacements } = replaceRuledOut(source, limits);
  if (items.length === 0) {
    return { refused: 'empty' };
  }
  const isWrittenGentler = builtinOf(source.origin)?.gentler;
  const targeted = (source.keepsOrder ? items : regrouped(items, limits)).map((item) =>
    changedItem(
      { ...item, gentler: isWrittenGentler ?? item.gentler },
      source.targets?.[item.movementId] ?? {}
    )
  );
  const place = offeredPlace(source.place, limits.concerns);
  const plan: StoredPlan = {
    routineId: source.routineId,
    title: source.title,
    origin: source.origin,
    place,
    items: planItems(targeted, limits, place),
    replacements,
    swappedAway: source.swappedAway ?? [],
  };
  return plan as Plan;
}
