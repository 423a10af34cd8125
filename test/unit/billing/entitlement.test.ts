import fc from 'fast-check';

import { resolveEntitlement } from '@/domain/billing/entitlement';

const timestamp = fc.integer({ min: 0, max: 4e12 });
const subscriptionPlan = fc.constantFrom('monthly', 'annual');

test('a subscription removes ads until the moment it expires', () => {
  fc.assert(
    fc.property(subscriptionPlan, timestamp, fc.nat(), (plan, expiresAt, elapsedMs) => {
      const purchase = { plan, expiresAt };
      expect(resolveEntitlement(purchase, expiresAt - elapsedMs - 1).adsRemoved).toBe(true);
      expect(resolveEntitlement(purchase, expiresAt + elapsedMs).adsRemoved).toBe(false);
    }),
  );
});

test('the lifetime plan never expires, whatever date the store attaches', () => {
  fc.assert(
    fc.property(fc.option(timestamp), timestamp, (expiresAt, now) => {
      expect(resolveEntitlement({ plan: 'lifetime', expiresAt }, now)).toEqual({
        adsRemoved: true,
        plan: 'lifetime',
        expiresAt: null,
        lastCheckedAt: now,
      });
    }),
  );
});

test('a subscription without an expiry date is active, and stays a subscription', () => {
  expect(resolveEntitlement({ plan: 'annual', expiresAt: null }, 5)).toMatchObject({
    adsRemoved: true,
    plan: 'annual',
  });
});

test('owning nothing clears everything but the time of the check', () => {
  expect(resolveEntitlement(null, 5)).toEqual({
    adsRemoved: false,
    plan: null,
    expiresAt: null,
    lastCheckedAt: 5,
  });
});
