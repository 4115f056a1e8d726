/** Her limits, and the plan for anything that she can open or start. */
import { createSelector } from '@reduxjs/toolkit';

import { selectSession } from './sessions';
import { findBuiltin } from '../../catalog';
import type { Access } from '../../services/billing/locks';
import { NO_LIMITS, offeredPlace, usualPlace } from '../../services/plan/limits';
import { makePlan } from '../../services/plan/makePlan';
import {
  type PlanSource,
  routineSource,
  sessionSource,
  suggestionSource,
  unfinishedSource,
} from '../../services/plan/sources';
import type { Dose } from '../../services/routine/targets';
import { dosedItem } from '../../services/suggestion/dose';
import { usualChoices } from '../../services/suggestion/justToday';
import type { Limits, Plan, PlanRef, Refusal, RoutineRef } from '../../types/plan';
import type { RootState } from '../types';

export const selectLimits = createSelector(
  [
    ({ profile }: RootState) => (profile ? usualPlace(profile) : NO_LIMITS.place),
    (state: RootState) => state.care.concerns,
    (state: RootState) => state.profile?.leftOut ?? NO_LIMITS.leftOut,
    (state: RootState) => state.adjustments.gentler,
  ],
  (place, concerns, leftOut, gentler): Limits => ({
    place: offeredPlace(place, concerns),
    concerns,
    leftOut,
    gentler,
  })
);

/** `premium` depends on the time, so it is handed in. */
export const selectAccess = createSelector(
  [(state: RootState) => state.routines, (_: RootState, premium: boolean) => premium],
  (routines, premium): Access => ({ premium, customRoutines: Object.values(routines) })
);

/** What is swapped into the suggestion follows her level, as the rest of it does. */
export const selectSuggestionDose = createSelector(
  [
    (state: RootState) => state.suggestion,
    (state: RootState) => state.profile,
    selectLimits,
    (state: RootState) => state.adjustments.movements,
  ],
  (suggestion, profile, limits, ownTargets): Dose | undefined => {
    if (!suggestion || !profile) {
      return undefined;
    }
    const { level, sessionsDone } = suggestion.basis;
    const { minutes } = {
      ...usualChoices(profile, sessionsDone > 0),
      ...suggestion.justToday,
    };
    return (movement) => dosedItem(movement, { level, minutes, limits, ownTargets });
  }
);

const selectSuggestionSource = createSelector(
  [
    (state: RootState) => state.suggestion,
    ({ suggestion, profile }: RootState) => suggestion?.justToday.areas ?? profile?.areas,
    ({ suggestion, adjustments }: RootState) =>
      suggestion && adjustments.routines[suggestion.routine.id],
    (state: RootState) => state.adjustments.movements,
    selectSuggestionDose,
  ],
  (suggestion, areas, changes, targets, dose): PlanSource | undefined =>
    suggestion
      ? { ...suggestionSource(suggestion, areas ?? [], { ...changes, targets }), dose }
      : undefined
);

const selectRoutineSource = createSelector(
  [
    (state: RootState, { routineId }: RoutineRef) =>
      findBuiltin(routineId) ?? state.routines[routineId],
    (state: RootState, { routineId }: RoutineRef) =>
      state.adjustments.routines[routineId],
    (_: RootState, { place }: RoutineRef) => place,
    (state: RootState) => selectLimits(state).place,
  ],
  (routine, changes, sought, usual): PlanSource | undefined =>
    routine && routineSource(routine, changes, { sought, usual })
);

const selectSessionSource = createSelector(
  [selectSession],
  (session) => session && sessionSource(session)
);

/** Undefined once the routine or session has been deleted. */
export function selectSource(state: RootState, ref: PlanRef): PlanSource | undefined {
  if ('sessionId' in ref) {
    return selectSessionSource(state, ref.sessionId);
  }
  return ref.routineId === state.suggestion?.routine.id
    ? selectSuggestionSource(state)
    : selectRoutineSource(state, ref);
}

export const selectPlan: (
  state: RootState,
  ref: PlanRef,
  premium: boolean
) => Plan | Refusal = createSelector(
  [
    selectSource,
    selectLimits,
    (state: RootState, _: PlanRef, premium: boolean) => selectAccess(state, premium),
  ],
  makePlan
);

/** The unfinished session, within the limits and the access that she has now. */
export const selectResumePlan = createSelector(
  [(state: RootState) => state.checkpoint?.plan, selectLimits, selectAccess],
  (plan, limits, access) => makePlan(plan && unfinishedSource(plan), limits, access)
);
