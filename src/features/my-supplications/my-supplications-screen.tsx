import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ItemRow } from '@/features/common/item-row';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useObservable } from '@/features/common/use-observable';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PageList } from '@/ui/page-list';

import { LimitNotice } from './limit-notice';

export function MySupplicationsScreen(): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  const { customItems } = useServices();
  const items = useObservable(customItems.items);
  const isFull = useObservable(customItems.isFull);
  return (
    <Screen title={t`My supplications`}>
      <PageList
        data={items}
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            caption={`×${formatNumber(item.repeat)}`}
            testID={`custom-item-${item.id}`}
          />
        )}
        ListHeaderComponent={isFull ? LimitNotice : null}
        ListEmptyComponent={
          <EmptyState
            icon="NotebookPen"
            title={t`Keep your own supplications here`}
            message={t`Write or paste any text, then count, star and share it like the others. It stays on this device, apart from the book’s chapters.`}
          />
        }
      />
      <BottomBar>
        <Button
          icon="Plus"
          label={t`Add a supplication`}
          disabled={isFull}
          onPress={() => router.navigate('/my-supplications/new')}
          style={styles.button}
          testID="add-custom-item"
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
