import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Confirm } from '@/ui/confirm';
import { ToolButton } from '@/ui/tool-button';

export function ResetButton({ onReset }: { readonly onReset: () => Promise<void> }): ReactElement {
  const { t } = useLingui();
  const handleSaveFailure = useSaveFailureHandler();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ToolButton icon="RotateCcw" label={t`Reset`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Confirm
          title={t`Reset the count to zero?`}
          confirmLabel={t`Reset`}
          onConfirm={() => void onReset().catch(handleSaveFailure)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
