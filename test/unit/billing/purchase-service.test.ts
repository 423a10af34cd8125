import type { Purchase } from '@/domain/billing/entitlement';

import { createBillingServices, createDeferred, LIFETIME, MONTHLY } from '../../support/billing';

/** Starts a request, and returns its result after ten simulated seconds. */
async function runUntilTimeout<Result>(startRequest: () => Promise<Result>) {
  jest.useFakeTimers();
  const request = startRequest();
  jest.advanceTimersByTime(10_000);
  jest.useRealTimers();
  return request;
}

describe('loadProducts', () => {
  test('orders the products by plan', async () => {
    const { purchases, billing } = await createBillingServices();
    billing.getProducts.mockResolvedValue([
      { plan: 'lifetime', price: '£9' },
      { plan: 'monthly', price: '£1' },
    ]);
    expect((await purchases.loadProducts()).map(({ price }) => price)).toEqual(['£1', '£9']);
  });

  test('returns none when the store refuses', async () => {
    const { purchases, billing } = await createBillingServices();
    billing.getProducts.mockRejectedValue(new Error('store is down'));
    expect(await purchases.loadProducts()).toEqual([]);
  });

  test('returns none after the timeout', async () => {
    const { purchases, billing } = await createBillingServices();
    billing.getProducts.mockReturnValue(new Promise(() => {}));
    expect(await runUntilTimeout(() => purchases.loadProducts())).toEqual([]);
  });
});

describe('purchasePlan', () => {
  test('saves a successful purchase', async () => {
    const { purchases, billing, restartServices } = await createBillingServices();
    billing.purchase.calledWith('monthly').mockResolvedValue(MONTHLY);
    expect(await purchases.purchasePlan('monthly')).toBe('owned');
    expect(restartServices().purchases!.entitlement.get()).toMatchObject({
      ...MONTHLY,
      adsRemoved: true,
    });
  });

  test.each(['cancelled', 'pending'] as const)('keeps ads after a %s purchase', async (result) => {
    const { purchases, billing } = await createBillingServices();
    billing.purchase.mockResolvedValue(result);
    expect(await purchases.purchasePlan('annual')).toBe(result);
    expect(purchases.entitlement.get().adsRemoved).toBe(false);
  });

  test('reports a refusal', async () => {
    const { purchases, billing } = await createBillingServices();
    billing.purchase.mockRejectedValue(new Error('card declined'));
    expect(await purchases.purchasePlan('annual')).toBe('unavailable');
  });

  test('saves a purchase that succeeds after the timeout', async () => {
    const { purchases, billing, waitForWrites } = await createBillingServices();
    const payment = createDeferred<Purchase>();
    billing.purchase.mockReturnValue(payment.promise);
    expect(await runUntilTimeout(() => purchases.purchasePlan('lifetime'))).toBe('delayed');
    payment.resolve(LIFETIME);
    await waitForWrites();
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });

  test('rejects when the purchase cannot be saved, and the next check recovers it', async () => {
    const { purchases, billing, connection } = await createBillingServices();
    billing.purchase.mockResolvedValue(LIFETIME);
    billing.getEntitlement.mockResolvedValue(LIFETIME);
    jest.spyOn(connection, 'commit').mockRejectedValueOnce(new Error('disk full'));
    await expect(purchases.purchasePlan('lifetime')).rejects.toThrow('disk full');
    await purchases.checkEntitlement();
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });
});

describe('restorePurchases', () => {
  test('saves the purchase that the store finds', async () => {
    const { purchases, billing } = await createBillingServices();
    billing.restore.mockResolvedValue(LIFETIME);
    expect(await purchases.restorePurchases()).toBe('owned');
    expect(purchases.entitlement.get().plan).toBe('lifetime');
  });

  test('clears the entitlement when the reader owns nothing', async () => {
    const { purchases, billing } = await createBillingServices(MONTHLY);
    billing.restore.mockResolvedValue(null);
    expect(await purchases.restorePurchases()).toBe('notOwned');
    expect(purchases.entitlement.get().adsRemoved).toBe(false);
  });

  test('keeps the entitlement when the store refuses', async () => {
    const { purchases, billing } = await createBillingServices(MONTHLY);
    billing.restore.mockRejectedValue(new Error('store is down'));
    expect(await purchases.restorePurchases()).toBe('unavailable');
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });

  test('saves an answer that arrives after the timeout', async () => {
    const { purchases, billing, waitForWrites } = await createBillingServices();
    const answer = createDeferred<Purchase>();
    billing.restore.mockReturnValue(answer.promise);
    expect(await runUntilTimeout(() => purchases.restorePurchases())).toBe('unavailable');
    answer.resolve(LIFETIME);
    await waitForWrites();
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });
});

test('no request reaches the store while offline', async () => {
  const { purchases, billing, ports } = await createBillingServices();
  ports.network.status.set('offline');
  expect(await purchases.loadProducts()).toEqual([]);
  expect(await purchases.purchasePlan('lifetime')).toBe('unavailable');
  expect(await purchases.restorePurchases()).toBe('unavailable');
  expect(billing.getProducts).not.toHaveBeenCalled();
  expect(billing.purchase).not.toHaveBeenCalled();
  expect(billing.restore).not.toHaveBeenCalled();
});
