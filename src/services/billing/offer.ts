/** What the Paywall can truthfully promise her. */
import intersection from 'lodash-es/intersection';
import sortBy from 'lodash-es/sortBy';

import type { SubscriptionPlanId, Product } from '../../types/billing';
import type { Place } from '../../types/movement';
import type { Answers, BuiltinRoutine, CustomRoutine } from '../../types/records';
import { allFitPlace } from '../plan/limits';
import type { Listed } from '../plan/listing';

const WEEKS_IN_A_YEAR = 52;

/** In whole percent, rounded down, against a year of the weekly plan. Null when it saves nothing. */
export function yearlySaving(products: readonly Product[]): number | null {
  const amountOf = (id: SubscriptionPlanId): number | undefined =>
    products.find(({ planId }) => planId === id)?.amount;
  const [weekly, yearly] = [amountOf('weekly'), amountOf('yearly')];
  const percent =
    weekly && yearly ? Math.floor(100 * (1 - yearly / (weekly * WEEKS_IN_A_YEAR))) : 0;
  return percent > 0 ? percent : null;
}

interface Needs extends Pick<Answers, 'focus' | 'areas'> {
  place: Place;
  /** The routine that she has just tried to open. */
  wantedId?: string;
}

/** The premium routines that suit her concerns and her place, the closest to her answers first. */
export function premiumRoutinesFor(
  routines: readonly Listed<BuiltinRoutine | CustomRoutine>[],
  { focus, areas, place, wantedId }: Needs
): Listed<BuiltinRoutine>[] {
  const suited = routines
    .filter((routine) => routine.kind === 'builtin')
    .filter(
      ({ id, premium, suitsHer, items }) =>
        premium && suitsHer && (id === wantedId || allFitPlace(items, place))
    );
  return sortBy(suited, [
    ({ id }) => id !== wantedId,
    (routine) => {
      const shareForHerAreas =
        intersection(routine.areas, areas).length / routine.areas.length;
      return -(2 * shareForHerAreas + Number(routine.focus === focus));
    },
  ]);
}
