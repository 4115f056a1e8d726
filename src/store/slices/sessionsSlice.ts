/** Her history, by id. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateTime, Session } from '../../types/records';
import { editMarks } from '../edits';

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {} as Record<string, Session>,
  reducers: {
    /** Storing the same session again changes nothing. */
    sessionStored(sessions, { payload }: PayloadAction<Session>) {
      sessions[payload.id] ??= payload;
    },
    sessionRated(
      sessions,
      {
        payload: { at, ...rating },
      }: PayloadAction<Pick<Session, 'id' | 'feeling' | 'note'> & { at: DateTime }>
    ) {
      const session = sessions[rating.id];
      if (session) {
        Object.assign(session, rating, editMarks(session, at));
      }
    },
    sessionDeleted(sessions, { payload }: PayloadAction<Session>) {
      delete sessions[payload.id];
    },
  },
});

export const { sessionStored, sessionRated, sessionDeleted } = sessionsSlice.actions;
