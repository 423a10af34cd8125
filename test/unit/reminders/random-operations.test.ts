import fc from 'fast-check';

import { PRAYERS } from '@/domain/book/occasion';
import { calculatePrayerTimes } from '@/domain/prayer/prayer-times';
import { ALL_WEEKDAYS, MAX_REMINDER_COUNT, type Reminder } from '@/domain/reminders/reminder';
import { addDays, getWeekday, MINUTE_MS } from '@/domain/time/day-key';

import { createReminderInput, LONDON_SETTINGS, SIX_DAYS } from '../../support/reminders';
import { startReminderApp, waitForIdle } from './reminder-app';

type App = Awaited<ReturnType<typeof startReminderApp>>;

const START_TIME = '2027-01-08T03:00Z';
const PRAYER_DAYS = Array.from({ length: 30 }, (_, index) => {
  const day = addDays('2027-01-08', index);
  return { weekday: getWeekday(day), times: calculatePrayerTimes(day, LONDON_SETTINGS)! };
});

const anchorArbitrary = fc.record({
  prayer: fc.constantFrom(...PRAYERS),
  offsetMinutes: fc.integer({ min: -60, max: 60 }),
});
const inputArbitrary = fc
  .record({
    label: fc.constantFrom('A', 'B', 'C'),
    hour: fc.nat(23),
    days: fc.oneof(
      fc.constant(SIX_DAYS),
      fc.constantFrom(SIX_DAYS, ALL_WEEKDAYS),
      fc.subarray([...ALL_WEEKDAYS], { minLength: 1 }),
    ),
    prayerAnchor: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, anchorArbitrary),
  })
  .map(createReminderInput);
const operationArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('add'), input: inputArbitrary }) },
  fc.record({ type: fc.constant('edit'), index: fc.nat(), input: inputArbitrary }),
  fc.record({ type: fc.constant('switch'), index: fc.nat() }),
  fc.record({ type: fc.constant('delete'), index: fc.nat() }),
  fc.record({
    type: fc.constant('permission'),
    permission: fc.constantFrom('granted', 'requestable', 'denied'),
  }),
  fc.record({
    type: fc.constant('fail'),
    method: fc.constantFrom('scheduleNotification', 'cancelNotification', 'listPendingIds'),
  }),
  fc.record({ type: fc.constant('restart') }),
);

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(app: App, operation: Operation) {
  const { reminders } = app.services;
  const all = reminders.all.get();
  const target = 'index' in operation ? all[operation.index % all.length] : undefined;
  switch (operation.type) {
    case 'add':
      return all.length < MAX_REMINDER_COUNT && waitForIdle(reminders.addReminder(operation.input));
    case 'edit':
      return target && waitForIdle(reminders.updateReminder(target.id, operation.input));
    case 'switch':
      return (
        target && waitForIdle(reminders.updateReminder(target.id, { enabled: !target.enabled }))
      );
    case 'delete':
      return target && waitForIdle(reminders.deleteReminder(target.id));
    case 'permission':
      app.notifier.permission = operation.permission;
      return app.returnToForeground();
    case 'fail':
      return jest.spyOn(app.notifier, operation.method).mockRejectedValue(new Error('injected'));
    case 'restart':
      removeFaults();
      app.notifier.forceStop();
      return app.restart();
  }
}

function removeFaults() {
  jest.restoreAllMocks();
  jest.spyOn(console, 'error').mockImplementation();
}

function getArmed(app: App, reminder: Reminder) {
  return app.notifier.getArmed().filter(({ payload }) => payload.reminderId === reminder.id);
}

/** Computed without the planner. A dated reminder needs its next three dates at least. */
function getExpectedTriggers({ days, hour, minute, prayerAnchor, scheduledIds }: Reminder) {
  if (prayerAnchor) {
    return PRAYER_DAYS.filter(({ weekday }) => days.includes(weekday))
      .slice(0, Math.max(3, scheduledIds.length))
      .map(({ times }) => ({
        type: 'date',
        timestamp: times[prayerAnchor.prayer] + prayerAnchor.offsetMinutes * MINUTE_MS,
      }));
  }
  if (days.length === 7) return [{ type: 'daily', hour, minute }];
  return days.map((weekday) => ({ type: 'weekly', weekday, hour, minute }));
}

function expectScheduledToBeArmed(app: App) {
  for (const reminder of app.services.reminders.all.get()) {
    if (reminder.status !== 'scheduled') continue;
    const expected = getExpectedTriggers(reminder).map((trigger) => ({
      title: reminder.label,
      trigger,
    }));
    const armed = getArmed(app, reminder).map(({ title, trigger }) => ({ title, trigger }));
    expect(app.notifier.permission).toBe('granted');
    expect(armed).toEqual(expect.arrayContaining(expected));
  }
  expect(app.notifier.droppedCount).toBe(0);
}

function expectExactSchedule(app: App) {
  const reminders = app.services.reminders.all.get();
  const scheduled = reminders.filter(({ status }) => status === 'scheduled');
  const countRequired = (reminder: Reminder) =>
    getExpectedTriggers({ ...reminder, scheduledIds: [] }).length;
  const freeCount = scheduled.reduce(
    (count, reminder) => count - countRequired(reminder),
    app.notifier.capacity,
  );

  expectScheduledToBeArmed(app);
  expect(app.notifier.pending.size).toBe(scheduled.flatMap<object>(getExpectedTriggers).length);
  expect([...app.notifier.pending.keys()].sort()).toEqual(
    reminders.flatMap(({ scheduledIds }) => scheduledIds).sort(),
  );
  for (const reminder of reminders) {
    expect(reminder.status === 'off').toBe(!reminder.enabled);
    if (reminder.status === 'not_delivered')
      expect(countRequired(reminder)).toBeGreaterThan(freeCount);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'] as const)(
  'random operations on %s end with exactly the right notifications pending',
  async (system) => {
    const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 60, size: 'max' });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      jest.clearAllTimers();
      removeFaults();
      const app = await startReminderApp(system);
      app.clock.setTime(START_TIME);
      await app.setLondon();
      for (const operation of operations) {
        await applyOperation(app, operation);
        expectScheduledToBeArmed(app);
      }
      removeFaults();
      await applyOperation(app, { type: 'permission', permission: 'granted' });
      expectExactSchedule(app);
    });
    await fc.assert(property, { numRuns: 30 });
  },
  120_000,
);
