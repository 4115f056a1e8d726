/** The session being played, as last saved. Null when there is none. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Checkpoint } from '../../types/player';

export const checkpointSlice = createSlice({
  name: 'checkpoint',
  initialState: null as Checkpoint | null,
  reducers: {
    checkpointOpened: (_, { payload }: PayloadAction<Checkpoint>) => payload,
    /** A late save cannot bring back a session that has been closed. */
    checkpointSaved: (checkpoint, { payload }: PayloadAction<Checkpoint>) =>
      checkpoint?.sessionId === payload.sessionId ? payload : checkpoint,
    checkpointCleared: () => null,
  },
});

export const { checkpointOpened, checkpointSaved, checkpointCleared } =
  checkpointSlice.actions;
