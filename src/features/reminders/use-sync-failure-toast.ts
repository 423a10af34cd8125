import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';

import { deriveObservable } from '@/domain/observable';
import { useServices } from '@/features/common/services-context';
import { showToast } from '@/ui/toast';

/** Reports each new scheduling failure once, on whichever screen is showing. */
export function useSyncFailureToast(): void {
  const { t } = useLingui();
  const { report } = useServices().reminderSync;
  useEffect(() => {
    const failedIds = deriveObservable(report, (value) => value?.failedIds.join() ?? '');
    return failedIds.subscribe(() => {
      if (failedIds.get() === '') return;
      const message = t`Your reminders are saved, but some notifications could not be updated.`;
      showToast({ message, isError: true });
    });
  }, [report, t]);
}
