/** Asks the store about her subscription and keeps its answers. */
import type { PlanId } from '../../types/billing';
import { entitlementChecked } from '../slices/entitlementSlice';
import type { AppThunk } from '../types';

export type BillingOutcome =
  'unlocked' | 'cancelled' | 'refused' | 'pending' | 'nothingToRestore' | 'unreachable';

export const refreshEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { billing, online }) => {
    const before = getState().entitlement;
    const askedOnline = online.get();
    // After an error the last answer stands, for as long as it is trusted.
    const answer = await billing.getEntitlement().catch(() => null);
    // A "no" may come from the store's offline cache, or predate a purchase made meanwhile.
    const current = askedOnline && online.get() && getState().entitlement === before;
    if (answer && (answer.premium || current)) {
      dispatch(entitlementChecked(answer));
    }
  };

export const purchasePlan =
  (planId: PlanId): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(planId).catch(() => null);
    if (result?.outcome !== 'purchased') {
      return result?.outcome ?? 'unreachable';
    }
    dispatch(entitlementChecked(result.entitlement));
    return 'unlocked';
  };

export const restorePurchases =
  (): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _getState, { billing, online }) => {
    const answer = await billing.restore().catch(() => null);
    if (!answer || (!answer.premium && !online.get())) {
      return 'unreachable';
    }
    dispatch(entitlementChecked(answer));
    return answer.premium ? 'unlocked' : 'nothingToRestore';
  };
