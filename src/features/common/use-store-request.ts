import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useState } from 'react';

import type { PurchaseOutcome } from '@/services/purchase-service';

import { useSaveFailureHandler } from './use-save-failure-handler';

/** A cancelled purchase is not reported: the screen stays as it was. */
export type ReportedOutcome = Exclude<PurchaseOutcome, 'cancelled'>;

export const OUTCOME_MESSAGES: Readonly<Record<ReportedOutcome, MessageDescriptor>> = {
  owned: msg`Ads are removed`,
  notOwned: msg`No active purchase was found for this store account.`,
  pending: msg`Your payment is pending. Ads will be removed once the store confirms it.`,
  delayed: msg`Still waiting for the store. If your payment goes through, ads will be removed.`,
  unavailable: msg`Store unavailable, try later`,
};

interface StoreRequest {
  readonly isBusy: boolean;
  readonly trackRequest: (request: Promise<PurchaseOutcome>) => void;
}

export function useStoreRequest(onOutcome: (outcome: ReportedOutcome) => void): StoreRequest {
  const [isBusy, setIsBusy] = useState(false);
  const handleSaveFailure = useSaveFailureHandler();
  const trackRequest = (request: Promise<PurchaseOutcome>): void => {
    setIsBusy(true);
    request
      .finally(() => setIsBusy(false))
      .then((outcome) => {
        if (outcome !== 'cancelled') onOutcome(outcome);
      }, handleSaveFailure);
  };
  return { isBusy, trackRequest };
}
