import type { PlanId, Purchase } from '@/domain/billing/entitlement';
import { createObservable, type Unsubscribe } from '@/domain/observable';
import type { Billing, Product, PurchaseResult } from '@/domain/ports/billing';
import type { Clock } from '@/domain/ports/clock';
import { DAY_MS } from '@/domain/time/day-key';
import type { Connection } from '@/storage/connection';
import { entitlementTable } from '@/storage/reader-tables';
import { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

export const STORE_MODES = [
  'succeed',
  'cancel',
  'refuse',
  'pending',
  'late',
  'hang',
  'down',
] as const;
export const ACCOUNT_STATES = ['nothing', 'monthly', 'annual', 'lifetime', 'expired'] as const;
const PAYMENT_DELAY_MS = 15_000;

const PRODUCTS: readonly Product[] = [
  { plan: 'monthly', price: '$0.99' },
  { plan: 'annual', price: '$5.99' },
  { plan: 'lifetime', price: '$14.99' },
];

const PERIOD_DAYS = { monthly: 30, annual: 365 };

/** A store that charges nothing. Between launches, the app's entitlement row is its only record. */
export class LocalBilling implements Billing {
  readonly links = {
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    manageSubscriptionUrl: 'https://example.com/subscriptions',
  };
  mode: (typeof STORE_MODES)[number] = 'succeed';
  private savedPurchase: Purchase | null = null;
  /** Undefined until the account changes during this launch. */
  private readonly changedPurchase = createObservable<Purchase | null | undefined>(undefined);

  constructor(private readonly clock: Clock) {}

  loadSavedPurchase(connection: Connection): void {
    const row = new Store(connection).get(entitlementTable, SINGLETON_KEY);
    this.savedPurchase = row?.plan ? { plan: row.plan, expiresAt: row.expiresAt } : null;
  }

  setAccountState(state: (typeof ACCOUNT_STATES)[number]): void {
    if (state === 'nothing') {
      this.changedPurchase.set(null);
    } else if (state === 'expired') {
      this.changedPurchase.set({ plan: 'monthly', expiresAt: this.clock.getNow() - DAY_MS });
    } else {
      this.grantPlan(state);
    }
  }

  async getProducts(): Promise<readonly Product[]> {
    await this.simulateConnection();
    return PRODUCTS;
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.simulateConnection();
    switch (this.mode) {
      case 'cancel':
        return 'cancelled';
      case 'refuse':
        throw new Error(`LocalBilling rejected the purchase of plan "${planId}": mode is "refuse"`);
      case 'pending':
        setTimeout(() => this.grantPlan(planId), PAYMENT_DELAY_MS);
        return 'pending';
      case 'late':
        await new Promise((resolve) => setTimeout(resolve, PAYMENT_DELAY_MS));
        return this.grantPlan(planId);
      default:
        return this.grantPlan(planId);
    }
  }

  restore(): Promise<Purchase | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Purchase | null> {
    await this.simulateConnection();
    const changedPurchase = this.changedPurchase.get();
    return changedPurchase === undefined ? this.savedPurchase : changedPurchase;
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.changedPurchase.subscribe(listener);
  }

  private grantPlan(plan: PlanId): Purchase {
    const expiresAt = plan === 'lifetime' ? null : this.clock.getNow() + PERIOD_DAYS[plan] * DAY_MS;
    const purchase = { plan, expiresAt };
    this.changedPurchase.set(purchase);
    return purchase;
  }

  private async simulateConnection(): Promise<void> {
    if (this.mode === 'down') throw new Error('LocalBilling rejected the request: mode is "down"');
    if (this.mode === 'hang') await new Promise(() => {});
  }
}
