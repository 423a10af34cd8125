import {
  type Entitlement,
  INITIAL_ENTITLEMENT,
  PLAN_IDS,
  type PlanId,
  type Purchase,
  resolveEntitlement,
} from '@/domain/billing/entitlement';
import {
  combineUnsubscribes,
  deriveObservable,
  type Observable,
  type Unsubscribe,
} from '@/domain/observable';
import type { Billing, BillingLinks, Product } from '@/domain/ports/billing';
import type { Ports } from '@/domain/ports/ports';
import { entitlementTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

import { resolveOnTimeout } from './resolve-on-timeout';

const STORE_TIMEOUT_MS = 10_000;

/** `delayed`: the store has not yet answered a purchase, which may still succeed. */
export type PurchaseOutcome =
  'owned' | 'notOwned' | 'cancelled' | 'pending' | 'delayed' | 'unavailable';

/** Only an answer from the store changes the entitlement. A method rejects only if saving fails. */
export class PurchaseService {
  readonly entitlement: Observable<Entitlement>;
  readonly isOffline: Observable<boolean>;
  readonly links: BillingLinks;
  private lastSequenceNumber = 0;
  private savedSequenceNumber = 0;

  constructor(
    private readonly store: Store,
    private readonly billing: Billing,
    private readonly ports: Pick<Ports, 'clock' | 'device' | 'network'>,
  ) {
    const row = store.observeRow(entitlementTable, SINGLETON_KEY);
    this.entitlement = deriveObservable(row, (entitlement) => entitlement ?? INITIAL_ENTITLEMENT);
    this.isOffline = deriveObservable(ports.network.status, (status) => status === 'offline');
    this.links = billing.links;
  }

  start(): Unsubscribe {
    const checkEntitlement = (): void => void this.checkEntitlement().catch(console.error);
    checkEntitlement();
    return combineUnsubscribes([
      this.ports.network.status.subscribe(checkEntitlement),
      this.ports.device.subscribeToForeground(checkEntitlement),
      this.billing.subscribeToChanges(checkEntitlement),
    ]);
  }

  async checkEntitlement(): Promise<void> {
    if (this.ports.network.status.get() !== 'online') return;
    await this.saveQueryResult(this.billing.getEntitlement());
  }

  /** Resolves with no products when the store is unavailable. */
  async loadProducts(): Promise<Product[]> {
    if (this.isOffline.get()) return [];
    const request = this.billing.getProducts().catch(() => []);
    const products = await resolveOnTimeout(request, STORE_TIMEOUT_MS, []);
    return PLAN_IDS.flatMap((planId) => products.find(({ plan }) => plan === planId) ?? []);
  }

  async purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    if (this.isOffline.get()) return 'unavailable';
    return resolveOnTimeout(this.completePurchase(planId), STORE_TIMEOUT_MS, 'delayed');
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    if (this.isOffline.get()) return 'unavailable';
    const outcome = this.saveQueryResult(this.billing.restore());
    return resolveOnTimeout(outcome, STORE_TIMEOUT_MS, 'unavailable');
  }

  private async completePurchase(planId: PlanId): Promise<PurchaseOutcome> {
    const result = await this.billing.purchase(planId).catch(() => 'unavailable' as const);
    if (typeof result === 'string') return result;
    return this.saveEntitlement(result, ++this.lastSequenceNumber);
  }

  private saveQueryResult(query: Promise<Purchase | null>): Promise<PurchaseOutcome> {
    const sequenceNumber = ++this.lastSequenceNumber;
    return query.then(
      (purchase) => this.saveEntitlement(purchase, sequenceNumber),
      () => 'unavailable',
    );
  }

  // A query is numbered when it starts and a purchase when it ends. Closing the payment sheet
  // triggers a check, whose stale "owns nothing" must not undo the purchase.
  private async saveEntitlement(
    purchase: Purchase | null,
    sequenceNumber: number,
  ): Promise<PurchaseOutcome> {
    const entitlement = await this.store.write((transaction) => {
      if (sequenceNumber > this.savedSequenceNumber) {
        this.savedSequenceNumber = sequenceNumber;
        transaction.put(entitlementTable, resolveEntitlement(purchase, this.ports.clock.getNow()));
      }
      return transaction.get(entitlementTable, SINGLETON_KEY);
    });
    return entitlement?.adsRemoved ? 'owned' : 'notOwned';
  }
}
