/** Brings a routine to her length by easing its targets up or down. */
import minBy from 'lodash-es/minBy';

import { followsLevel, rangeFor } from './dose';
import type { SuggestedItem, Wishes } from './types';
import { TARGET_LIMITS } from '../../../contract/values';
import { itemMovement } from '../../catalog';
import { planItems } from '../plan/makePlan';
import { routineSeconds, secondsOf, timelineOf, type Segment } from '../player/timeline';

/** Near enough to be shown as her number of minutes. */
export const SLACK_SECONDS = 25;

/** The items as the Player would take her through them. */
export const timelineFor = (
  items: readonly SuggestedItem[],
  { limits, restSeconds }: Wishes
): Segment[] =>
  timelineOf(
    planItems(
      items.map((item) => ({ id: item.movementId, ...item })),
      limits
    ),
    restSeconds
  );

/** The seconds that longer easy movement and breathing could add. */
export function addableSeconds(items: readonly SuggestedItem[], wishes: Wishes): number {
  const longest = items.map((item) => {
    const movement = itemMovement(item);
    return followsLevel(movement)
      ? item
      : { ...item, target: rangeFor(movement, wishes).max };
  });
  return routineSeconds(longest) - routineSeconds(items);
}

export function fitLength(
  original: readonly SuggestedItem[],
  wishes: Wishes
): SuggestedItem[] {
  let secondsToFill = wishes.minutes * 60 - secondsOf(timelineFor(original, wishes));
  if (Math.abs(secondsToFill) <= SLACK_SECONDS) {
    return [...original];
  }
  const direction = Math.sign(secondsToFill);
  const entries = original.map((item) => {
    const movement = itemMovement(item);
    const step = direction * TARGET_LIMITS[item.targetType].step;
    return {
      item: { ...item },
      step,
      ...rangeFor(movement, wishes),
      secondsAStep:
        routineSeconds([{ ...item, target: item.target + step }]) -
        routineSeconds([item]),
      // What follows her level changes last. Breathing shrinks first, as it works no area.
      reluctance: followsLevel(movement)
        ? 100
        : movement.kind === 'breathing'
          ? 2 * direction
          : 0,
    };
  });

  while (direction * secondsToFill > SLACK_SECONDS) {
    const entry = minBy(
      entries.filter(
        ({ item, step, min, max }) =>
          item.target + step >= min && item.target + step <= max
      ),
      ({ reluctance }) => reluctance
    );
    if (!entry) {
      break;
    }
    entry.item.target += entry.step;
    entry.reluctance += 1;
    secondsToFill -= entry.secondsAStep;
  }
  return entries.map(({ item }) => item);
}
