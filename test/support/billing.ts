import { mock } from 'jest-mock-extended';

import type { Purchase } from '@/domain/billing/entitlement';
import type { AdSlot } from '@/domain/ports/ad-slot';
import type { Billing } from '@/domain/ports/billing';

import { createTestServices } from './test-services';

export const LIFETIME: Purchase = { plan: 'lifetime', expiresAt: null };
export const MONTHLY: Purchase = { plan: 'monthly', expiresAt: Date.parse('2027-02-08T08:00Z') };

/** Real services with a mocked store and ad slot, after the store has reported `ownedPurchase`. */
export async function createBillingServices(ownedPurchase: Purchase | null = null) {
  const billing = mock<Billing>();
  const adSlot = mock<AdSlot>();
  billing.subscribeToChanges.mockReturnValue(() => {});
  billing.getEntitlement.mockResolvedValue(ownedPurchase);
  const context = await createTestServices({ billing, adSlot });
  const purchases = context.services.purchases!;
  await purchases.checkEntitlement();
  billing.getEntitlement.mockClear();

  /** Resolves once settled store requests have been handled, and their writes committed. */
  const waitForWrites = async () => {
    await new Promise((resolve) => setImmediate(resolve));
    await context.store.write(() => {});
  };
  return { ...context, billing, adSlot, purchases, ads: context.services.ads!, waitForWrites };
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
