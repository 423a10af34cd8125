import { useLingui } from '@lingui/react/macro';

import type { Item } from '@/domain/book/item';
import { formatShareText } from '@/domain/sharing/share-text';
import { showToast } from '@/ui/toast';

import { useServices } from './services-context';

interface ItemSharing {
  readonly shareText: () => void;
  readonly shareWithMeaning: () => void;
  readonly copyText: () => void;
}

export function useItemSharing(item: Item): ItemSharing {
  const { t } = useLingui();
  const { library, settings, textSharing } = useServices();

  const formatText = (includesMeaning: boolean): string =>
    formatShareText(item, library.getChapter(item.chapterId), {
      ...settings.current.get(),
      includesMeaning,
    });

  const copyToClipboard = (text: string): void => {
    textSharing.copyText(text).then(
      () => showToast({ message: t`Copied` }),
      () => showToast({ message: t`The text could not be copied.`, isError: true }),
    );
  };

  const openShareSheet = (text: string): void => {
    if (!textSharing.canShare()) return copyToClipboard(text);
    textSharing
      .shareText(text)
      .catch(() => showToast({ message: t`The text could not be shared.`, isError: true }));
  };

  return {
    shareText: () => openShareSheet(formatText(false)),
    shareWithMeaning: () => openShareSheet(formatText(true)),
    copyText: () => copyToClipboard(formatText(false)),
  };
}
