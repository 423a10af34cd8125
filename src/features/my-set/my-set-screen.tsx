import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/book/item';
import { DAILY_SET_NAMES } from '@/features/common/names';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PageList } from '@/ui/page-list';

import { RepeatSheet } from './repeat-sheet';
import { SetRow } from './set-row';

export function MySetScreen(): ReactElement {
  const { t, i18n } = useLingui();
  const items = useObservable(useServices().personalSet.items);
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const isEmpty = items.length === 0;
  const reorderButton = (
    <Button
      variant="plain"
      label={t`Reorder`}
      onPress={() => router.navigate('/my-set/reorder')}
      testID="reorder-set"
    />
  );
  return (
    <Screen title={i18n._(DAILY_SET_NAMES.personal)} actions={items.length > 1 && reorderButton}>
      <PageList
        data={items}
        renderItem={({ item }) => <SetRow item={item} onEditRepeat={setEditedItem} />}
        ListEmptyComponent={
          <EmptyState
            icon="ListChecks"
            title={t`Gather what you say every day`}
            message={t`Choose from the book, your favourites and your own supplications. Then recite them in your own order, with your own counts.`}
          />
        }
      />
      <BottomBar>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon="Plus"
          label={t`Add items`}
          onPress={() => router.navigate('/my-set/add')}
          style={styles.button}
          testID="add-to-set"
        />
        {!isEmpty && (
          <Button
            label={t`Recite`}
            onPress={() => router.navigate('/recite/my-set')}
            style={styles.button}
          />
        )}
      </BottomBar>
      {editedItem && <RepeatSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
