/** What she has asked Lissom to go easy on. It is kept in the phone-only store. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Care, Concern } from '../../types/care';
import type { DateTime } from '../../types/records';

const initialState: Care = { concerns: [], answeredAt: null, dismissed: false };

export const careSlice = createSlice({
  name: 'care',
  initialState,
  reducers: {
    careAnswered(
      care,
      { payload }: PayloadAction<{ concerns: Concern[]; at: DateTime }>
    ) {
      care.answeredAt = payload.at;
      // Confirming the same answers must not replace today's routine.
      if (care.concerns.join() !== payload.concerns.join()) {
        care.concerns = payload.concerns;
      }
    },
    careDismissed(care) {
      care.dismissed = true;
    },
  },
});

export const { careAnswered, careDismissed } = careSlice.actions;
