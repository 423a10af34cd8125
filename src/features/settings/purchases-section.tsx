import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useObservable } from '@/features/common/use-observable';
import { OUTCOME_MESSAGES, useStoreRequest } from '@/features/common/use-store-request';
import type { PurchaseService } from '@/services/purchase-service';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Spinner } from '@/ui/spinner';
import { showToast } from '@/ui/toast';

interface PurchasesSectionProps {
  readonly purchases: PurchaseService;
}

export function PurchasesSection({ purchases }: PurchasesSectionProps): ReactElement {
  const { t } = useLingui();
  const { adsRemoved } = useObservable(purchases.entitlement);
  const { isBusy, trackRequest } = useStoreRequest((outcome) =>
    showToast({ message: t(OUTCOME_MESSAGES[outcome]), isError: outcome === 'unavailable' }),
  );
  return (
    <Section title={t`Purchases`}>
      <Row
        icon={adsRemoved ? 'CircleCheck' : 'MegaphoneOff'}
        title={adsRemoved ? t(OUTCOME_MESSAGES.owned) : t`Remove ads`}
        onPress={() => router.push('/paywall')}
      />
      <Row
        icon="RefreshCw"
        title={t`Restore purchases`}
        disabled={isBusy}
        accessory={isBusy ? <Spinner label={t`Contacting the store`} /> : null}
        onPress={() => trackRequest(purchases.restorePurchases())}
      />
    </Section>
  );
}
