import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';

import type { DeliveryProblem } from '@/domain/reminders/delivery';
import { getNextFireTime } from '@/domain/reminders/fire-time';
import type { Reminder } from '@/domain/reminders/reminder';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { Text, type Tone } from '@/ui/text';

import { useReminderText } from './use-reminder-text';

const PROBLEM_MESSAGES: Readonly<Record<DeliveryProblem, MessageDescriptor>> = {
  permission: msg`Not delivered: notifications are not allowed.`,
  capacity: msg`Not delivered: your phone has no room for more notifications. Switch another reminder off, or choose every day, which takes the least room.`,
  error: msg`Not delivered: it could not be scheduled.`,
};

/** When a reminder fires next, or why it will not. */
export const DeliveryStatus = memo(function DeliveryStatus({
  reminder,
}: {
  readonly reminder: Reminder;
}): ReactElement {
  const { t } = useLingui();
  const { reminderSync, time } = useServices();
  const { formatNextTime } = useReminderText();
  const report = useObservable(reminderSync.report);
  const moment = useObservable(time.moment);

  const getStatus = (): { message: string; tone: Tone } => {
    if (!reminder.enabled) return { message: t`Switched off`, tone: 'muted' };
    const problem = report?.problems.get(reminder.id);
    if (problem) return { message: t(PROBLEM_MESSAGES[problem]), tone: 'danger' };
    const fireTimes = (report?.plan.get(reminder.id) ?? []).flatMap(
      ({ trigger }) => getNextFireTime(trigger, moment.now, moment.timeZone) ?? [],
    );
    if (reminder.status !== 'scheduled' || fireTimes.length === 0) {
      return { message: t`Scheduling…`, tone: 'muted' };
    }
    return { message: formatNextTime(Math.min(...fireTimes), moment), tone: 'accent' };
  };

  const { message, tone } = getStatus();
  return (
    <Text variant="caption" tone={tone}>
      {message}
    </Text>
  );
});
