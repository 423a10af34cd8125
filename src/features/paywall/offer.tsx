import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_MESSAGES } from '@/features/common/use-store-request';
import type { PurchaseService } from '@/services/purchase-service';
import { AlertText } from '@/ui/alert-text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { Spinner } from '@/ui/spinner';

import { PurchaseForm } from './purchase-form';
import { useProducts } from './use-products';

export function Offer({ purchases }: { readonly purchases: PurchaseService }): ReactElement {
  const { t } = useLingui();
  const { products, reloadProducts } = useProducts(purchases);
  if (!products) {
    return (
      <View style={styles.loading}>
        <Spinner label={t`Contacting the store`} />
      </View>
    );
  }
  const [firstProduct] = products;
  if (!firstProduct) {
    return (
      <Page>
        <EmptyState icon="CloudOff">
          <AlertText variant="heading" align="center" message={t(OUTCOME_MESSAGES.unavailable)} />
          <Button variant="secondary" label={t`Try again`} onPress={reloadProducts} />
        </EmptyState>
      </Page>
    );
  }
  return <PurchaseForm purchases={purchases} products={products} initialPlan={firstProduct.plan} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
