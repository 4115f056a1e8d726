/** Joins the slices. */
import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { combine, recordsBroughtBack } from './combine';
import { accountSlice } from './slices/accountSlice';
import { adjustmentsSlice } from './slices/adjustmentsSlice';
import { careSlice } from './slices/careSlice';
import { checkinsSlice } from './slices/checkinsSlice';
import { checkpointSlice } from './slices/checkpointSlice';
import { dataNoticesSlice } from './slices/dataNoticesSlice';
import { deletionsSlice } from './slices/deletionsSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { guideSlice } from './slices/guideSlice';
import { parkedSlice } from './slices/parkedSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { profileSlice } from './slices/profileSlice';
import { reminderSlice } from './slices/reminderSlice';
import { routinesSlice } from './slices/routinesSlice';
import { sessionsSlice } from './slices/sessionsSlice';
import { strayPhotosSlice } from './slices/strayPhotosSlice';
import { suggestionSlice } from './slices/suggestionSlice';
import { syncReducer } from './sync/reducer';

const slicesReducer = combineSlices(
  accountSlice,
  adjustmentsSlice,
  careSlice,
  checkinsSlice,
  checkpointSlice,
  dataNoticesSlice,
  deletionsSlice,
  entitlementSlice,
  guideSlice,
  parkedSlice,
  preferencesSlice,
  profileSlice,
  reminderSlice,
  routinesSlice,
  sessionsSlice,
  strayPhotosSlice,
  suggestionSlice
);

type State = ReturnType<typeof slicesReducer>;

export function rootReducer(
  state: Partial<State> | undefined,
  action: UnknownAction
): State {
  const next = slicesReducer(state, action);
  return recordsBroughtBack.match(action)
    ? combine(next, action.payload)
    : syncReducer(next, action);
}
