/** The ids of the sessions and routines that she has deleted. */
import { createSlice } from '@reduxjs/toolkit';

import { routineDeleted } from './routinesSlice';
import { sessionDeleted } from './sessionsSlice';
import { versionsOf } from '../../../contract/merging/versions';
import type { Deletion } from '../../services/sync/library';

export const deletionsSlice = createSlice({
  name: 'deletions',
  initialState: [] as Deletion[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionDeleted, (deletions, { payload: { id } }) => {
        deletions.push({ kind: 'session', id, sent: false });
      })
      .addCase(routineDeleted, (deletions, { payload }) => {
        deletions.push({
          kind: 'routine',
          id: payload.id,
          versions: versionsOf(payload),
          sent: false,
        });
      }),
});
