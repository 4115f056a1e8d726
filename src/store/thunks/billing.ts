/** Asks the app store about her subscription and keeps its answers. */
import type { SubscriptionPlanId } from '../../types/billing';
import { entitlementChecked } from '../slices/entitlementSlice';
import type { AppThunk } from '../types';

export type BillingOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'refused'
  | 'pending'
  | 'restoreCancelled'
  | 'nothingToRestore'
  | 'unreachable';

/** Resolves with false when no answer came that can be believed. */
export const refreshEntitlement =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { billing, online }) => {
    const before = getState().entitlement;
    const askedOnline = online.get();
    // After an error the last answer stands, for as long as it is trusted.
    const answer = await billing.getEntitlement().catch(() => null);
    // A "no" may come from the app store's offline cache, or predate a purchase made meanwhile.
    const current = askedOnline && online.get() && getState().entitlement === before;
    const believed = answer !== null && (answer.premium || current);
    if (believed) {
      dispatch(entitlementChecked(answer));
    }
    return believed;
  };

export const purchaseSubscription =
  (planId: SubscriptionPlanId): AppThunk<Promise<BillingOutcome>> =>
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
    const answer = await billing.restore().catch(() => undefined);
    if (answer === null) {
      return 'restoreCancelled';
    }
    if (!answer || (!answer.premium && !online.get())) {
      return 'unreachable';
    }
    dispatch(entitlementChecked(answer));
    return answer.premium ? 'unlocked' : 'nothingToRestore';
  };
