import { createDefaultPrayerSettings } from '@/domain/prayer/default-settings';
import { ALL_WEEKDAYS, type Reminder, type ReminderInput } from '@/domain/reminders/reminder';

export const SIX_DAYS = [1, 2, 3, 4, 5, 6];
export const AFTER_ASR = { prayer: 'asr', offsetMinutes: 20 } as const;
export const LONDON_SETTINGS = createDefaultPrayerSettings(
  { latitude: 51.51, longitude: -0.13, timeZone: 'Europe/London', name: null },
  'GB',
);

export function createReminderInput(overrides: Partial<ReminderInput> = {}): ReminderInput {
  return {
    label: 'Dhikr',
    hour: 17,
    minute: 0,
    prayerAnchor: null,
    days: ALL_WEEKDAYS,
    chapterId: null,
    opensPersonalSet: false,
    ...overrides,
  };
}

export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    ...createReminderInput(),
    id: 'r_7',
    createdAt: 7,
    enabled: true,
    scheduledIds: [],
    status: 'not_delivered',
    ...overrides,
  };
}

export function createReminders(count: number, overrides: Partial<Reminder> = {}) {
  return Array.from({ length: count }, (_, index) =>
    createReminder({ id: `r_${index}`, createdAt: index, ...overrides }),
  );
}
