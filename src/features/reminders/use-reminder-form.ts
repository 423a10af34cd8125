import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';

import {
  MAX_ANCHOR_OFFSET_MINUTES,
  MAX_LABEL_LENGTH,
  MAX_REMINDER_COUNT,
  type Reminder,
} from '@/domain/reminders/reminder';
import { createDraft, type ReminderDraft } from '@/domain/reminders/reminder-draft';
import type { DraftField, validateDraft } from '@/domain/reminders/validate-draft';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useObservable } from '@/features/common/use-observable';
import { SAVE_FAILURE_MESSAGE } from '@/features/common/use-save-failure-handler';
import { ReminderLimitError } from '@/services/reminders/reminders-service';

export interface ReminderFormProps {
  readonly reminder: Reminder | null;
  readonly onDirtyChange: (isDirty: boolean) => void;
  readonly onDone: () => void;
}

export interface ReminderFormState {
  readonly draft: ReminderDraft;
  /** Shown beside Save, since an invalid field may be scrolled out of view. */
  readonly formError: string | undefined;
  readonly getFieldError: (field: DraftField) => string | undefined;
  readonly updateDraft: (changes: Partial<ReminderDraft>) => void;
  readonly saveReminder: () => void;
  readonly deleteReminder: () => void;
}

export function useReminderForm(props: ReminderFormProps): ReminderFormState {
  const { reminder, onDirtyChange, onDone } = props;
  const { t } = useLingui();
  const { reminders, time } = useServices();
  const { formatNumber } = useLocalization();
  const moment = useObservable(time.moment);
  const [initialDraft] = useState(() => createDraft(reminder, formatNumber));
  const [draft, setDraft] = useState(initialDraft);
  // Set by the first invalid save. From then on, each edit is validated at once.
  const [validator, setValidator] = useState<typeof validateDraft>();
  const [writeError, setWriteError] = useState<string>();
  const isWriting = useRef(false);

  const maxLength = formatNumber(MAX_LABEL_LENGTH);
  const maxMinutes = formatNumber(MAX_ANCHOR_OFFSET_MINUTES);
  const maxCount = formatNumber(MAX_REMINDER_COUNT);
  const fieldMessages: Record<DraftField, string> = {
    label: t`Enter a label of 1 to ${maxLength} characters.`,
    minuteOfDay: t`Choose a time.`,
    offsetMinutes: t`Enter a number of minutes from 0 to ${maxMinutes}.`,
    days: t`Choose at least one day.`,
  };
  const validation = validator?.(draft, moment);
  const invalidFields = validation?.isValid === false ? validation.invalidFields : [];

  const reportFailure = (error: unknown): void => {
    isWriting.current = false;
    if (error instanceof ReminderLimitError) {
      setWriteError(t`You can have at most ${maxCount} reminders. Delete one to add another.`);
    } else {
      console.error(error);
      setWriteError(t(SAVE_FAILURE_MESSAGE));
    }
  };

  const runWrite = (write: () => Promise<unknown>): void => {
    if (isWriting.current) return;
    isWriting.current = true;
    write().then(onDone, reportFailure);
  };

  const saveDraft = async (): Promise<void> => {
    const validators = await import('@/domain/validators');
    const result = validators.validateDraft(draft, moment);
    if (!result.isValid) return setValidator(() => validators.validateDraft);
    if (!reminder) runWrite(() => reminders.addReminder(result.input));
    else runWrite(() => reminders.updateReminder(reminder.id, result.input));
  };

  return {
    draft,
    formError: invalidFields.length > 0 ? t`Check the fields marked above.` : writeError,
    getFieldError: (field) => (invalidFields.includes(field) ? fieldMessages[field] : undefined),
    updateDraft(changes) {
      const nextDraft = { ...draft, ...changes };
      setDraft(nextDraft);
      onDirtyChange(JSON.stringify(nextDraft) !== JSON.stringify(initialDraft));
    },
    saveReminder: () => void saveDraft().catch(reportFailure),
    deleteReminder() {
      if (reminder) runWrite(() => reminders.deleteReminder(reminder.id));
    },
  };
}
