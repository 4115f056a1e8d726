/** The daily suggestion. The same request always gives the same routine. See docs/suggestion.md. */
import { compose } from './compose';
import { coverFor, titleFor } from './heading';
import { bestSource } from './ranking';
import type { RecentRoutine, Suggestion, Wishes } from './types';
import {
  areasOf,
  findBuiltin,
  itemsPerArea,
  needsFloor,
  numberedItems,
} from '../../catalog';
import type { LocalDay, MovementTarget } from '../../types/records';
import { daysBetween } from '../time/days';

/** Every suggestion has this id, so a screen that shows one follows it when it changes. */
export const SUGGESTED_ROUTINE_ID = '5f1d7c52-93be-4a60-8c47-2be6a0d91e00';

export interface SuggestionRequest {
  wishes: Wishes;
  day: LocalDay;
  premium: boolean;
  /** Newest first. "Try another" adds the routine that she passed over, and asks again. */
  recent: readonly RecentRoutine[];
}

const idsOf = (items: readonly MovementTarget[] = []): string[] =>
  items.map(({ movementId }) => movementId);

/** With `refitted`, it keeps as much of that routine as her wishes now leave room for. */
export function suggest(
  { wishes, day, premium, recent }: SuggestionRequest,
  refitted?: Suggestion & { swappedIn: MovementTarget[] }
): Suggestion {
  const source = refitted
    ? findBuiltin(refitted.sourceId ?? '')
    : bestSource(wishes, premium, recent);
  const hadItThisWeek = recent.some(
    ({ daysAgo, title, sourceId }) =>
      daysAgo < 7 && sourceId === source?.id && title === source?.title
  );
  const earlierToday = recent.filter(({ daysAgo }) => daysAgo === 0).length;
  const items = compose(wishes, {
    recent,
    sourceIds: hadItThisWeek ? [] : idsOf(source?.items),
    keptIds: idsOf(refitted?.routine.items),
    swappedInIds: idsOf(refitted?.swappedIn),
    seed: daysBetween('2000-01-01', day) + 1_009 * earlierToday,
  });
  return {
    sourceId: source?.id ?? null,
    place: wishes.limits.place,
    cover: coverFor(items, wishes.areas, { recent, chosen: refitted?.cover }),
    routine: {
      id: SUGGESTED_ROUTINE_ID,
      title: refitted?.routine.title ?? titleFor(items, source, wishes, recent),
      kind: 'suggested',
      areas: areasOf(items, itemsPerArea(wishes.minutes)),
      needsFloor: needsFloor(items),
      premium: false,
      ownerId: null,
      updatedAt: new Date(day).toISOString(),
      items: numberedItems(SUGGESTED_ROUTINE_ID, items),
    },
  };
}
