/** What Today says about the suggestion. It follows her swaps, so it stays true. */
import { createSelector } from '@reduxjs/toolkit';

import { areasEmptied } from '../../services/suggestion/leftOut';
import { reasonFor } from '../../services/suggestion/reason';
import type { RootState } from '../types';
import { selectSuggestedRoutine } from './routines';

const selectProfile = (state: RootState): RootState['profile'] => state.profile;

export const selectReason = createSelector(
  [
    selectSuggestedRoutine,
    (state: RootState) => state.suggestion?.sourceId ?? null,
    selectProfile,
  ],
  (routine, sourceId, profile) =>
    routine && profile ? reasonFor({ routine, sourceId }, profile) : undefined
);

export const selectEmptiedAreas = createSelector([selectProfile], (profile) =>
  profile ? areasEmptied(profile) : []
);
