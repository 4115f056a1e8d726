/** The routines of her last fortnight: those that she did, and those that she was only given. */
import sortBy from 'lodash-es/sortBy';
import takeWhile from 'lodash-es/takeWhile';
import uniqBy from 'lodash-es/uniqBy';

import type { PastRoutine, RecentRoutine, Suggestion } from './types';
import type { LocalDay, Session } from '../../types/records';
import { daysBetween } from '../time/days';

const DAYS_REMEMBERED = 14;

export const isRemembered = (day: LocalDay, today: LocalDay): boolean =>
  daysBetween(day, today) <= DAYS_REMEMBERED;

export const asPast = (
  { routine, sourceId, cover }: Suggestion,
  day: LocalDay
): PastRoutine => ({
  day,
  title: routine.title,
  sourceId,
  cover,
  movementIds: routine.items.map(({ movementId }) => movementId),
});

/** Newest first, as both lists are given. A suggestion that she did counts once. */
export function recentRoutines(
  given: readonly PastRoutine[],
  sessions: readonly Session[],
  today: LocalDay
): RecentRoutine[] {
  const done = takeWhile(sessions, ({ localDay }) => isRemembered(localDay, today)).map(
    ({ localDay, routineTitle, origin, items = [] }): PastRoutine => ({
      day: localDay,
      title: routineTitle,
      sourceId: origin?.routineId ?? null,
      movementIds: items.map(({ movementId }) => movementId),
    })
  );
  const recent = uniqBy(
    [...given, ...done],
    ({ day, movementIds, title }) => `${day} ${title} ${movementIds}`
  )
    .map((past) => ({ daysAgo: daysBetween(past.day, today), ...past }))
    .filter(({ daysAgo }) => daysAgo >= 0 && daysAgo <= DAYS_REMEMBERED);
  return sortBy(recent, ({ daysAgo }) => daysAgo);
}

/** How many routines ago she last had one that matches. Infinity if she has not, lately. */
export const routinesSince = (
  recent: readonly RecentRoutine[],
  matches: (past: RecentRoutine) => boolean
): number => recent.findIndex(matches) + 1 || Infinity;
