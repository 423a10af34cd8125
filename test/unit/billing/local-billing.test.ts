import { LocalBilling } from '../../../dev/local-billing';
import { FakeClock } from '../../support/fake-ports';
import { createTestServices } from '../../support/test-services';

async function restartAfterLifetimePurchase() {
  const clock = new FakeClock();
  const { services, connection } = await createTestServices({ billing: new LocalBilling(clock) });
  await services.purchases!.purchasePlan('lifetime');
  const billing = new LocalBilling(clock);
  return { billing, connection };
}

test('after a restart, the purchase is read from the app’s database', async () => {
  const { billing, connection } = await restartAfterLifetimePurchase();
  billing.loadSavedPurchase(connection);
  expect(await billing.getEntitlement()).toEqual({ plan: 'lifetime', expiresAt: null });
});

test('an account state set at launch overrides the saved purchase', async () => {
  const { billing, connection } = await restartAfterLifetimePurchase();
  billing.setAccountState('nothing');
  billing.loadSavedPurchase(connection);
  expect(await billing.getEntitlement()).toBeNull();
});
