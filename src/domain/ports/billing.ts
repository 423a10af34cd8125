import type { PlanId, Purchase } from '@/domain/billing/entitlement';
import type { Unsubscribe } from '@/domain/observable';

export interface Product {
  readonly plan: PlanId;
  /** Formatted by the store, with its currency. */
  readonly price: string;
}

/** `pending`: the payment awaits something outside the app, such as a parent's approval. */
export type PurchaseResult = Purchase | 'pending' | 'cancelled';

export interface BillingLinks {
  readonly termsUrl: string;
  readonly privacyUrl: string;
  readonly manageSubscriptionUrl: string;
}

/** The platform's store. A request rejects when the store refuses it or cannot be reached. */
export interface Billing {
  readonly links: BillingLinks;
  getProducts(): Promise<readonly Product[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but may ask the reader to sign in to the store. */
  restore(): Promise<Purchase | null>;
  /** Resolves with null only when the store confirms that the reader owns nothing. */
  getEntitlement(): Promise<Purchase | null>;
  /** Calls `listener` when the store reports an approval, a renewal or a refund. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
