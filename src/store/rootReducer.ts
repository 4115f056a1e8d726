/** Joins the slices. */
import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from './slices/accountSlice';
import { adjustmentsSlice } from './slices/adjustmentsSlice';
import { checkinsSlice } from './slices/checkinsSlice';
import { checkpointSlice } from './slices/checkpointSlice';
import { deletionsSlice } from './slices/deletionsSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { profileSlice } from './slices/profileSlice';
import { reminderSlice } from './slices/reminderSlice';
import { routinesSlice } from './slices/routinesSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { suggestionSlice } from './slices/suggestionSlice';

export const rootReducer = combineSlices(
  accountSlice,
  adjustmentsSlice,
  checkinsSlice,
  checkpointSlice,
  deletionsSlice,
  entitlementSlice,
  preferencesSlice,
  profileSlice,
  reminderSlice,
  routinesSlice,
  sessionsSlice,
  suggestionSlice
);
