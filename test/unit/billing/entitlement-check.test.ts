import type { Purchase } from '@/domain/billing/entitlement';

import { createBillingServices, createDeferred, LIFETIME, MONTHLY } from '../../support/billing';

const AFTER_EXPIRY = '2027-02-09T08:00Z';

describe('the result of a check', () => {
  test('an expired subscription brings ads back', async () => {
    const { purchases, ports } = await createBillingServices(MONTHLY);
    ports.clock.setTime(AFTER_EXPIRY);
    await purchases.checkEntitlement();
    expect(purchases.entitlement.get().adsRemoved).toBe(false);
  });

  test('a renewal extends the subscription', async () => {
    const { purchases, billing, ports } = await createBillingServices(MONTHLY);
    const expiresAt = Date.parse('2027-03-08T08:00Z');
    ports.clock.setTime(AFTER_EXPIRY);
    billing.getEntitlement.mockResolvedValue({ plan: 'monthly', expiresAt });
    await purchases.checkEntitlement();
    expect(purchases.entitlement.get()).toEqual({
      adsRemoved: true,
      plan: 'monthly',
      expiresAt,
      lastCheckedAt: Date.parse(AFTER_EXPIRY),
    });
  });

  test('a refund revokes the lifetime plan', async () => {
    const { purchases, billing } = await createBillingServices(LIFETIME);
    billing.getEntitlement.mockResolvedValue(null);
    await purchases.checkEntitlement();
    expect(purchases.entitlement.get()).toMatchObject({ adsRemoved: false, plan: null });
  });

  test('a failed check keeps the last known value, even past its expiry', async () => {
    const { purchases, billing, ports } = await createBillingServices(MONTHLY);
    const expected = purchases.entitlement.get();
    ports.clock.setTime(AFTER_EXPIRY);
    billing.getEntitlement.mockRejectedValue(new Error('store is down'));
    await purchases.checkEntitlement();
    expect(purchases.entitlement.get()).toEqual({ ...expected, adsRemoved: true });
  });

  test('a check that started before a purchase ended cannot undo it', async () => {
    const { purchases, billing } = await createBillingServices();
    const payment = createDeferred<Purchase>();
    const staleAnswer = createDeferred<null>();
    billing.purchase.mockReturnValue(payment.promise);
    billing.getEntitlement.mockReturnValue(staleAnswer.promise);
    const purchaseRequest = purchases.purchasePlan('lifetime');
    const checkRequest = purchases.checkEntitlement();
    payment.resolve(LIFETIME);
    await purchaseRequest;
    staleAnswer.resolve(null);
    await checkRequest;
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });
});

describe('the store is checked', () => {
  test('at launch', async () => {
    const { purchases, billing, waitForWrites } = await createBillingServices();
    billing.getEntitlement.mockResolvedValue(LIFETIME);
    purchases.start();
    await waitForWrites();
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });

  test.each(['offline', 'unknown'] as const)(
    'only once a network that was %s is online',
    async (status) => {
      const { purchases, billing, ports, waitForWrites } = await createBillingServices();
      ports.network.status.set(status);
      purchases.start();
      expect(billing.getEntitlement).not.toHaveBeenCalled();
      ports.network.status.set('online');
      await waitForWrites();
      expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
    },
  );

  test('on returning to the foreground', async () => {
    const { purchases, ports, waitForWrites } = await createBillingServices(MONTHLY);
    purchases.start();
    await waitForWrites();
    ports.clock.setTime(AFTER_EXPIRY);
    ports.device.returnToForeground();
    await waitForWrites();
    expect(purchases.entitlement.get().adsRemoved).toBe(false);
  });

  test('when it reports a change, such as an approved payment', async () => {
    const { purchases, billing, waitForWrites } = await createBillingServices();
    purchases.start();
    const [reportChange] = billing.subscribeToChanges.mock.calls[0]!;
    billing.getEntitlement.mockResolvedValue(MONTHLY);
    reportChange();
    await waitForWrites();
    expect(purchases.entitlement.get().adsRemoved).toBe(true);
  });
});
