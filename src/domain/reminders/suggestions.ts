import { getChapterView } from '@/domain/practice/daily-set';

import { ALL_WEEKDAYS, MAX_REMINDER_COUNT, type ReminderInput } from './reminder';
import { getLinkedSetId } from './reminder-link';

const SUGGESTED_SET_IDS = ['morning', 'evening', 'sleep'] as const;

export type SuggestedSetId = (typeof SUGGESTED_SET_IDS)[number];

const SUGGESTED_TIMES = {
  morning: { hour: 7, prayerAnchor: { prayer: 'fajr', offsetMinutes: 20 } },
  evening: { hour: 17, prayerAnchor: { prayer: 'asr', offsetMinutes: 20 } },
  sleep: { hour: 22, prayerAnchor: null },
} as const;

/** Returns the suggested sets that have no reminder yet. */
export function listSuggestedSets(reminders: readonly ReminderInput[]): SuggestedSetId[] {
  if (reminders.length >= MAX_REMINDER_COUNT) return [];
  const linkedSetIds = reminders.map(getLinkedSetId);
  return SUGGESTED_SET_IDS.filter((setId) => !linkedSetIds.includes(setId));
}

export function createSuggestion(
  setId: SuggestedSetId,
  label: string,
  hasPrayerTimes: boolean,
): ReminderInput {
  const { hour, prayerAnchor } = SUGGESTED_TIMES[setId];
  return {
    label,
    hour,
    minute: 0,
    prayerAnchor: hasPrayerTimes ? prayerAnchor : null,
    days: ALL_WEEKDAYS,
    chapterId: getChapterView(setId).chapterId,
    opensPersonalSet: false,
  };
}
