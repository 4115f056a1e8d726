/** History as one flat list: each day, followed by its sessions. */
import type { LocalDay, Session } from '../../types/records';

export type HistoryEntry = LocalDay | Session;

export const entriesByDate = (newestFirst: Session[]): HistoryEntry[] =>
  newestFirst.flatMap((session, index) =>
    session.localDay === newestFirst[index - 1]?.localDay
      ? session
      : [session.localDay, session]
  );
