import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { PlanId } from '@/domain/billing/entitlement';

export const PLAN_TEXTS: Readonly<Record<PlanId, Record<'name' | 'period', MessageDescriptor>>> = {
  monthly: { name: msg`Monthly`, period: msg`Renews every month until cancelled` },
  annual: { name: msg`Annual`, period: msg`Renews every year until cancelled` },
  lifetime: { name: msg`Lifetime`, period: msg`One payment, with no renewal` },
};
