import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { useUndoToast } from '@/features/common/use-undo-toast';

/** Returns a function that removes the item from the set and offers undo. It never rejects. */
export function useSetItemRemover(itemId: number): () => Promise<void> {
  const { t } = useLingui();
  const { personalSet } = useServices();
  const showUndoToast = useUndoToast();
  const handleSaveFailure = useSaveFailureHandler();
  return () =>
    personalSet.removeItem(itemId).then((entry) => {
      if (!entry) return;
      showUndoToast({
        message: t`Removed from your daily set`,
        onUndo: () => personalSet.restoreEntry(entry),
      });
    }, handleSaveFailure);
}
