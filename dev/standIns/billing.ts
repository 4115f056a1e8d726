/** A fake app store with fixed prices. It runs in the browser, on a phone and in tests. */
import { createSignal } from '../../src/services/signal';
import type {
  BillingService,
  Entitlement,
  SubscriptionPlanId,
} from '../../src/types/billing';
import type { Clock, Unsubscribe } from '../../src/types/device';

export const STORE_BEHAVIOURS = [
  'succeed',
  'cancelled',
  'refused',
  'pending',
  'grace period',
  'stall',
  'fail',
] as const;
export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

export interface StoreState {
  store: StoreBehaviour;
  subscription: SubscriptionPlanId | 'none';
}

export interface StoreControls {
  read(): StoreState;
  write(changes: Partial<StoreState>): void;
  onSubscriptionChange(listener: () => void): Unsubscribe;
}

const DAY = 24 * 60 * 60_000;
const PERIODS: Record<SubscriptionPlanId, number> = {
  weekly: 7 * DAY,
  yearly: 365 * DAY,
};

export function controlsInMemory(): StoreControls {
  const state: StoreState = { store: 'succeed', subscription: 'none' };
  const subscription = createSignal(state.subscription);
  return {
    read: () => state,
    write: (changes) => subscription.set(Object.assign(state, changes).subscription),
    onSubscriptionChange: subscription.subscribe,
  };
}

export function createFakeStore(
  clock: Clock,
  { read, write, onSubscriptionChange }: StoreControls = controlsInMemory()
): BillingService {
  let awaitsApproval = false;

  async function connect(): Promise<void> {
    while (read().store === 'stall') {
      await new Promise((resolve) => setTimeout(resolve, 500));
    }
    if (read().store === 'fail') {
      throw new Error('The fake store is unreachable');
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connect();
    const { store, subscription } = read();
    const plan = subscription === 'none' ? null : subscription;
    const paidFor = plan && store !== 'grace period' ? PERIODS[plan] : -2 * DAY;
    return {
      premium: plan !== null,
      plan,
      expiresAt: plan && new Date(clock.now() + paidFor).toISOString(),
      checkedAt: new Date(clock.now()).toISOString(),
    };
  }

  return {
    getEntitlement,
    restore: async () => (read().store === 'cancelled' ? null : getEntitlement()),
    // Giving her store account a subscription approves a pending purchase.
    onChange: (listener) => onSubscriptionChange(() => awaitsApproval && listener()),
    async getProducts() {
      await connect();
      return [
        { planId: 'weekly', price: '$2.99', amount: 2.99 },
        { planId: 'yearly', price: '$39.99', amount: 39.99 },
      ];
    },
    async purchase(planId) {
      await connect();
      const { store } = read();
      awaitsApproval = store === 'pending';
      if (store === 'cancelled' || store === 'refused' || store === 'pending') {
        return { outcome: store };
      }
      write({ subscription: planId });
      return { outcome: 'purchased', entitlement: await getEntitlement() };
    },
  };
}
