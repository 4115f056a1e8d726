/** What Browse lists. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectAllRoutines } from './routines';
import type { Listed } from '../../services/plan/listing';
import { routineMinutes } from '../../services/routine/facts';
import type { FindableRoutine } from '../../services/search/relevance';
import type { RootState } from '../types';

const timed = weakMapMemoize((routine: Listed, restSeconds: number): FindableRoutine => ({
  ...routine,
  minutes: routineMinutes(routine.items, restSeconds),
}));

export const selectFindableRoutines = createSelector(
  [selectAllRoutines, (state: RootState) => state.preferences.restSeconds],
  (routines, restSeconds) => routines.map((routine) => timed(routine, restSeconds))
);
