import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useServices } from '@/features/common/services-context';
import { useSelector } from '@/features/common/use-observable';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { IconButton } from '@/ui/icon-button';

export function PinButton({ chapterId }: { readonly chapterId: number }): ReactElement {
  const { t } = useLingui();
  const { pinnedChapters } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const isPinned = useSelector(pinnedChapters.chapters, (chapters) =>
    chapters.some(({ id }) => id === chapterId),
  );
  const togglePin = (): void => {
    const write = isPinned
      ? pinnedChapters.unpinChapter(chapterId)
      : pinnedChapters.pinChapter(chapterId);
    write.catch(handleSaveFailure);
  };
  return (
    <IconButton
      icon="Pin"
      size={20}
      label={isPinned ? t`Unpin from the Index` : t`Pin to the Index`}
      tone={isPinned ? 'accent' : 'muted'}
      isFilled={isPinned}
      onPress={togglePin}
      testID="pin-chapter"
    />
  );
}
