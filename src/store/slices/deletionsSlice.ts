/** Records that were deleted under an account. One with no owner leaves nothing behind. */
import { createSlice } from '@reduxjs/toolkit';

import { routineDeleted } from './routinesSlice';
import { sessionDeleted } from './sessionsSlice';
import type { KeptDeletion, Owned } from '../../services/sync/library';
import type { Deletion } from '../../types/records';

const noteDeletion =
  (kind: Deletion['kind']) =>
  (deletions: KeptDeletion[], { payload: { id, ownerId } }: { payload: Owned }): void => {
    if (ownerId !== null) {
      deletions.push({ kind, id, ownerId, sent: false });
    }
  };

export const deletionsSlice = createSlice({
  name: 'deletions',
  initialState: [] as KeptDeletion[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionDeleted, noteDeletion('session'))
      .addCase(routineDeleted, noteDeletion('routine')),
});
