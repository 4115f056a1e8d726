/** Subscriptions, with our own native module. */
import { clock } from './clock';
import { timestamp } from '../services/time/clock';
import type { BillingService, Entitlement, SubscriptionPlanId } from '../types/billing';
import NativeBilling, { type StoreSubscription } from './specs/NativeBilling';

const PLANS: SubscriptionPlanId[] = ['weekly', 'yearly'];

/** The same in both app stores. */
const productIdOf = (planId: SubscriptionPlanId): string =>
  `app.lissom.premium.${planId}`;

const entryFor = <Entry extends { productId: string }>(
  planId: SubscriptionPlanId,
  entries: Entry[]
): Entry | undefined =>
  entries.find(({ productId }) => productId === productIdOf(planId));

function entitlementOf(subscriptions: StoreSubscription[]): Entitlement {
  // Play lets her hold both plans at once. The longer one counts.
  const plan = PLANS.filter((planId) => entryFor(planId, subscriptions)).pop() ?? null;
  const expiresAt = plan && entryFor(plan, subscriptions)?.expiresAt;
  return {
    premium: plan !== null,
    plan,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
    checkedAt: timestamp(clock),
  };
}

export const billing: BillingService = {
  async getProducts() {
    const products = await NativeBilling.getProducts(PLANS.map(productIdOf));
    const onSale = PLANS.flatMap((planId) => {
      const product = entryFor(planId, products);
      return product ? [{ planId, price: product.price, amount: product.amount }] : [];
    });
    if (onSale.length === 0) {
      throw new Error('The store offers neither plan');
    }
    return onSale;
  },
  async purchase(planId) {
    const productId = productIdOf(planId);
    const outcome = await NativeBilling.purchase(productId);
    if (outcome !== 'purchased') {
      return { outcome };
    }
    // She has paid, even if the app store's list is behind or cannot be read just now.
    const listed = await NativeBilling.getSubscriptions().catch(() => []);
    return { outcome, entitlement: entitlementOf([...listed, { productId }]) };
  },
  async restore() {
    const subscriptions = await NativeBilling.restore();
    return subscriptions ? entitlementOf(subscriptions) : null;
  },
  onChange(listener) {
    const subscription = NativeBilling.onChange(listener);
    return () => subscription.remove();
  },
  getEntitlement: async () => entitlementOf(await NativeBilling.getSubscriptions()),
};
