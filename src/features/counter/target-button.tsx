import { useLingui } from '@lingui/react/macro';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';

import { useLocalization } from '@/features/common/use-localization';
import { Sheet } from '@/ui/sheet';
import { ToolButton } from '@/ui/tool-button';

import { TargetForm } from './target-form';

export function TargetButton({ target }: { readonly target: number }): ReactElement {
  const { t } = useLingui();
  const formattedTarget = useLocalization().formatNumber(target);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = (): void => setIsEditing(false);
  return (
    <>
      <ToolButton
        icon={Target}
        label={t`Target: ${formattedTarget}`}
        onPress={() => setIsEditing(true)}
        testID="edit-target"
      />
      {isEditing && (
        <Sheet title={t`Change the target`} onClose={closeEditor}>
          <TargetForm initialTarget={target} onSaved={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
