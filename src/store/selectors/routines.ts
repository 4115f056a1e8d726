/** Routines as she will play them: built-in ones with her changes, today's, and her own. */
import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';
import { shallowEqual } from 'react-redux';

import { builtinRoutines, findBuiltin } from '../../catalog';
import { withItems } from '../../services/routine/facts';
import type { Limits } from '../../services/routine/limits';
import { changedItem } from '../../services/routine/targets';
import type { BuiltinRoutine, CustomRoutine, Routine } from '../../types/records';
import type { RootState } from '../types';

const NO_LIMITS: Limits = { noFloor: false, leftOut: [] };

export const selectLimits = (state: RootState): Limits => state.profile ?? NO_LIMITS;

const selectBuiltins = createSelector(
  [(state: RootState) => state.adjustments.routines],
  (changed): BuiltinRoutine[] =>
    builtinRoutines.map((routine) =>
      changed[routine.id] ? withItems(routine, changed[routine.id]) : routine
    )
);

/** For Browse: her own routines, oldest first, then the built-in ones. */
export const selectAllRoutines = createSelector(
  [(state: RootState) => state.routines, selectBuiltins],
  (own, builtins): (CustomRoutine | BuiltinRoutine)[] => [
    ...sortBy(Object.values(own), 'createdAt'),
    ...builtins,
  ]
);

export const selectSuggestedRoutine = createSelector(
  [
    (state: RootState) => state.suggestion?.routine,
    (state: RootState) => state.adjustments,
  ],
  (routine, { routines, movements }): Routine | undefined =>
    routine &&
    withItems(
      routine,
      (routines[routine.id] ?? routine.items).map((item) =>
        changedItem(item, movements[item.movementId] ?? {})
      )
    )
);

/** Undefined once a routine has been deleted. */
export const selectRoutine = (state: RootState, id: string): Routine | undefined =>
  id === state.suggestion?.routine.id
    ? selectSuggestedRoutine(state)
    : selectAllRoutines(state).find((routine) => routine.id === id);

/** Whether there is anything to reset. Her own routines have no original to go back to. */
export function selectIsAdjusted(state: RootState, id: string): boolean {
  const suggested = state.suggestion?.routine;
  const original = id === suggested?.id ? suggested : findBuiltin(id);
  const items = selectRoutine(state, id)?.items ?? [];
  return original?.items.some((item, at) => !shallowEqual(item, items[at])) ?? false;
}
