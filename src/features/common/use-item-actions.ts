import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import type { Item } from '@/domain/book/item';
import { isCountable } from '@/domain/practice/completion';
import type { Step } from '@/domain/practice/recitation';
import type { Glyph } from '@/ui/icon';
import { showToast } from '@/ui/toast';

import { useServices } from './services-context';
import { useItemSharing } from './use-item-sharing';
import { useSelector } from './use-observable';
import { useSaveFailureHandler } from './use-save-failure-handler';

export interface ItemAction {
  readonly name: string;
  readonly label: string;
  readonly icon: Glyph;
  readonly isActive?: boolean;
  readonly run: () => void;
}

function useFavouriteAction(item: Item): ItemAction {
  const { t } = useLingui();
  const { favourites } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const isActive = useSelector(favourites.byItemId, (byItemId) => byItemId.has(item.id));
  return {
    name: 'star',
    label: isActive ? t`Remove from favourites` : t`Add to favourites`,
    icon: 'Star',
    isActive,
    run() {
      const write = isActive
        ? favourites.removeFavourite(item.id)
        : favourites.addFavourite(item.id);
      write.catch(handleSaveFailure);
    },
  };
}

function usePersonalSetAction(item: Item): ItemAction {
  const { t } = useLingui();
  const { personalSet } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const isInSet = useSelector(personalSet.byItemId, (byItemId) => byItemId.has(item.id));
  return {
    name: 'personal-set',
    label: isInSet ? t`Remove from my daily set` : t`Add to my daily set`,
    icon: isInSet ? 'ListMinus' : 'ListPlus',
    run() {
      const write = isInSet ? personalSet.removeItem(item.id) : personalSet.addItem(item);
      const message = isInSet ? t`Removed from your daily set` : t`Added to your daily set`;
      write.then(() => showToast({ message }), handleSaveFailure);
    },
  };
}

/** `primary` actions have buttons on the card; `secondary` ones are in its menu. */
export function useItemActions({ item, set }: Step): Record<'primary' | 'secondary', ItemAction[]> {
  const { t } = useLingui();
  const { shareText, shareWithMeaning, copyText } = useItemSharing(item);
  const personalSetAction = usePersonalSetAction(item);
  const occasionQuery = set.occasion ? `&occasion=${set.occasion}` : '';
  const openCounter = (): void => router.navigate(`/counter?item=${item.id}${occasionQuery}`);
  const openPicture = (): void => router.navigate(`/share-picture?item=${item.id}`);

  const primary: ItemAction[] = [
    useFavouriteAction(item),
    { name: 'share', label: t`Share`, icon: 'Share2', run: shareText },
    { name: 'copy', label: t`Copy`, icon: 'Copy', run: copyText },
  ];
  const secondary: ItemAction[] = [
    { name: 'share-picture', label: t`Share as a picture`, icon: 'Image', run: openPicture },
  ];
  if (item.meaning !== null) {
    secondary.push({
      name: 'share-meaning',
      label: t`Share with the meaning`,
      icon: 'Languages',
      run: shareWithMeaning,
    });
  }
  if (isCountable(item)) {
    primary.push({ name: 'counter', label: t`Count`, icon: 'PrayerBeads', run: openCounter });
    secondary.push(personalSetAction);
  }
  return { primary, secondary };
}
