import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/book/item';
import { ItemCard } from '@/features/common/item-card';
import { navigateBack } from '@/features/common/navigation';
import { ReadingScreen } from '@/features/common/reading-screen';
import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { useServices } from '@/features/common/services-context';
import { useSelector } from '@/features/common/use-observable';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { Page } from '@/ui/page';

function CustomItemCard({ item }: { readonly item: Item }): ReactElement {
  const { practice } = useServices();
  const step = useMemo(() => practice.getItemStep(item, null), [practice, item]);
  return <ItemCard step={step} />;
}

export function CustomItemScreen(): ReactElement {
  const { t } = useLingui();
  const { library, customItems } = useServices();
  const showUndoToast = useUndoToast();
  const handleSaveFailure = useSaveFailureHandler();
  const itemId = Number(useLocalSearchParams<{ id: string }>().id);
  const item = useSelector(library.customItems, (items) =>
    items.has(itemId) ? library.getItem(itemId) : undefined,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteItem = async (): Promise<void> => {
    setIsDeleting(true);
    try {
      const deletedItem = await customItems.deleteItem(itemId);
      navigateBack();
      showUndoToast({
        message: t`Supplication deleted`,
        onUndo: () => customItems.restoreItem(deletedItem),
      });
    } catch (error) {
      setIsDeleting(false);
      handleSaveFailure(error);
    }
  };

  if (!item && !isDeleting) return <RedirectToIndex />;
  return (
    <ReadingScreen title={t`My supplications`}>
      <Page>{item && <CustomItemCard item={item} />}</Page>
      <BottomBar>
        <Button
          variant="secondary"
          icon="Pencil"
          label={t`Edit`}
          disabled={isDeleting}
          onPress={() => router.navigate(`/my-supplications/edit?item=${itemId}`)}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="Trash"
          label={t`Delete`}
          disabled={isDeleting}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </BottomBar>
      {/* Undo alone is not enough: it ends at the next navigation, which a double tap can cause. */}
      {isConfirming && (
        <Confirm
          title={t`Delete this supplication?`}
          confirmLabel={t`Delete`}
          isDestructive
          onConfirm={() => void deleteItem()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ReadingScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
