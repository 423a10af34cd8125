import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { UndoTapButton } from '@/features/common/undo-tap-button';
import { ToolButton } from '@/ui/tool-button';

import type { RecitationControls } from './use-recitation-controls';

export function BackwardTools({
  controls,
}: {
  readonly controls: RecitationControls;
}): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <ToolButton
        icon="ChevronLeft"
        isDirectional
        label={t`Previous`}
        disabled={controls.index === 0}
        onPress={controls.showPrevious}
      />
      <UndoTapButton canUndo={controls.canUndo} onUndo={controls.undoTap} />
    </>
  );
}
