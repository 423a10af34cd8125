import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ToolButton } from '@/ui/tool-button';

import { useSaveFailureHandler } from './use-save-failure-handler';

interface UndoTapButtonProps {
  readonly canUndo: boolean;
  readonly onUndo: () => Promise<void>;
}

export function UndoTapButton({ canUndo, onUndo }: UndoTapButtonProps): ReactElement {
  const { t } = useLingui();
  const handleSaveFailure = useSaveFailureHandler();
  return (
    <ToolButton
      icon="Undo2"
      isDirectional
      label={t`Take back one`}
      disabled={!canUndo}
      onPress={() => void onUndo().catch(handleSaveFailure)}
    />
  );
}
