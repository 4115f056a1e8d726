/** Today's suggested routine, kept so that it stays all day and across restarts. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Suggestion } from '../../services/suggestion/types';
import type { LocalDay } from '../../types/records';

export interface KeptSuggestion extends Suggestion {
  day: LocalDay;
  /** Whether she had premium when it was made. */
  premium: boolean;
  /** Which edit of her profile it was made for. */
  profileVersion: string;
  /** How many times she has tapped "Try another". */
  attempt: number;
}

export const suggestionSlice = createSlice({
  name: 'suggestion',
  initialState: null as KeptSuggestion | null,
  reducers: {
    suggestionMade: (_previous, { payload }: PayloadAction<KeptSuggestion>) => payload,
  },
});

export const { suggestionMade } = suggestionSlice.actions;
