/** Routines as Browse lists them: with her changes, and within her limits. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';

import { selectLimits } from './plans';
import { builtinRoutines } from '../../catalog';
import { asListed } from '../../services/plan/listing';
import type { BuiltinRoutine, CustomRoutine } from '../../types/records';
import type { RootState } from '../types';

/** A change to one routine then plans only that one again. */
const listed = weakMapMemoize(asListed<CustomRoutine | BuiltinRoutine>);

/** Her own routines, oldest first, then the built-in ones. Those that do not suit her go last. */
export const selectAllRoutines = createSelector(
  [
    (state: RootState) => state.routines,
    (state: RootState) => state.adjustments.routines,
    selectLimits,
  ],
  (own, changes, limits) =>
    sortBy(
      [...sortBy(Object.values(own), 'createdAt'), ...builtinRoutines].map((routine) =>
        listed(routine, changes[routine.id], limits)
      ),
      ({ suitsHer }) => !suitsHer
    )
);
