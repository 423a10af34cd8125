export const PLAN_IDS = ['monthly', 'annual', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  readonly adsRemoved: boolean;
  readonly plan: PlanId | null;
  readonly expiresAt: number | null;
  readonly lastCheckedAt: number | null;
}
