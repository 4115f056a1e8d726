/** Today's suggested routine, kept so that it stays all day and across restarts. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { JustToday } from '../../services/suggestion/justToday';
import type { PastRoutine, Suggestion } from '../../services/suggestion/types';
import type { LocalDay } from '../../types/records';

export interface Offer extends Suggestion {
  /** What it was made for. The first two are JSON, only ever compared. */
  basis: {
    answers: string;
    concerns: string;
    sessionsDone: number;
    restSeconds: number;
    level: number;
  };
}

export interface KeptSuggestion extends Offer {
  day: LocalDay;
  justToday: JustToday;
  /** What she had before she changed anything just for today. */
  usual: Offer | null;
  /** What "Try another" has set aside, the first one first. */
  passedOver: Offer[];
  /** Her earlier suggestions of the last fortnight, newest first. */
  given: PastRoutine[];
}

export const suggestionSlice = createSlice({
  name: 'suggestion',
  initialState: null as KeptSuggestion | null,
  reducers: {
    suggestionMade: (_previous, { payload }: PayloadAction<KeptSuggestion>) => payload,
  },
});

export const { suggestionMade } = suggestionSlice.actions;
