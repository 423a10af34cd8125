import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { Recitation } from '@/domain/practice/recitation';
import { Confirm } from '@/ui/confirm';
import { IconButton } from '@/ui/icon-button';

import { useServices } from './services-context';
import { useSaveFailureHandler } from './use-save-failure-handler';

interface StartAgainButtonProps {
  readonly recitation: Recitation;
  readonly onRestart?: () => void;
}

export function StartAgainButton({ recitation, onRestart }: StartAgainButtonProps): ReactElement {
  const { t } = useLingui();
  const { counting } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="RotateCcw"
        size={20}
        label={t`Start again`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirm
          title={t`Start again?`}
          message={t`Every count in this set goes back to zero.`}
          confirmLabel={t`Start again`}
          onConfirm={() =>
            void counting.restartRecitation(recitation).then(onRestart, handleSaveFailure)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
