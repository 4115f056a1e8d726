/** Which of her changes belong to a routine. */
import { createSelector } from '@reduxjs/toolkit';
import isEmpty from 'lodash-es/isEmpty';
import pick from 'lodash-es/pick';

import { selectPlan } from './plans';
import type { RoutineRef } from '../../types/plan';
import type { ResetChanges } from '../slices/adjustmentsSlice';
import type { RootState } from '../types';

/** What Reset would take away. Null when she has changed nothing. */
export const selectResettable = createSelector(
  [
    (state: RootState) => state.adjustments,
    (_: RootState, { routineId }: RoutineRef) => routineId,
    (state: RootState, ref: RoutineRef) => selectPlan(state, ref, true),
  ],
  (adjustments, routineId, plan): ResetChanges | null => {
    const routines = pick(adjustments.routines, routineId);
    const suggested = !plan.refused && plan.origin.kind === 'suggested' ? plan.items : [];
    const movements = pick(
      adjustments.movements,
      suggested.map(({ movementId }) => movementId)
    );
    const { items, place, targets } = routines[routineId] ?? {};
    return [items, place, targets, movements].every(isEmpty)
      ? null
      : { routines, movements };
  }
);
