import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';

import type { Item } from '@/domain/book/item';
import { getItemShortName } from '@/domain/book/item-excerpt';
import { ItemRow } from '@/features/common/item-row';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { IconButton } from '@/ui/icon-button';
import { SwipeToRemove } from '@/ui/swipe-to-remove';

export const FavouriteRow = memo(function FavouriteRow({
  item,
}: {
  readonly item: Item;
}): ReactElement {
  const { t } = useLingui();
  const { favourites } = useServices();
  const showUndoToast = useUndoToast();
  const handleSaveFailure = useSaveFailureHandler();
  const itemName = getItemShortName(item, useLocalization().language);

  const removeFavourite = (): Promise<void> =>
    favourites.removeFavourite(item.id).then((favourite) => {
      if (!favourite) return;
      showUndoToast({
        message: t`Removed from favourites`,
        isRaised: true,
        onUndo: () => favourites.restoreFavourite(favourite),
      });
    }, handleSaveFailure);

  return (
    <SwipeToRemove onRemove={removeFavourite}>
      <ItemRow item={item} testID={`favourite-${item.id}`}>
        <IconButton
          icon="Star"
          tone="accent"
          isFilled
          label={t`Remove from favourites: ${itemName}`}
          onPress={() => void removeFavourite()}
        />
      </ItemRow>
    </SwipeToRemove>
  );
});
