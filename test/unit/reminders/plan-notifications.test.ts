import { createDefaultPrayerSettings } from '@/domain/prayer/default-settings';
import { calculatePrayerTimes } from '@/domain/prayer/prayer-times';
import { getNextFireTime } from '@/domain/reminders/fire-time';
import { getNotificationPath } from '@/domain/reminders/notification';
import { type PlanContext, planNotifications } from '@/domain/reminders/plan-notifications';
import type { Reminder } from '@/domain/reminders/reminder';
import { getUtcDay, MINUTE_MS } from '@/domain/time/day-key';

import { book } from '../../support/book';
import {
  AFTER_ASR,
  createReminder,
  createReminders,
  LONDON_SETTINGS,
  SIX_DAYS,
} from '../../support/reminders';

// A Friday.
const NOW = Date.parse('2027-01-08T08:00Z');

function createPlan(reminders: Reminder[], context: Partial<PlanContext> = {}) {
  return planNotifications(reminders, {
    now: NOW,
    timeZone: 'Europe/London',
    capacity: 64,
    language: 'en',
    prayerSettings: LONDON_SETTINGS,
    getChapter: (chapterId) => book.chapters.find(({ id }) => id === chapterId),
    isSetCompleted: () => false,
    ...context,
  });
}

function planReminder(overrides: Partial<Reminder>, context?: Partial<PlanContext>) {
  return createPlan([createReminder(overrides)], context).get('r_7')!;
}

function planTimestamps(overrides: Partial<Reminder>, context?: Partial<PlanContext>) {
  return planReminder(overrides, context).map(({ trigger }) =>
    trigger.type === 'date' ? trigger.timestamp : NaN,
  );
}

describe('a reminder by the clock', () => {
  test('uses one daily notification for all seven days', () => {
    expect(planReminder({}).map(({ trigger }) => trigger)).toEqual([
      { type: 'daily', hour: 17, minute: 0 },
    ]);
  });

  test('uses one weekly notification for each selected day', () => {
    expect(planReminder({ days: [2, 6] }).map(({ trigger }) => trigger)).toEqual([
      { type: 'weekly', weekday: 2, hour: 17, minute: 0 },
      { type: 'weekly', weekday: 6, hour: 17, minute: 0 },
    ]);
  });

  test('has no entry when it is off', () => {
    expect(createPlan([createReminder({ enabled: false })]).size).toBe(0);
  });
});

describe('the payload', () => {
  test('holds the reminder id and the chapter id', () => {
    expect(planReminder({ chapterId: 28 })[0].payload).toStrictEqual({
      reminderId: 'r_7',
      chapterId: 28,
    });
  });

  test.each<[Partial<Reminder>, string]>([
    [{}, '/'],
    [{ opensPersonalSet: true }, '/recite/my-set'],
    [{ chapterId: 27, hour: 7 }, '/chapter/27?occasion=morning'],
    [{ chapterId: 27, hour: 17 }, '/chapter/27?occasion=evening'],
    [{ chapterId: 27, hour: 14 }, '/chapter/27'],
    [
      { chapterId: 27, hour: 7, prayerAnchor: { prayer: 'asr', offsetMinutes: -5 } },
      '/chapter/27?occasion=evening',
    ],
    [{ chapterId: 25, prayerAnchor: AFTER_ASR }, '/chapter/25?occasion=asr'],
    [{ chapterId: 25 }, '/chapter/25'],
  ])('of %j opens %s', (overrides, expectedPath) => {
    expect(getNotificationPath(planReminder(overrides)[0].payload)).toBe(expectedPath);
  });
});

describe('a reminder that follows a prayer', () => {
  test("fires at its offset from each day's prayer time", () => {
    const expected = ['2027-01-08', '2027-01-09'].map(
      (day) => calculatePrayerTimes(day, LONDON_SETTINGS)!.asr + 20 * MINUTE_MS,
    );
    expect(planTimestamps({ prayerAnchor: AFTER_ASR }).slice(0, 2)).toEqual(expected);
  });

  test('covers its selected weekdays for 30 days', () => {
    expect(planTimestamps({ prayerAnchor: AFTER_ASR, days: [6] }).map(getUtcDay)).toEqual([
      '2027-01-08',
      '2027-01-15',
      '2027-01-22',
      '2027-01-29',
      '2027-02-05',
    ]);
  });

  test("keeps its prayer's weekday when it fires after midnight", () => {
    const [timestamp] = planTimestamps(
      { prayerAnchor: { prayer: 'isha', offsetMinutes: 180 }, days: [6] },
      { now: Date.parse('2027-06-26T00:10+01:00') },
    );
    expect(timestamp).toBe(
      calculatePrayerTimes('2027-06-25', LONDON_SETTINGS)!.isha + 180 * MINUTE_MS,
    );
  });

  test('asks the reader to open the app in its last notification only', () => {
    const requests = planReminder({ prayerAnchor: AFTER_ASR }, { capacity: 3 });
    expect(requests.map(({ body }) => body.startsWith('Open the app'))).toEqual([
      false,
      false,
      true,
    ]);
  });

  test.each([
    ['evening', '2027-01-09'],
    ['morning', '2027-01-08'],
  ])(
    "with today's %s set completed, starts the evening reminder on %s",
    (completedSetId, expectedDay) => {
      const [timestamp] = planTimestamps(
        { prayerAnchor: AFTER_ASR, chapterId: 27 },
        { isSetCompleted: (day, setId) => day === '2027-01-08' && setId === completedSetId },
      );
      expect(getUtcDay(timestamp)).toBe(expectedDay);
    },
  );

  test('repeats at its fallback time while no place is set', () => {
    const requests = planReminder({ prayerAnchor: AFTER_ASR }, { prayerSettings: null });
    expect(requests.map(({ trigger }) => trigger)).toEqual([
      { type: 'daily', hour: 17, minute: 0 },
    ]);
  });

  test('fires at its fallback time in polar night', () => {
    const location = { latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo', name: null };
    const [timestamp] = planTimestamps(
      { prayerAnchor: AFTER_ASR },
      {
        now: Date.parse('2027-12-15T08:00Z'),
        timeZone: 'Europe/Oslo',
        prayerSettings: createDefaultPrayerSettings(location, 'NO'),
      },
    );
    expect(timestamp).toBe(Date.parse('2027-12-15T17:00+01:00'));
  });
});

describe('capacity', () => {
  const countRequests = (reminders: Reminder[], capacity = 64) =>
    [...createPlan(reminders, { capacity }).values()].map(({ length }) => length);

  test('gives a reminder all of its weekdays or none', () => {
    expect(countRequests(createReminders(20, { days: SIX_DAYS }))).toEqual(Array(10).fill(6));
  });

  test('is shared by 20 reminders that follow a prayer', () => {
    expect(countRequests(createReminders(20, { prayerAnchor: AFTER_ASR }))).toEqual([
      ...Array(4).fill(4),
      ...Array(16).fill(3),
    ]);
  });

  test('goes to a newer weekly reminder before later dates', () => {
    const dated = createReminder({ id: 'r_1', createdAt: 1, prayerAnchor: AFTER_ASR });
    expect(countRequests([dated, createReminder({ days: SIX_DAYS })], 10)).toEqual([4, 6]);
  });

  test('stays with a scheduled reminder when an older one is edited', () => {
    const edited = createReminder({ id: 'r_1', createdAt: 1, days: SIX_DAYS });
    const scheduled = createReminder({ days: SIX_DAYS, status: 'scheduled' });
    expect([...createPlan([edited, scheduled], { capacity: 10 }).keys()]).toEqual([scheduled.id]);
  });
});

describe('getNextFireTime', () => {
  const DAILY = { type: 'daily', hour: 8, minute: 0 } as const;
  const FRIDAYS = { ...DAILY, type: 'weekly', weekday: 6 } as const;

  test.each([
    ['later today', DAILY, '2027-01-08T07:59Z', '2027-01-08T08:00Z'],
    ['tomorrow once it has fired', DAILY, '2027-01-08T08:00Z', '2027-01-09T08:00Z'],
    ['a week after a weekly trigger has fired', FRIDAYS, '2027-01-08T08:00Z', '2027-01-15T08:00Z'],
    [
      'the same wall clock time after a DST change',
      DAILY,
      '2027-03-27T09:00Z',
      '2027-03-28T08:00+01:00',
    ],
  ])('returns %s', (_, trigger, now, expected) => {
    expect(getNextFireTime(trigger, Date.parse(now), 'Europe/London')).toBe(Date.parse(expected));
  });

  test('returns null for a date that has passed', () => {
    expect(getNextFireTime({ type: 'date', timestamp: NOW }, NOW, 'UTC')).toBeNull();
  });
});
