import { MINUTE_MS } from '@/domain/time/day-key';
import { updatePracticeDay } from '@/services/practice-record-writes';
import { NOTIFIER_TIMEOUT_MS } from '@/services/reminders/notification-scheduler';
import { ReminderLimitError } from '@/services/reminders/reminders-service';

import {
  AFTER_ASR,
  createReminder,
  createReminderInput,
  createReminders,
  SIX_DAYS,
} from '../../support/reminders';
import { startReminderApp, waitForIdle } from './reminder-app';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function startWithReminder(system?: 'ios' | 'android') {
  const app = await startReminderApp(system);
  const id = await waitForIdle(app.services.reminders.addReminder(createReminderInput()));
  return { app, id };
}

async function startWithEveningReminder(system?: 'ios' | 'android') {
  const app = await startReminderApp(system);
  await app.setLondon();
  await app.putReminders([createReminder({ chapterId: 27, prayerAnchor: AFTER_ASR })]);
  return app;
}

describe('edits', () => {
  test('adding stores the ids of the scheduled notifications', async () => {
    const { app } = await startWithReminder();
    expect(app.services.reminders.all.get()).toMatchObject([
      { status: 'scheduled', scheduledIds: [app.notifier.getArmed()[0].id] },
    ]);
  });

  test('a new time replaces the old notification', async () => {
    const { app, id } = await startWithReminder();
    await waitForIdle(app.services.reminders.updateReminder(id, { hour: 18 }));
    expect(app.notifier.getArmed()).toMatchObject([{ trigger: { hour: 18 } }]);
  });

  test('a new label reaches the pending notification', async () => {
    const { app, id } = await startWithReminder();
    await waitForIdle(app.services.reminders.updateReminder(id, { label: 'Renamed' }));
    expect(app.notifier.getArmed()).toMatchObject([{ title: 'Renamed' }]);
  });

  test('switching off cancels the notifications', async () => {
    const { app, id } = await startWithReminder();
    await waitForIdle(app.services.reminders.updateReminder(id, { enabled: false }));
    expect(app.notifier.getArmed()).toEqual([]);
    expect(app.getStatuses()).toEqual(['off']);
  });

  test("editing and deleting one reminder leaves exactly the other's notifications", async () => {
    const { app } = await startWithReminder();
    const expected = app.notifier.getArmed();
    const { reminders } = app.services;
    const otherId = await waitForIdle(reminders.addReminder(createReminderInput()));
    await waitForIdle(reminders.updateReminder(otherId, { days: [2, 5] }));
    await waitForIdle(reminders.deleteReminder(otherId));
    expect(app.notifier.getArmed()).toEqual(expected);
  });

  test('a reminder deleted during a sync stays deleted', async () => {
    const { app, id } = await startWithReminder();
    let resumeSync = () => {};
    jest
      .spyOn(app.notifier, 'registerChannel')
      .mockReturnValueOnce(new Promise((resolve) => (resumeSync = resolve)));
    await waitForIdle(app.services.reminders.updateReminder(id, { hour: 18 }));
    await waitForIdle(app.services.reminders.deleteReminder(id));
    resumeSync();
    await waitForIdle();
    expect(app.getStatuses()).toEqual([]);
    expect(app.notifier.getArmed()).toEqual([]);
  });

  test('a 21st reminder is rejected', async () => {
    const app = await startReminderApp();
    await app.putReminders(createReminders(20));
    await expect(app.services.reminders.addReminder(createReminderInput())).rejects.toThrow(
      ReminderLimitError,
    );
  });
});

describe('on a system that holds 64 notifications', () => {
  test('20 every-day reminders are all scheduled', async () => {
    const app = await startReminderApp('ios');
    await app.putReminders(createReminders(20));
    expect(app.getStatuses()).toEqual(Array(20).fill('scheduled'));
    expect(app.notifier.getArmed()).toHaveLength(20);
  });

  test('of 20 six-day reminders, only the ten that fit are scheduled', async () => {
    const app = await startReminderApp('ios');
    await app.putReminders(createReminders(20));
    await app.putReminders(createReminders(20, { days: SIX_DAYS }));
    expect(app.getStatuses()).toEqual([
      ...Array(10).fill('scheduled'),
      ...Array(10).fill('not_delivered'),
    ]);
    expect(app.services.reminderSync.report.get()?.problems.get('r_10')).toBe('capacity');
    expect(app.notifier.droppedCount).toBe(0);
  });

  test('deleting a reminder frees capacity for the next', async () => {
    const app = await startReminderApp('ios');
    await app.putReminders(createReminders(11, { days: SIX_DAYS }));
    await waitForIdle(app.services.reminders.deleteReminder('r_0'));
    expect(app.getStatuses()).toEqual(Array(10).fill('scheduled'));
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { app } = await startWithReminder();
    app.notifier.permission = 'requestable';
    await app.restart();
    expect(app.notifier.promptCount).toBe(0);
  });

  test.each([
    ['granted', 'scheduled'],
    ['denied', 'not_delivered'],
  ] as const)('%s at the first save gives the status %s', async (promptAnswer, expectedStatus) => {
    const app = await startReminderApp('android');
    Object.assign(app.notifier, { permission: 'requestable', promptAnswer });
    await waitForIdle(app.services.reminders.addReminder(createReminderInput()));
    expect(app.notifier.promptCount).toBe(1);
    expect(app.getStatuses()).toEqual([expectedStatus]);
  });

  test('is read again on foreground', async () => {
    const { app } = await startWithReminder();
    app.notifier.permission = 'denied';
    await app.returnToForeground();
    expect(app.getStatuses()).toEqual(['not_delivered']);
  });

  test('returning on iOS cancels what was deleted without it', async () => {
    const { app, id } = await startWithReminder('ios');
    app.notifier.permission = 'denied';
    await waitForIdle(app.services.reminders.deleteReminder(id));
    app.notifier.permission = 'granted';
    await app.returnToForeground();
    expect(app.notifier.getArmed()).toEqual([]);
  });
});

describe('re-arming', () => {
  test('after a force stop and two launches, each reminder is armed once', async () => {
    const { app } = await startWithReminder('android');
    app.notifier.forceStop();
    await app.restart();
    await app.restart();
    expect(app.notifier.getArmed()).toHaveLength(1);
  });

  test('does not happen on foreground, which would discard a late alarm', async () => {
    const { app } = await startWithReminder('android');
    const schedule = jest.spyOn(app.notifier, 'scheduleNotification');
    await app.returnToForeground();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('follows a change of time zone', async () => {
    const { app } = await startWithReminder('android');
    const schedule = jest.spyOn(app.notifier, 'scheduleNotification');
    app.clock.timeZone = 'Asia/Riyadh';
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('follows a change of language', async () => {
    const { app } = await startWithReminder();
    await waitForIdle(app.services.settings.updateSettings({ language: 'ar' }));
    expect(app.notifier.getArmed()).toMatchObject([{ body: 'حان وقت أذكارك' }]);
  });
});

describe('dated notifications', () => {
  test('replace the fallback once a place is set', async () => {
    const app = await startReminderApp();
    await app.putReminders([createReminder({ prayerAnchor: AFTER_ASR })]);
    await app.setLondon();
    expect(app.notifier.getArmed().map(({ trigger }) => trigger.type)).toEqual(
      Array(30).fill('date'),
    );
  });

  test('are topped up on foreground, with one request to open the app at the end', async () => {
    const app = await startWithEveningReminder();
    app.clock.setTime('2027-01-28T08:00Z');
    await app.returnToForeground();
    const renewalFlags = app.notifier.getArmed().map(({ body }) => body.startsWith('Open the app'));
    expect(renewalFlags).toEqual([...Array(29).fill(false), true]);
  });

  test('stay pending while Android may still deliver them late', async () => {
    const app = await startWithEveningReminder('android');
    const [todaysRequest] = app.notifier.getArmed();
    app.clock.now = app.services.time.moment.get().schedule.prayerStarts.asr + 50 * MINUTE_MS;
    await app.restart();
    expect(app.notifier.getArmed()).toContainEqual(todaysRequest);
  });

  test('are not scheduled again just after they were delivered', async () => {
    const app = await startWithEveningReminder('ios');
    await app.notifier.cancelNotification(app.notifier.getArmed()[0].id);
    app.clock.now = app.services.time.moment.get().schedule.prayerStarts.asr + 21 * MINUTE_MS;
    await app.returnToForeground();
    expect(app.notifier.getArmed()).toHaveLength(29);
    expect(app.getStatuses()).toEqual(['scheduled']);
  });

  test("lose today's when its set is completed", async () => {
    const app = await startWithEveningReminder();
    const [, ...laterRequests] = app.notifier.getArmed();
    const practiceDay = { tapCount: 1, sets: { evening: 'completed' } } as const;
    await waitForIdle(
      app.store.write((transaction) =>
        updatePracticeDay(transaction, '2027-01-08', () => practiceDay),
      ),
    );
    expect(app.notifier.getArmed()).toEqual(laterRequests);
  });

  test('cost no sync on a counted tap', async () => {
    const { services } = await startWithEveningReminder();
    const sync = jest.spyOn(services.reminderSync, 'sync');
    const [step] = services.practice.getChapterRecitation({
      chapterId: 27,
      occasion: 'evening',
    }).steps;
    await waitForIdle(services.counting.addTap(step));
    expect(sync).not.toHaveBeenCalled();
  });
});

describe('a faulty Notifier', () => {
  const METHODS = [
    'registerChannel',
    'getPermission',
    'listPendingIds',
    'scheduleNotification',
  ] as const;

  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

  test.each(METHODS)(
    'that throws in %s leaves the reminder saved and not delivered',
    async (method) => {
      const app = await startReminderApp();
      jest.spyOn(app.notifier, method).mockImplementation(() => {
        throw new Error('native module failed');
      });
      await waitForIdle(app.services.reminders.addReminder(createReminderInput()));
      expect(app.getStatuses()).toEqual(['not_delivered']);
    },
  );

  test.each(METHODS)('that never settles %s does not block the next sync', async (method) => {
    const app = await startReminderApp();
    jest.spyOn(app.notifier, method).mockReturnValueOnce(new Promise<never>(() => {}));
    await waitForIdle(app.services.reminders.addReminder(createReminderInput()));
    await jest.advanceTimersByTimeAsync(NOTIFIER_TIMEOUT_MS);
    await app.returnToForeground();
    expect(app.getStatuses()).toEqual(['scheduled']);
  });

  test('that silently drops a request does not get the status scheduled', async () => {
    const app = await startReminderApp();
    jest.spyOn(app.notifier, 'scheduleNotification').mockResolvedValue();
    await waitForIdle(app.services.reminders.addReminder(createReminderInput()));
    expect(app.getStatuses()).toEqual(['not_delivered']);
  });

  test('that cannot cancel is never sent a 65th request', async () => {
    const app = await startReminderApp('ios');
    await app.putReminders(createReminders(10, { days: SIX_DAYS }));
    jest.spyOn(app.notifier, 'cancelNotification').mockRejectedValue(new Error('cancel failed'));
    await waitForIdle(app.services.reminders.updateReminder('r_0', { hour: 18 }));
    expect(app.notifier.droppedCount).toBe(0);
  });
});
