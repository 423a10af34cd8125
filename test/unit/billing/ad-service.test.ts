import type { Banner } from '@/domain/ports/ad-slot';

import { createBillingServices, createDeferred, LIFETIME } from '../../support/billing';

const BANNER: Banner = { element: {} };

async function startWithBanner() {
  const context = await createBillingServices();
  context.adSlot.load.mockResolvedValue(BANNER);
  context.ads.start();
  await context.waitForWrites();
  expect(context.ads.banner.get()).toBe(BANNER);
  return context;
}

test('a purchase removes the banner at once', async () => {
  const { ads, purchases, billing } = await startWithBanner();
  billing.purchase.mockResolvedValue(LIFETIME);
  await purchases.purchasePlan('lifetime');
  expect(ads.banner.get()).toBeNull();
});

test('going offline removes the banner', async () => {
  const { ads, ports } = await startWithBanner();
  ports.network.status.set('offline');
  expect(ads.banner.get()).toBeNull();
});

test('a failed reload removes the banner', async () => {
  const { ads, adSlot, ports, waitForWrites } = await startWithBanner();
  adSlot.load.mockRejectedValue(new Error('no fill'));
  ports.device.returnToForeground();
  await waitForWrites();
  expect(ads.banner.get()).toBeNull();
});

test('no ad is requested for a reader who has paid', async () => {
  const { ads, adSlot } = await createBillingServices(LIFETIME);
  ads.start();
  expect(adSlot.load).not.toHaveBeenCalled();
});

test('no ad is requested until the device is online', async () => {
  const { ads, adSlot, ports } = await createBillingServices();
  ports.network.status.set('offline');
  ads.start();
  expect(adSlot.load).not.toHaveBeenCalled();
  ports.network.status.set('online');
  expect(adSlot.load).toHaveBeenCalledTimes(1);
});

test('an ad that arrives after a purchase is not shown', async () => {
  const { ads, adSlot, purchases, billing, waitForWrites } = await createBillingServices();
  const response = createDeferred<Banner>();
  adSlot.load.mockReturnValue(response.promise);
  billing.purchase.mockResolvedValue(LIFETIME);
  ads.start();
  await purchases.purchasePlan('lifetime');
  response.resolve(BANNER);
  await waitForWrites();
  expect(ads.banner.get()).toBeNull();
});

test('a refund brings the banner back', async () => {
  const { ads, adSlot, purchases, billing, waitForWrites } = await createBillingServices(LIFETIME);
  adSlot.load.mockResolvedValue(BANNER);
  billing.getEntitlement.mockResolvedValue(null);
  ads.start();
  await purchases.checkEntitlement();
  await waitForWrites();
  expect(ads.banner.get()).toBe(BANNER);
});
