/** Her choices for the Player, and what it has already told her. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { REST_SECONDS } from '../../services/player/rests';
import type { Preferences } from '../../types/player';

const initialState: Preferences = {
  sound: 'voice',
  handsFree: false,
  restSeconds: REST_SECONDS.default,
  cautionsMet: [],
  wellnessNoticeSeen: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(preferences, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, payload);
    },
    cautionMet({ cautionsMet }, { payload: movementId }: PayloadAction<string>) {
      if (!cautionsMet.includes(movementId)) {
        cautionsMet.push(movementId);
      }
    },
  },
});

export const { preferencesChanged, cautionMet } = preferencesSlice.actions;
