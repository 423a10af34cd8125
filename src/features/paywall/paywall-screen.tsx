import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import type { PurchaseService } from '@/services/purchase-service';

import { Offer } from './offer';
import { OwnedPlan } from './owned-plan';

function Paywall({ purchases }: { readonly purchases: PurchaseService }): ReactElement {
  const { t } = useLingui();
  const { adsRemoved, plan, expiresAt } = useObservable(purchases.entitlement);
  return (
    <Screen kind="modal" title={t`Remove ads`}>
      {adsRemoved && plan ? (
        <OwnedPlan plan={plan} expiresAt={expiresAt} links={purchases.links} />
      ) : (
        <Offer purchases={purchases} />
      )}
    </Screen>
  );
}

export function PaywallScreen(): ReactElement {
  const { purchases } = useServices();
  return purchases ? <Paywall purchases={purchases} /> : <RedirectToIndex />;
}
