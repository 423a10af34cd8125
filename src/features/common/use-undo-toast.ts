import { useLingui } from '@lingui/react/macro';

import { showToast, type ToastContent } from '@/ui/toast';

import { useSaveFailureHandler } from './use-save-failure-handler';

interface UndoToast extends Pick<ToastContent, 'message' | 'isRaised'> {
  readonly onUndo: () => Promise<void>;
}

export function useUndoToast(): (toast: UndoToast) => void {
  const { t } = useLingui();
  const handleSaveFailure = useSaveFailureHandler();
  return ({ onUndo, ...content }) =>
    showToast({
      ...content,
      action: { label: t`Undo`, onPress: () => void onUndo().catch(handleSaveFailure) },
    });
}
