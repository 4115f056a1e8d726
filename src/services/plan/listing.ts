/** A routine as a list describes it: with the items that she would really get. */
import { isConcern } from './limits';
import { makePlan } from './makePlan';
import { routineSource } from './sources';
import type { Place } from '../../types/movement';
import type { Limits, Plan, RoutineChanges } from '../../types/plan';
import type { Routine } from '../../types/records';
import { FULL_ACCESS } from '../billing/locks';
import { withItems } from '../routine/facts';

/** False when her concerns take away most of it. */
export function suitsHer({ items, replacements }: Plan): boolean {
  const dropped = replacements.filter(({ to }) => to === null);
  const forCare = replacements.filter(({ reason }) => isConcern(reason));
  return 2 * forCare.length <= items.length + dropped.length;
}

export type Listed<Shown extends Routine = Routine> = Shown & {
  place: Place;
  suitsHer: boolean;
};

/** A locked routine is described too, as it would be once unlocked. */
export function asListed<Shown extends Routine>(
  routine: Shown,
  changes: RoutineChanges | undefined,
  limits: Limits
): Listed<Shown> {
  const source = routineSource(routine, changes, { usual: limits.place });
  const plan = makePlan(source, limits, FULL_ACCESS);
  const isAsWritten = !changes && !plan.refused && plan.replacements.length === 0;
  return {
    ...withItems(
      routine,
      plan.refused ? source.items : plan.items,
      isAsWritten ? routine.areas : undefined
    ),
    place: (plan.refused ? source : plan).place,
    suitsHer: !plan.refused && suitsHer(plan),
  };
}
