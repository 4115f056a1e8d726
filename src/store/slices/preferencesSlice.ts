/** Her choices for the Player, and what it still has to show her. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { REST_SECONDS } from '../../services/player/rests';
import type { Preferences } from '../../types/player';

const initialState: Preferences = {
  sound: 'voice',
  voiceDetail: 'full',
  waitAfterReps: false,
  restSeconds: REST_SECONDS.default,
  farView: false,
  wellnessNoticeSeen: false,
  finishWaiting: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(preferences, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
