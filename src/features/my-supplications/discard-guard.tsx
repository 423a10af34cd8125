import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Confirm } from '@/ui/confirm';

import { useBrowserExitGuard } from './use-browser-exit-guard';

/** Asks before any button, gesture or link removes a screen that has unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  readonly hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  useBrowserExitGuard(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <Confirm
      title={t`Discard what you typed?`}
      message={t`It has not been saved.`}
      confirmLabel={t`Discard`}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
