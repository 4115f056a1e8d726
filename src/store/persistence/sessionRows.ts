/**
 * How a page of history is stored and checked. Every session passes through here before
 * the first screen shows, so fields go by position, which halves the text to parse, and
 * the checks are written out. Add a new field at the end of a row; never move one.
 */
import pick from 'lodash-es/pick';

import { isDate, type Check } from './checks';
import type { Session } from '../../types/records';

export type Page = Session[];

const toRow = (session: Session) =>
  [
    session.id,
    session.ownerId,
    session.routineId,
    session.routineTitle,
    session.startedAt,
    session.endedAt,
    session.localDay,
    session.activeSeconds,
    session.itemsCompleted,
    session.itemsTotal,
    session.status,
    session.feeling,
    session.note,
    session.editCount,
    session.updatedAt,
    session.syncedAt,
    pick(session, 'origin', 'place', 'utcOffset', 'items', 'effort'),
  ] as const;

const fromRow = (row: ReturnType<typeof toRow>): Session => ({
  id: row[0],
  ownerId: row[1],
  routineId: row[2],
  routineTitle: row[3],
  startedAt: row[4],
  endedAt: row[5],
  localDay: row[6],
  activeSeconds: row[7],
  itemsCompleted: row[8],
  itemsTotal: row[9],
  status: row[10],
  feeling: row[11],
  note: row[12],
  editCount: row[13],
  updatedAt: row[14],
  syncedAt: row[15],
  ...row[16],
});

export const pageToText = (page: Page): string => JSON.stringify(page.map(toRow));

export const pageFromText = (text: string): Page => JSON.parse(text).map(fromRow);

const FEELINGS = [null, 1, 2, 3, 4, 5];

const isSession = (session: Session): boolean =>
  typeof session.id === 'string' &&
  (session.ownerId === null || typeof session.ownerId === 'string') &&
  typeof session.routineId === 'string' &&
  typeof session.routineTitle === 'string' &&
  isDate(session.startedAt) &&
  typeof session.endedAt === 'string' &&
  isDate(session.localDay) &&
  typeof session.activeSeconds === 'number' &&
  typeof session.itemsCompleted === 'number' &&
  typeof session.itemsTotal === 'number' &&
  (session.status === 'completed' || session.status === 'ended_early') &&
  FEELINGS.includes(session.feeling) &&
  (session.note === null || typeof session.note === 'string') &&
  typeof session.editCount === 'number' &&
  typeof session.updatedAt === 'string' &&
  (session.syncedAt === null || typeof session.syncedAt === 'string');

export const isPage: Check = (page) => Array.isArray(page) && page.every(isSession);
