import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { useCallback } from 'react';

import { showToast } from '@/ui/toast';

export const SAVE_FAILURE_MESSAGE = msg`That could not be saved. Check your device’s free space and try again.`;

/** Returns the `catch` handler for any write that the reader started. */
export function useSaveFailureHandler(): (error: unknown) => void {
  const { i18n } = useLingui();
  return useCallback(
    (error) => {
      console.error(error);
      showToast({ message: i18n._(SAVE_FAILURE_MESSAGE), isError: true });
    },
    [i18n],
  );
}
