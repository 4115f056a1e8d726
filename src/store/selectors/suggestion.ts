/** What Today says about the suggestion. It follows her swaps, so it stays true. */
import { createSelector } from '@reduxjs/toolkit';

import { selectLimits } from './plans';
import { areasEmptied } from '../../services/suggestion/leftOut';
import { reasonFor } from '../../services/suggestion/reason';
import type { RootState } from '../types';

const selectProfile = (state: RootState): RootState['profile'] => state.profile;

export const selectReason = createSelector(
  [(state: RootState) => state.suggestion, selectProfile],
  (suggestion, profile) => suggestion && profile && reasonFor(suggestion, profile)
);

export const selectEmptiedAreas = createSelector(
  [selectProfile, selectLimits],
  (profile, limits) => areasEmptied(profile?.areas ?? [], limits)
);
