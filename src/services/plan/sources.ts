/** What a plan can be made from: a routine of any kind, a past session, or an unfinished one. */
import partition from 'lodash-es/partition';

import { allFitPlace } from './limits';
import { areasOf, findBuiltin, knownItems } from '../../catalog';
import type { Area, Place } from '../../types/movement';
import type { Objection, RoutineChanges, SourceItem, StoredPlan } from '../../types/plan';
import type { Origin, Routine, Session } from '../../types/records';
import type { Dose } from '../routine/targets';

export interface PlanSource extends RoutineChanges {
  routineId: string;
  title: string;
  origin: Origin;
  items: SourceItem[];
  place: Place;
  /** The areas that replacements should go on working. */
  areas: readonly Area[];
  /** For a movement that is swapped in. Without this it has its usual target. */
  dose?: Dose;
  /** Its order is hers, or she is part of the way through it. */
  keepsOrder: boolean;
  /** Whether she has chosen an item in spite of an objection. It is then marked, not replaced. */
  accepts(objection: Objection, item: SourceItem): boolean;
}

/**
 * A routine stays in the first of these places that all of it fits, so that no swap takes it
 * out of there.
 */
const placeOf = (items: readonly SourceItem[], wanted: (Place | undefined)[]): Place =>
  [...wanted, 'no_floor' as const].find(
    (place) => place && place !== 'anywhere' && allFitPlace(items, place)
  ) ?? 'anywhere';

/** A built-in routine or one of her own. `places` are those that she may mean to do it in. */
export function routineSource(
  routine: Routine,
  changes: RoutineChanges = {},
  places: { sought?: Place; usual?: Place } = {}
): PlanSource {
  const isHerOwn = routine.kind === 'custom';
  const items = knownItems(changes.items ?? routine.items);
  return {
    ...changes,
    routineId: routine.id,
    title: routine.title,
    origin: { kind: routine.kind, routineId: routine.id },
    items,
    place:
      changes.place ??
      placeOf(items, [findBuiltin(routine.id)?.place, places.sought, places.usual]),
    areas: routine.areas,
    keepsOrder: isHerOwn,
    // She can see that it uses the floor, and can make it no-floor if she wishes.
    accepts: (objection) => objection === 'place' || isHerOwn,
  };
}

interface Suggested {
  routine: Routine;
  /** The built-in routine that it was made from. Null when it was composed. */
  sourceId: string | null;
  place: Place;
}

export const suggestionSource = (
  { routine, sourceId, place }: Suggested,
  herAreas: readonly Area[],
  changes: RoutineChanges = {}
): PlanSource => ({
  ...routineSource(routine, { place, ...changes }),
  origin: { kind: 'suggested', routineId: sourceId },
  areas: herAreas,
});

/** Undefined for a session from before their movements were kept. */
export function sessionSource(session: Session): PlanSource | undefined {
  const { routineId, routineTitle: title, origin, place = 'anywhere' } = session;
  const [swapped, kept] = partition(knownItems(session.items ?? []), {
    outcome: 'swapped',
  });
  const items = kept.map((item, index) => ({ ...item, id: String(index) }));
  return (
    origin && {
      routineId,
      title,
      origin,
      items,
      place,
      areas: areasOf(items),
      swappedAway: swapped.map(({ movementId }) => movementId),
      keepsOrder: origin.kind === 'custom',
      accepts: () => false,
    }
  );
}

/** What was marked when she started stays. Whatever she has ruled out since is replaced. */
export function unfinishedSource(plan: StoredPlan): PlanSource {
  const items = knownItems(plan.items);
  return {
    ...plan,
    items,
    areas: areasOf(items),
    keepsOrder: true,
    accepts: (objection, { movementId }) =>
      items.some(
        (item) => item.movementId === movementId && item.objections.includes(objection)
      ),
  };
}
