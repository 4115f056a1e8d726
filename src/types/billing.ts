/** Subscriptions: what the app asks of the phone's store. */
import type { DateTime } from './records';

export type PlanId = 'weekly' | 'yearly';

export interface Product {
  planId: PlanId;
  /** As the store formats it, in her currency. */
  price: string;
  /** The same price as a number, to compare the plans. */
  amount: number;
}

export interface Entitlement {
  premium: boolean;
  plan: PlanId | null;
  expiresAt: DateTime | null;
  checkedAt: DateTime;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'pending' | 'refused' };

/** Every call rejects when the store cannot be reached. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Null when she cancels the store's sign-in. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** The store has news outside any call: an approval, a renewal or a refund. */
  onChange(listener: () => void): () => void;
}
