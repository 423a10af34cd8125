export const PLAN_IDS = ['monthly', 'annual', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  readonly adsRemoved: boolean;
  readonly plan: PlanId | null;
  readonly expiresAt: number | null;
  readonly lastCheckedAt: number | null;
}

/** What the store says that the reader has bought. */
export interface Purchase {
  readonly plan: PlanId;
  /** Null does not imply the lifetime plan: Google Play gives no expiry date on the device. */
  readonly expiresAt: number | null;
}

export const INITIAL_ENTITLEMENT: Entitlement = {
  adsRemoved: false,
  plan: null,
  expiresAt: null,
  lastCheckedAt: null,
};

/** Converts an answer from the store. `purchase` is null when the reader owns nothing. */
export function resolveEntitlement(purchase: Purchase | null, now: number): Entitlement {
  if (!purchase) return { ...INITIAL_ENTITLEMENT, lastCheckedAt: now };
  const expiresAt = purchase.plan === 'lifetime' ? null : purchase.expiresAt;
  return {
    adsRemoved: expiresAt === null || expiresAt > now,
    plan: purchase.plan,
    expiresAt,
    lastCheckedAt: now,
  };
}
