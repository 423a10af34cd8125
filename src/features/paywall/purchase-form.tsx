import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanId } from '@/domain/billing/entitlement';
import type { Product } from '@/domain/ports/billing';
import {
  OUTCOME_MESSAGES,
  type ReportedOutcome,
  useStoreRequest,
} from '@/features/common/use-store-request';
import type { PurchaseOutcome, PurchaseService } from '@/services/purchase-service';
import { AlertText } from '@/ui/alert-text';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { PlanPicker } from './plan-picker';
import { StoreLinks } from './store-links';

interface PurchaseFormProps {
  readonly purchases: PurchaseService;
  readonly products: readonly Product[];
  readonly initialPlan: PlanId;
}

export function PurchaseForm({
  purchases,
  products,
  initialPlan,
}: PurchaseFormProps): ReactElement {
  const { t } = useLingui();
  const [selectedPlan, setSelectedPlan] = useState(initialPlan);
  const [outcome, setOutcome] = useState<ReportedOutcome | null>(null);
  const { isBusy, trackRequest } = useStoreRequest(setOutcome);
  const showOutcome = (request: Promise<PurchaseOutcome>): void => {
    setOutcome(null);
    trackRequest(request);
  };
  return (
    <>
      <Page contentContainerStyle={styles.page}>
        <Text
          style={styles.inset}
        >{t`The whole book and every feature are free. A plan only removes the ads.`}</Text>
        <PlanPicker products={products} value={selectedPlan} onChange={setSelectedPlan} />
        <View style={styles.inset}>
          <Text variant="caption" tone="muted">
            {t`Payment is taken from your store account. A subscription renews automatically at the price shown, unless you cancel it in the store at least 24 hours before its period ends.`}
          </Text>
          <Button
            variant="secondary"
            label={t`Restore purchases`}
            disabled={isBusy}
            onPress={() => showOutcome(purchases.restorePurchases())}
          />
          <StoreLinks links={purchases.links} canManageSubscription />
        </View>
      </Page>
      <BottomBar>
        <View style={styles.action}>
          {outcome && (
            <AlertText
              message={t(OUTCOME_MESSAGES[outcome])}
              variant="caption"
              tone={outcome === 'unavailable' ? 'danger' : 'ink'}
              align="center"
            />
          )}
          <Button
            label={selectedPlan === 'lifetime' ? t`Buy` : t`Subscribe`}
            disabled={isBusy}
            onPress={() => showOutcome(purchases.purchasePlan(selectedPlan))}
          />
        </View>
        {isBusy && <Spinner label={t`Contacting the store`} />}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.lg, paddingTop: SPACE.sm },
  inset: { gap: SPACE.lg, paddingHorizontal: PAGE_MARGIN },
  action: { flex: 1, gap: SPACE.sm },
});
