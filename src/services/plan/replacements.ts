/** Takes out of a routine what her limits rule out. */
import { keptOffFloor, objectionsTo } from './limits';
import type { PlanSource } from './sources';
import { isCalm, substitutesFor } from './substitution';
import { knownItems, itemMovement } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { Limits, Replacement, SourceItem } from '../../types/plan';
import { swappedItem } from '../routine/targets';

/** Replaces each item that is ruled out, first to last, and drops those that nothing can replace. */
export function replaceRuledOut(
  source: PlanSource,
  limits: Limits
): { items: SourceItem[]; replacements: Replacement[] } {
  const isAccepted: PlanSource['accepts'] = (objection, item) =>
    (objection !== 'place' || source.place === 'anywhere') &&
    source.accepts(objection, item);
  const ruledOut = source.items.flatMap((item) => {
    const movement = itemMovement(item);
    const objections = objectionsTo(movement, limits);
    const reason = objections.find((objection) => !isAccepted(objection, item));
    const counterpart = objections.includes('place') ? movement.withoutFloor : undefined;
    return reason
      ? [{ item, reason, seen: source.substitutes?.[item.id], counterpart }]
      : [];
  });
  if (ruledOut.length === 0) {
    return { items: source.items, replacements: [] };
  }

  const asSeen = source.items.map((item) => ({
    ...item,
    movementId: ruledOut.find((out) => out.item === item)?.seen ?? item.movementId,
  }));
  const substituteLimits = keptOffFloor(limits, knownItems(asSeen));

  const items = [...source.items];
  const replacements = ruledOut.map(({ item, reason, seen, counterpart }, order) => {
    const index = items.indexOf(item);
    const later = ruledOut.slice(order + 1);
    const options = substitutesFor(items, index, substituteLimits, source.areas).filter(
      ({ id }) =>
        !source.swappedAway?.includes(id) && !later.some((next) => next.seen === id)
    );
    const keepsEnding = (movement: Movement): boolean =>
      index < items.length - 1 || isCalm(movement);
    const chosen =
      options.find(({ id }) => id === seen) ??
      options.find((movement) => movement.id === counterpart && keepsEnding(movement)) ??
      options.find(({ id }) => !later.some((next) => next.counterpart === id));
    items.splice(index, 1, ...(chosen ? [swappedItem(item, chosen, source.dose)] : []));
    return { itemId: item.id, from: item.movementId, to: chosen?.id ?? null, reason };
  });
  return { items, replacements };
}
