import { type Chapter, getChapterTitle } from '@/domain/book/book';
import type { Language } from '@/domain/language';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';

import { listPrayerDays } from './fire-time';
import {
  getNotificationId,
  type NotificationRequest,
  type NotificationTrigger,
} from './notification';
import { NOTIFICATION_TEXT } from './notification-text';
import type { Reminder } from './reminder';
import { createPayload } from './reminder-link';
import { listDatedTriggers, listRepeatingTriggers, type TriggerContext } from './triggers';

// With three each, MAX_REMINDER_COUNT reminders fit in the 64 notifications of iOS.
const MIN_DATED_COUNT = 3;

export interface PlanContext extends TriggerContext {
  readonly capacity: number;
  readonly language: Language;
  readonly prayerSettings: PrayerSettings | null;
  readonly getChapter: (chapterId: number | null) => Chapter | undefined;
}

/** Requests by reminder id. A reminder that is off, or does not fit, has no entry. */
export type NotificationPlan = ReadonlyMap<string, readonly NotificationRequest[]>;

/** Returns the notifications that should be pending: at most `context.capacity`. */
export function planNotifications(
  reminders: readonly Reminder[],
  context: PlanContext,
): NotificationPlan {
  const enabledReminders = reminders.filter(({ enabled }) => enabled).sort(comparePriority);
  return new Map(
    Array.from(allocateTriggers(enabledReminders, context), ([reminder, triggers]) => [
      reminder.id,
      createRequests(reminder, triggers, context),
    ]),
  );
}

/** Scheduled reminders come first, so that adding or editing one never displaces another. */
function comparePriority(first: Reminder, second: Reminder): number {
  const getRank = ({ status }: Reminder): number => (status === 'scheduled' ? 0 : 1);
  return getRank(first) - getRank(second) || first.createdAt - second.createdAt;
}

/** A reminder gets all of its required triggers or none. The earliest dates fill what is left. */
function allocateTriggers(
  reminders: readonly Reminder[],
  context: PlanContext,
): Map<Reminder, NotificationTrigger[]> {
  const { now, prayerSettings } = context;
  const hasAnchors = reminders.some(({ prayerAnchor }) => prayerAnchor);
  const prayerDays = prayerSettings && hasAnchors ? listPrayerDays(now, prayerSettings) : null;
  const allocations = new Map<Reminder, NotificationTrigger[]>();
  const laterDates: { reminder: Reminder; timestamp: number }[] = [];
  let freeCount = context.capacity;

  for (const reminder of reminders) {
    const isDated = prayerDays !== null && reminder.prayerAnchor !== null;
    const triggers = isDated
      ? listDatedTriggers(reminder, prayerDays, context)
      : listRepeatingTriggers(reminder);
    const requiredTriggers = isDated ? triggers.slice(0, MIN_DATED_COUNT) : triggers;
    if (requiredTriggers.length > freeCount) continue;
    freeCount -= requiredTriggers.length;
    allocations.set(reminder, requiredTriggers);
    for (const trigger of triggers.slice(requiredTriggers.length)) {
      if (trigger.type === 'date') laterDates.push({ reminder, timestamp: trigger.timestamp });
    }
  }

  laterDates.sort((first, second) => first.timestamp - second.timestamp);
  for (const { reminder, timestamp } of laterDates.slice(0, freeCount)) {
    allocations.get(reminder)?.push({ type: 'date', timestamp });
  }
  return allocations;
}

function createRequests(
  reminder: Reminder,
  triggers: readonly NotificationTrigger[],
  context: PlanContext,
): NotificationRequest[] {
  const body = getBody(reminder, context);
  const renewalBody = NOTIFICATION_TEXT.renewalBody[context.language];
  const payload = createPayload(reminder);
  return triggers.map((trigger, index) => ({
    id: getNotificationId(reminder.id, trigger),
    title: reminder.label,
    body: trigger.type === 'date' && index === triggers.length - 1 ? renewalBody : body,
    trigger,
    payload,
  }));
}

function getBody(reminder: Reminder, { language, getChapter }: PlanContext): string {
  if (reminder.opensPersonalSet) return NOTIFICATION_TEXT.personalSetBody[language];
  const chapter = getChapter(reminder.chapterId);
  if (!chapter) return NOTIFICATION_TEXT.unlinkedBody[language];
  return getChapterTitle(chapter, language);
}
