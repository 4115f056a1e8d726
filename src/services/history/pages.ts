/**
 * Her history as a list of small pages, newest session first. A change makes new copies
 * of only the pages that it touches, so only those are written to storage, and questions
 * about recent days never reach the old ones. None of these functions alters its input.
 */
import type { LocalDay, Session } from '../../types/records';

/** Never empty. */
export type Page = Session[];
export type History = Page[];

const MAX_PAGE_BYTES = 36_000;

/** About the most that a session takes in storage. UTF-8 needs up to 3 bytes a code unit. */
const bytesOf = ({ routineTitle, note }: Session): number =>
  280 + 3 * (routineTitle.length + (note?.length ?? 0));

const descending = (a: string, b: string): number => (a === b ? 0 : a > b ? -1 : 1);

const newestFirst = (a: Session, b: Session): number =>
  descending(a.localDay, b.localDay) ||
  descending(a.startedAt, b.startedAt) ||
  descending(a.id, b.id);

/** Immer walks through all of a reducer's result, but for what is already frozen. */
export const toPage = (sessions: Session[]): Page => Object.freeze(sessions) as Page;

/** One page if they fit, and otherwise half-full pages, which have room to grow. */
function paginate(sessions: Session[]): Page[] {
  const fits =
    sessions.reduce((sum, session) => sum + bytesOf(session), 0) <= MAX_PAGE_BYTES;
  const pages: Session[][] = [];
  let room = 0;
  for (const session of sessions) {
    if (room <= 0) {
      pages.push([]);
      room = fits ? MAX_PAGE_BYTES : MAX_PAGE_BYTES / 2;
    }
    pages[pages.length - 1].push(session);
    room -= bytesOf(session);
  }
  return pages.map(toPage);
}

/** Newest first. */
export const listSessions = (history: History): Session[] => history.flat();

/** Newest first. Both days are included. */
export const sessionsBetween = (
  history: History,
  first: LocalDay,
  last: LocalDay
): Session[] =>
  history
    .filter((page) => page[0].localDay >= first && page[page.length - 1].localDay <= last)
    .flatMap((page) =>
      page.filter(({ localDay }) => localDay >= first && localDay <= last)
    );

export function findNewest(
  history: History,
  matches: (session: Session) => boolean
): Session | undefined {
  for (const page of history) {
    const found = page.find(matches);
    if (found) {
      return found;
    }
  }
  return undefined;
}

/** A search from the newest. For many ids, `findSessions` searches only once. */
export const findSession = (history: History, id: string): Session | undefined =>
  findNewest(history, (session) => session.id === id);

export function findSessions(history: History, ids: string[]): Map<string, Session> {
  const wanted = new Set(ids);
  const found = history.flatMap((page) => page.filter(({ id }) => wanted.has(id)));
  return new Map(found.map((session) => [session.id, session]));
}

export function removeSessions(history: History, ids: string[]): History {
  if (ids.length === 0) {
    return history;
  }
  const gone = new Set(ids);
  const stays = ({ id }: Session): boolean => !gone.has(id);
  return history.flatMap((page) =>
    page.every(stays) ? [page] : paginate(page.filter(stays))
  );
}

/** Adds sessions, in place of any that have the same ids. */
export function upsertSessions(history: History, sessions: Session[]): History {
  if (sessions.length === 0) {
    return history;
  }
  const byId = new Map(sessions.map((session) => [session.id, session]));
  return addSessions(removeSessions(history, [...byId.keys()]), [...byId.values()]);
}

/** Adds sessions that it does not hold yet. */
export function addSessions(pages: History, sessions: Session[]): History {
  const arriving = [...sessions].sort(newestFirst);
  if (pages.length === 0) {
    return paginate(arriving);
  }

  let placed = 0;
  return pages.flatMap((page, index) => {
    const nextPage: Page | undefined = pages[index + 1];
    const from = placed;
    while (
      placed < arriving.length &&
      (!nextPage || newestFirst(arriving[placed], nextPage[0]) < 0)
    ) {
      placed += 1;
    }
    return placed === from
      ? [page]
      : paginate([...arriving.slice(from, placed), ...page].sort(newestFirst));
  });
}
