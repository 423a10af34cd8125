import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { Reminder } from '@/domain/reminders/reminder';
import { Confirm } from '@/ui/confirm';
import { Sheet } from '@/ui/sheet';

import { ReminderForm } from './reminder-form';

interface ReminderEditorProps {
  /** Null adds a reminder. */
  readonly reminder: Reminder | null;
  readonly onClose: () => void;
}

export function ReminderEditor({ reminder, onClose }: ReminderEditorProps): ReactElement {
  const { t } = useLingui();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={reminder ? t`Edit reminder` : t`New reminder`}
      hasUnsavedInput={isDirty}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <ReminderForm reminder={reminder} onDirtyChange={setIsDirty} onDone={onClose} />
      {isConfirmingDiscard && (
        <Confirm
          title={t`Discard your changes?`}
          confirmLabel={t`Discard`}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
