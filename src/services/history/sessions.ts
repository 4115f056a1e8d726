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

/** Adds sessions, in place of any that have the same ids. */
export function upsertSessions(history: Session[], sessions: Session[]): Session[] {
  const byId = new Map(sessions.map((session) => [session.id, session]));
  return [...byId.values(), ...history.filter(({ id }) => !byId.has(id))].sort(
    newestFirst
  );
}
