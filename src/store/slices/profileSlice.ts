/** Her onboarding answers and left-out movements. Null until onboarding is over. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Answers, DateTime, Profile } from '../../types/records';
import { editMarks } from '../edits';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    /** `newId` is used only when she has no profile yet. */
    answersSaved: (
      profile,
      { payload }: PayloadAction<{ answers: Answers; newId: string; at: DateTime }>
    ) => ({
      ...(profile ?? {
        id: payload.newId,
        userId: null,
        leftOut: [],
        createdAt: payload.at,
      }),
      ...payload.answers,
      ...editMarks(profile, payload.at),
    }),
    leftOutChanged: (
      profile,
      { payload }: PayloadAction<{ leftOut: string[]; at: DateTime }>
    ) =>
      profile && {
        ...profile,
        leftOut: payload.leftOut,
        ...editMarks(profile, payload.at),
      },
  },
});

export const { answersSaved, leftOutChanged } = profileSlice.actions;
