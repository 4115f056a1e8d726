/** Joins the slices. */
import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { accountSlice } from './slices/accountSlice';
import { adjustmentsSlice } from './slices/adjustmentsSlice';
import { careSlice } from './slices/careSlice';
import { checkinsSlice } from './slices/checkinsSlice';
import { checkpointSlice } from './slices/checkpointSlice';
import { deletionsSlice } from './slices/deletionsSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { guideSlice } from './slices/guideSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { profileSlice } from './slices/profileSlice';
import { reminderSlice } from './slices/reminderSlice';
import { routinesSlice } from './slices/routinesSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { suggestionSlice } from './slices/suggestionSlice';
import { syncReducer } from './sync/reducer';

const slicesReducer = combineSlices(
  accountSlice,
  adjustmentsSlice,
  careSlice,
  checkinsSlice,
  checkpointSlice,
  deletionsSlice,
  entitlementSlice,
  guideSlice,
  preferencesSlice,
  profileSlice,
  reminderSlice,
  routinesSlice,
  sessionsSlice,
  suggestionSlice
);

type State = ReturnType<typeof slicesReducer>;

export const rootReducer = (
  state: Partial<State> | undefined,
  action: UnknownAction
): State => syncReducer(slicesReducer(state, action), action);
