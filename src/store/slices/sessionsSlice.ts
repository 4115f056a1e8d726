/** Her history, newest first. */
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { stampVisit } from '../../../contract/merging/notes';
import { SESSION_FIELDS } from '../../../contract/records/session';
import {
  findSession,
  sessionsBetween,
  withSessions,
} from '../../services/history/sessions';
import type { DateTime, Session } from '../../types/records';
import { editFields } from '../edits';

export type Rating = Partial<Pick<Session, 'feeling' | 'note' | 'effort'>>;

interface RatingGiven extends Rating {
  id: string;
  at: DateTime;
  /** With a note: see `stampVisit`. */
  visit?: string;
}

function rated(
  session: Session,
  { at, visit, ...rating }: Omit<RatingGiven, 'id'>
): Session {
  const edited = editFields<Session>(session, rating, at, SESSION_FIELDS);
  return visit ? stampVisit(edited, visit) : edited;
}

/** Keeps Immer from wrapping every session in a proxy, and from walking through the result. */
const withoutDraft =
  <Payload>(reduce: (history: Session[], payload: Payload) => Session[]) =>
  (draft: Session[], { payload }: PayloadAction<Payload>): Session[] =>
    freeze(reduce(original(draft), payload));

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: [] as Session[],
  reducers: {
    /** Storing the same session again changes nothing. */
    sessionStored: withoutDraft((history, session: Session) =>
      findSession(
        sessionsBetween(history, session.localDay, session.localDay),
        session.id
      )
        ? history
        : withSessions(history, [session])
    ),
    sessionRated: withoutDraft((history, { id, ...rating }: RatingGiven) =>
      history.map((session) => (session.id === id ? rated(session, rating) : session))
    ),
    sessionDeleted: withoutDraft((history, deleted: Session) =>
      history.filter(({ id }) => id !== deleted.id)
    ),
  },
});

export const { sessionStored, sessionRated, sessionDeleted } = sessionsSlice.actions;
