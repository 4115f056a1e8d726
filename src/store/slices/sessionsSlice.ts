/** Her history. Read it through selectors/sessions.ts or services/history/. */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import {
  addSessions,
  findSession,
  removeSessions,
  sessionsBetween,
  upsertSessions,
  type History,
} from '../../services/history/pages';
import type { DateTime, Session } from '../../types/records';
import { editMarks } from '../edits';

/** Searching Immer's draft would wrap every session in a proxy. */
const plain = (draft: History): History => original(draft);

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: [] as History,
  reducers: {
    /** Storing the same session again changes nothing. */
    sessionStored(draft, { payload }: PayloadAction<Session>) {
      const history = plain(draft);
      // A session's day never changes, so the years before it need no search.
      const sameDay = sessionsBetween(history, payload.localDay, payload.localDay);
      return sameDay.some(({ id }) => id === payload.id)
        ? history
        : addSessions(history, [payload]);
    },
    sessionRated(
      draft,
      {
        payload: { at, ...rating },
      }: PayloadAction<Pick<Session, 'id' | 'feeling' | 'note'> & { at: DateTime }>
    ) {
      const history = plain(draft);
      const session = findSession(history, rating.id);
      return session
        ? upsertSessions(history, [{ ...session, ...rating, ...editMarks(session, at) }])
        : history;
    },
    sessionDeleted: (draft, { payload }: PayloadAction<Session>) =>
      removeSessions(plain(draft), [payload.id]),
  },
});

export const { sessionStored, sessionRated, sessionDeleted } = sessionsSlice.actions;
