/** Plans as they are at this moment, for thunks and for the handler of a tap. */
import { isPremium } from '../../services/billing/entitlement';
import type { Plan, PlanRef, Refusal } from '../../types/plan';
import { selectPlan, selectResumePlan } from '../selectors/plans';
import type { AppThunk } from '../types';

export const hasPremium =
  (): AppThunk<boolean> =>
  (_, getState, { clock }) =>
    isPremium(getState().entitlement, clock.now());

export const planFor =
  (ref: PlanRef): AppThunk<Plan | Refusal> =>
  (dispatch, getState) =>
    selectPlan(getState(), ref, dispatch(hasPremium()));

export const planToResume = (): AppThunk<Plan | Refusal> => (dispatch, getState) =>
  selectResumePlan(getState(), dispatch(hasPremium()));
