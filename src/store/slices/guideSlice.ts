/** Her choice of guide. It can hint at a pregnancy, so it is kept in the phone-only store. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import { careAnswered } from './careSlice';
import { DEFAULT_GUIDE, USUAL_GUIDES } from '../../services/movement/guides';
import type { GuideId } from '../../types/figure';

export const guideSchema = z.object({
  /** Remembered while the pregnant guide leads. */
  usual: z.enum(USUAL_GUIDES),
  pregnant: z.boolean(),
});
export type GuideChoice = z.infer<typeof guideSchema>;

const initialState: GuideChoice = { usual: DEFAULT_GUIDE, pregnant: false };

export const guideSlice = createSlice({
  name: 'guide',
  initialState,
  reducers: {
    guideChosen: ({ usual }, { payload: id }: PayloadAction<GuideId>) =>
      id === 'pregnant' ? { usual, pregnant: true } : { usual: id, pregnant: false },
  },
  extraReducers(builder) {
    // However a pregnancy ended, she should not have to find this setting afterwards.
    builder.addCase(careAnswered, (choice, { payload }) => {
      choice.pregnant &&= payload.concerns.includes('pregnant');
    });
  },
  selectors: {
    selectGuide: ({ usual, pregnant }): GuideId => (pregnant ? 'pregnant' : usual),
  },
});

export const { guideChosen } = guideSlice.actions;
export const { selectGuide } = guideSlice.selectors;
