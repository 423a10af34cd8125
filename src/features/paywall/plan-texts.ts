import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { PlanId } from '@/domain/billing/entitlement';

export const PLAN_TEXTS: Readonly<Record<PlanId, Record<'name' | 'period', MessageDescriptor>>> = {
  monthly: { name: msg`Monthly`, period: msg`Charged every month until you cancel` },
  annual: { name: msg`Annual`, period: msg`Charged every year until you cancel` },
  lifetime: { name: msg`Lifetime`, period: msg`One payment, with no renewal` },
};
