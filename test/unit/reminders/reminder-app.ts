import type { Reminder } from '@/domain/reminders/reminder';
import { Services } from '@/services/services';
import { prayerSettingsTable, remindersTable } from '@/storage/reader-tables';
import { Store } from '@/storage/store';

import { book } from '../../support/book';
import { createFakePorts } from '../../support/fake-ports';
import { MemoryNotifier } from '../../support/memory-notifier';
import { LONDON_SETTINGS } from '../../support/reminders';
import { openMemoryDatabase } from '../../support/test-services';

/** Runs the reminder services on a real database. Requires Jest's fake timers. */
export async function startReminderApp(system: 'ios' | 'android' = 'ios') {
  const fakePorts = createFakePorts();
  const ports = { ...fakePorts, notifier: new MemoryNotifier(fakePorts.clock, system) };
  const connection = await waitForIdle(openMemoryDatabase());
  const launchServices = () => {
    const store = new Store(connection);
    const services = new Services(book, store, ports);
    return { store, services, stops: [services.time.start(), services.reminderSync.start()] };
  };
  const app = {
    ...ports,
    ...launchServices(),
    async restart() {
      app.stops.forEach((stop) => stop());
      Object.assign(app, launchServices());
      await waitForIdle();
    },
    async returnToForeground() {
      ports.device.returnToForeground();
      await waitForIdle();
    },
    putReminders: (reminders: Reminder[]): Promise<void> =>
      waitForIdle(
        app.store.write((transaction) => transaction.replaceAll(remindersTable, reminders)),
      ),
    setLondon: (): Promise<void> =>
      waitForIdle(
        app.store.write((transaction) => transaction.put(prayerSettingsTable, LONDON_SETTINGS)),
      ),
    getStatuses: (): string[] => app.services.reminders.all.get().map(({ status }) => status),
  };
  await waitForIdle();
  return app;
}

/** Lets `promise` and the syncs that it triggers finish, without requesting a sync itself. */
export async function waitForIdle<Value>(promise?: Promise<Value>) {
  const [value] = await Promise.all([promise, jest.advanceTimersByTimeAsync(100)]);
  return value as Value;
}
