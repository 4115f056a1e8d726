/**
 * Our own bridge to StoreKit 2 and Play Billing. Codegen makes its native interfaces from
 * this file. Every call rejects when the store cannot be reached.
 */
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type StoreProduct = { productId: string; price: string; amount: number };

export type StoreSubscription = {
  productId: string;
  /** Milliseconds since the epoch. Play tells only a server. */
  expiresAt?: number;
};

export interface Spec extends TurboModule {
  /** Leaves out the ids that the store does not know. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled' | 'pending' | 'refused'>;
  /** Those that are paid for and have not ended. Offline, the store's cache answers. */
  getSubscriptions(): Promise<StoreSubscription[]>;
  /** The same, after asking the store afresh. On iOS she may have to sign in: null if she cancels. */
  restore(): Promise<StoreSubscription[] | null>;
  /** A transaction has arrived, perhaps outside any purchase call. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LissomBilling');
