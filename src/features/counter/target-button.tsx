import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/features/common/services-context';
import { TargetForm } from '@/features/common/target-form';
import { useLocalization } from '@/features/common/use-localization';
import { Sheet } from '@/ui/sheet';
import { ToolButton } from '@/ui/tool-button';

export function TargetButton({ target }: { readonly target: number }): ReactElement {
  const { t } = useLingui();
  const { freeCounter } = useServices();
  const formattedTarget = useLocalization().formatNumber(target);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = (): void => setIsEditing(false);
  return (
    <>
      <ToolButton
        icon="Target"
        label={t`Target: ${formattedTarget}`}
        onPress={() => setIsEditing(true)}
        testID="edit-target"
      />
      {isEditing && (
        <Sheet title={t`Change the target`} onClose={closeEditor}>
          <TargetForm
            label={t`Target`}
            initialTarget={target}
            onSave={(value) => freeCounter.setTarget(value).then(closeEditor)}
          />
        </Sheet>
      )}
    </>
  );
}
