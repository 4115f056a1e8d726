/** Her history: a list of sessions, newest first. None of these functions alters its input. */
import sortedIndexBy from 'lodash-es/sortedIndexBy';

import type { LocalDay, Session } from '../../types/records';

const descending = (a: string, b: string): number => (a === b ? 0 : a > b ? -1 : 1);

export const newestFirst = (a: Session, b: Session): number =>
  descending(a.localDay, b.localDay) ||
  descending(a.startedAt, b.startedAt) ||
  descending(a.id, b.id);

/** Newest first. Both days are included. */
export function sessionsBetween(
  history: Session[],
  first: LocalDay,
  last: LocalDay
): Session[] {
  const start = sortedIndexBy<Pick<Session, 'localDay'>>(
    history,
    { localDay: last },
    ({ localDay }) => -Date.parse(localDay)
  );
  let end = start;
  while (end < history.length && history[end].localDay >= first) {
    end += 1;
  }
  return history.slice(start, end);
}

export const findSession = (history: Session[], id: string): Session | undefined =>
  history.find((session) => session.id === id);

/** Adds sessions that it lacks. Each is put in its place, as sorting years of them again is slow. */
export function withSessions(history: Session[], sessions: Session[]): Session[] {
  const newest: Session[] = [];
  let passed = 0;
  for (const session of [...sessions].sort(newestFirst)) {
    while (passed < history.length && newestFirst(history[passed], session) < 0) {
      newest.push(history[passed++]);
    }
    newest.push(session);
  }
  return newest.concat(history.slice(passed));
}
