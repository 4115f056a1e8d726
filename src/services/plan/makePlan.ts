/** The one function that decides what she may play. See docs/plans.md. */
import union from 'lodash-es/union';

import { adaptedFor, isPlayedGentler, objectionsTo, offeredPlace } from './limits';
import { positionsOf, regrouped } from './positions';
import type { PlanSource } from './sources';
import { isCalm, substitutesFor } from './substitution';
import { findBuiltin, movementOf } from '../../catalog';
import type { Movement, Place } from '../../types/movement';
import type {
  Limits,
  Plan,
  PlanItem,
  Refusal,
  Replacement,
  SourceItem,
  StoredPlan,
} from '../../types/plan';
import { type Access, isOriginLocked } from '../billing/locks';
import { changedItem, swappedItem } from '../routine/targets';

/**
 * Her limits inside a routine. It has a place of its own, though her "no floor" holds in any,
 * and one that is written for a concern keeps to that concern too.
 */
export function limitsWithin(
  { place, origin }: Pick<StoredPlan, 'place' | 'origin'>,
  limits: Limits
): Limits {
  const written = origin.kind === 'builtin' && findBuiltin(origin.routineId)?.forConcern;
  const concerns = written ? union(limits.concerns, [written]) : limits.concerns;
  const isOffFloor = place === 'anywhere' && limits.place !== 'anywhere';
  return {
    ...limits,
    concerns,
    place: isOffFloor ? 'no_floor' : offeredPlace(place, concerns),
  };
}

/** Replaces each item that is ruled out, first to last, and drops those that nothing can replace. */
function replaceRuledOut(
  source: PlanSource,
  limits: Limits
): { items: SourceItem[]; replacements: Replacement[] } {
  const isAccepted: PlanSource['accepts'] = (objection, item) =>
    (objection !== 'place' || source.place === 'anywhere') &&
    source.accepts(objection, item);
  const ruledOut = source.items.flatMap((item) => {
    const movement = movementOf(item);
    const objections = objectionsTo(movement, limits);
    const reason = objections.find((objection) => !isAccepted(objection, item));
    const counterpart = objections.includes('place') ? movement.withoutFloor : undefined;
    return reason
      ? [{ item, reason, seen: source.substitutes?.[item.id], counterpart }]
      : [];
  });

  const items = [...source.items];
  const replacements = ruledOut.map(({ item, reason, seen, counterpart }, turn) => {
    const index = items.indexOf(item);
    const later = ruledOut.slice(turn + 1);
    const options = substitutesFor(items, index, limits, source.areas).filter(
      ({ id }) =>
        !source.swappedAway?.includes(id) && !later.some((next) => next.seen === id)
    );
    const keepsEnding = (movement: Movement): boolean =>
      index < items.length - 1 || isCalm(movement);
    const chosen =
      options.find(({ id }) => id === seen) ??
      options.find((movement) => movement.id === counterpart && keepsEnding(movement)) ??
      options.find(({ id }) => !later.some((next) => next.counterpart === id));
    items.splice(index, 1, ...(chosen ? [swappedItem(item, chosen)] : []));
    return { itemId: item.id, from: item.movementId, to: chosen?.id ?? null, reason };
  });
  return { items, replacements };
}

/** Gives items that she may do their form, position and cautions. */
export function planItems(
  items: readonly SourceItem[],
  limits: Limits,
  place: Place = limits.place
): PlanItem[] {
  const positions = positionsOf(items, limits);
  return items.map((item, index) => {
    const movement = movementOf(item);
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
  const targeted = (source.keepsOrder ? items : regrouped(items, limits)).map((item) =>
    changedItem(item, source.targets?.[item.movementId] ?? {})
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
