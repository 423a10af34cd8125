import { useLingui } from '@lingui/react/macro';
import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';

import type { Item } from '@/domain/book/item';
import { isCountable } from '@/domain/practice/completion';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PageList } from '@/ui/page-list';

import { CollectionLinks } from './collection-links';
import { FavouriteRow } from './favourite-row';

export function FavouritesScreen(): ReactElement {
  const { t } = useLingui();
  const items = useObservable(useServices().favourites.items);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <Screen title={t`Favourites`} kind="tab">
      <PageList
        ref={listRef}
        data={items}
        renderItem={({ item }) => <FavouriteRow item={item} />}
        ListHeaderComponent={CollectionLinks}
        ListEmptyComponent={
          <EmptyState
            icon="Star"
            message={t`No favourites yet — tap the star on any supplication.`}
          />
        }
      />
      {items.some(isCountable) && (
        <BottomBar>
          <Button
            label={t`Recite`}
            onPress={() => router.navigate('/recite/favourites')}
            style={styles.button}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
