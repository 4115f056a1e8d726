/** A fake app store with fixed prices. It runs in the browser, on a phone and in tests. */
import type { BillingService, Entitlement, PlanId } from '../../src/types/billing';
import type { Clock } from '../../src/types/device';

export const STORE_BEHAVIOURS = [
  'succeed',
  'cancelled',
  'refused',
  'pending',
  'stall',
  'fail',
] as const;
export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

export interface StoreState {
  store: StoreBehaviour;
  subscription: PlanId | 'none';
}

export interface StoreControls {
  read(): StoreState;
  write(changes: Partial<StoreState>): void;
}

const DAY = 24 * 60 * 60_000;
const PERIODS: Record<PlanId, number> = { weekly: 7 * DAY, yearly: 365 * DAY };

export function controlsInMemory(): StoreControls {
  const state: StoreState = { store: 'succeed', subscription: 'none' };
  return { read: () => state, write: (changes) => Object.assign(state, changes) };
}

export function createFakeStore(
  clock: Clock,
  { read, write }: StoreControls = controlsInMemory()
): BillingService {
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
    const { subscription } = read();
    const plan = subscription === 'none' ? null : subscription;
    return {
      premium: plan !== null,
      plan,
      expiresAt: plan && new Date(clock.now() + PERIODS[plan]).toISOString(),
      checkedAt: new Date(clock.now()).toISOString(),
    };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await connect();
      return [
        { planId: 'weekly', price: '$2.99' },
        { planId: 'yearly', price: '$39.99' },
      ];
    },
    async purchase(planId) {
      await connect();
      const { store } = read();
      if (store === 'cancelled' || store === 'refused' || store === 'pending') {
        return { outcome: store };
      }
      write({ subscription: planId });
      return { outcome: 'purchased', entitlement: await getEntitlement() };
    },
  };
}
