import { useLingui } from '@lingui/react/macro';

import type { TapOutcome } from '@/services/tap-feedback';
import { announceMessage } from '@/ui/announce';

import { useSaveFailureHandler } from './use-save-failure-handler';

type TapReporter = (tap: Promise<TapOutcome>, onCompletion?: () => void) => void;

/** Tells the reader when a tap fails to save or completes something. Other taps are quiet. */
export function useTapReporter(): TapReporter {
  const { t } = useLingui();
  const handleSaveFailure = useSaveFailureHandler();
  return (tap, onCompletion) => {
    tap.then((outcome) => {
      if (outcome === 'ignored' || outcome === 'counted') return;
      announceMessage(outcome === 'setCompleted' ? t`Set completed` : t`Completed`);
      onCompletion?.();
    }, handleSaveFailure);
  };
}
