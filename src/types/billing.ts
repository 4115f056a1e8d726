/** Subscriptions: what the app asks of the phone's app store. */
import * as z from 'zod/mini';

export type SubscriptionPlanId = NonNullable<Entitlement['plan']>;

export interface Product {
  planId: SubscriptionPlanId;
  /** As the app store formats it, in her currency. */
  price: string;
  /** The same price as a number, to compare the plans. */
  amount: number;
}

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.nullable(z.enum(['weekly', 'yearly'])),
  expiresAt: z.nullable(z.string()),
  checkedAt: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'pending' | 'refused' };

/** Every call rejects when the app store cannot be reached. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(planId: SubscriptionPlanId): Promise<PurchaseResult>;
  /** Null when she cancels the app store's sign-in. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** The app store has news outside any call: an approval, a renewal or a refund. */
  onChange(listener: () => void): () => void;
}
