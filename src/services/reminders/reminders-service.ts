import { deriveObservable, type Observable } from '@/domain/observable';
import type { Notifier } from '@/domain/ports/notifier';
import type { Ports } from '@/domain/ports/ports';
import { resetDelivery } from '@/domain/reminders/delivery';
import { MAX_REMINDER_COUNT, type Reminder, type ReminderInput } from '@/domain/reminders/reminder';
import { remindersTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';

import type { ReminderSync } from './reminder-sync';

export class ReminderLimitError extends Error {
  constructor() {
    super(`The reminder count is at its maximum of ${MAX_REMINDER_COUNT}`);
  }
}

/** Edits only write rows, and never wait for the Notifier: ReminderSync observes the table. */
export class RemindersService {
  /** Oldest first. */
  readonly all: Observable<readonly Reminder[]>;
  /** The parts of the Notifier that screens use directly. */
  readonly notifier: Pick<
    Notifier,
    'deliversWhileClosed' | 'openSettings' | 'openExactAlarmSettings' | 'subscribeToTaps'
  >;
  private permissionRequest: Promise<void> | null = null;

  constructor(
    private readonly store: Store,
    private readonly ports: Pick<Ports, 'clock' | 'notifier'>,
    private readonly reminderSync: ReminderSync,
  ) {
    this.notifier = ports.notifier;
    this.all = deriveObservable(store.observeTable(remindersTable), (reminders) =>
      [...reminders.values()].sort((first, second) => first.createdAt - second.createdAt),
    );
  }

  /** Resolves with the new id. Rejects with ReminderLimitError when the list is full. */
  async addReminder(input: ReminderInput): Promise<string> {
    const reminderId = await this.store.write((transaction) => {
      const reminders = transaction.getAll(remindersTable);
      if (reminders.length >= MAX_REMINDER_COUNT) throw new ReminderLimitError();
      // Unique and last in order, even when the clock has been set back.
      const timestamps = reminders.map((reminder) => reminder.createdAt + 1);
      const createdAt = Math.max(this.ports.clock.getNow(), ...timestamps);
      const id = `r_${createdAt}`;
      transaction.put(remindersTable, resetDelivery({ ...input, id, createdAt, enabled: true }));
      return id;
    });
    void this.requestPermission();
    return reminderId;
  }

  async updateReminder(
    id: string,
    changes: Partial<ReminderInput & Pick<Reminder, 'enabled'>>,
  ): Promise<void> {
    await this.store.write((transaction) => {
      const reminder = transaction.get(remindersTable, id);
      if (reminder) transaction.put(remindersTable, resetDelivery({ ...reminder, ...changes }));
    });
    if (this.store.get(remindersTable, id)?.enabled) void this.requestPermission();
  }

  deleteReminder(id: string): Promise<void> {
    return this.store.write((transaction) => transaction.remove(remindersTable, id));
  }

  /** Shows the system's prompt if it still can be shown, then syncs. Never rejects. */
  requestPermission(): Promise<void> {
    this.permissionRequest ??= this.promptForPermission()
      .catch(console.error)
      .finally(() => (this.permissionRequest = null));
    return this.permissionRequest;
  }

  private async promptForPermission(): Promise<void> {
    // The sync creates the channel, without which Android 13 shows no prompt.
    await this.reminderSync.sync();
    if (this.reminderSync.report.get()?.permission !== 'requestable') return;
    await this.ports.notifier.requestPermission();
    await this.reminderSync.sync();
  }
}
