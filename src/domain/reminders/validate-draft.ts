import { type } from 'arktype';

import type { Moment } from '@/domain/practice/day-schedule';
import { hasVisibleCharacter } from '@/domain/text/visible-text';

import { MAX_LABEL_LENGTH, type ReminderInput, splitMinuteOfDay } from './reminder';
import { getAnchoredMinute, parseOffset, type ReminderDraft } from './reminder-draft';

const Fields = type({
  label: type('string.trim').narrow(
    (label) => hasVisibleCharacter(label) && Array.from(label).length <= MAX_LABEL_LENGTH,
  ),
  minuteOfDay: '0 <= number.integer < 1440',
  offsetMinutes: 'number.integer',
  days: type('1 <= number.integer <= 7').array().atLeastLength(1),
});

export type DraftField = keyof typeof Fields.infer;

export type DraftValidation =
  | { readonly isValid: true; readonly input: ReminderInput }
  | { readonly isValid: false; readonly invalidFields: readonly DraftField[] };

/** arktype parses a type at its first call and compiles it at the second, delaying a save. */
export function warmUpDraftValidation(): void {
  const fields = { label: 'Label', minuteOfDay: 0, offsetMinutes: 0, days: [1] };
  Fields(fields);
  Fields(fields);
}

export function validateDraft(draft: ReminderDraft, moment: Moment): DraftValidation {
  const followsPrayer = draft.timing === 'prayer';
  const fields = Fields({
    label: draft.label,
    // Today's time is the closest fallback for a day without prayer times.
    minuteOfDay: getAnchoredMinute(draft, moment) ?? draft.minuteOfDay,
    offsetMinutes: followsPrayer ? parseOffset(draft) : 0,
    days: draft.days,
  });
  if (fields instanceof type.errors) {
    return {
      isValid: false,
      invalidFields: Array.from(fields, ({ path }) => path[0] as DraftField),
    };
  }
  const { label, minuteOfDay, offsetMinutes, days } = fields;
  const input = {
    label,
    ...splitMinuteOfDay(minuteOfDay),
    prayerAnchor: followsPrayer ? { prayer: draft.prayer, offsetMinutes } : null,
    days: [...days].sort((first, second) => first - second),
    chapterId: draft.chapterId,
    opensPersonalSet: draft.opensPersonalSet,
  };
  return { isValid: true, input };
}
