import {
  combineObservables,
  combineUnsubscribes,
  createObservable,
  deriveObservable,
  type Observable,
  type Unsubscribe,
} from '@/domain/observable';
import type { Ports } from '@/domain/ports/ports';
import { DAILY_SET_IDS, type DailySetId } from '@/domain/practice/daily-set';
import { getMonthKey } from '@/domain/practice/practice-record';
import {
  applyDeliveryReport,
  createDeliveryReport,
  type DeliveryReport,
} from '@/domain/reminders/delivery';
import { NOTIFICATION_TEXT } from '@/domain/reminders/notification-text';
import { type PlanContext, planNotifications } from '@/domain/reminders/plan-notifications';
import type { Reminder } from '@/domain/reminders/reminder';
import { addDays, type DayKey } from '@/domain/time/day-key';
import type { Services } from '@/services/services';
import { practiceMonthsTable, prayerSettingsTable, remindersTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

import { NotificationScheduler } from './notification-scheduler';

/** Keeps the system's notifications in sync with the stored reminders, whoever writes them. */
export class ReminderSync {
  /** Null until the first sync has finished. */
  readonly report = createObservable<DeliveryReport | null>(null);
  private readonly scheduler: NotificationScheduler;
  private lastRun = Promise.resolve();
  private isRunQueued = false;
  private armedTimeZone: string | null = null;

  constructor(
    private readonly store: Store,
    private readonly ports: Pick<Ports, 'clock' | 'device' | 'notifier'>,
    private readonly services: Pick<Services, 'library' | 'settings' | 'time'>,
  ) {
    this.scheduler = new NotificationScheduler(ports.notifier, ports.clock);
  }

  start(): Unsubscribe {
    const requestSync = (): void => void this.sync();
    const unsubscribes = [
      this.observeInputs().subscribe(requestSync),
      this.ports.device.subscribeToForeground(requestSync),
    ];
    try {
      unsubscribes.push(this.ports.notifier.start(requestSync));
    } catch (error) {
      console.error(error);
    }
    requestSync();
    return combineUnsubscribes(unsubscribes);
  }

  /** Runs one at a time, and calls made during a run share the next one. Never rejects. */
  sync(): Promise<void> {
    if (this.isRunQueued) return this.lastRun;
    this.isRunQueued = true;
    this.lastRun = this.lastRun.then(async () => {
      // Planning is slow, so the tap or edit that caused it is shown first.
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.isRunQueued = false;
      return this.runSync().catch(console.error);
    });
    return this.lastRun;
  }

  /** Syncs, and also schedules again what is already pending. */
  rearmAlarms(): Promise<void> {
    this.armedTimeZone = null;
    return this.sync();
  }

  private async runSync(): Promise<void> {
    const reminders = this.store.getAll(remindersTable);
    const context = this.getPlanContext();
    // Android converts a repeating trigger to an absolute time, in the zone of the moment.
    if (context.timeZone !== this.armedTimeZone) this.scheduler.invalidateAlarms();
    this.armedTimeZone = context.timeZone;

    const plan = planNotifications(reminders, context);
    const channelName = NOTIFICATION_TEXT.channelName[context.language];
    const state = await this.scheduler.applyRequests([...plan.values()].flat(), channelName);
    const report = createDeliveryReport(reminders, plan, state);
    this.report.set(report);
    await this.saveStatuses(reminders, report);
  }

  private saveStatuses(reminders: readonly Reminder[], report: DeliveryReport): Promise<void> {
    return this.store.write((transaction) => {
      for (const reminder of reminders) {
        // A reminder that was edited or deleted during this run belongs to the next one.
        if (transaction.get(remindersTable, reminder.id) !== reminder) continue;
        const updatedReminder = applyDeliveryReport(reminder, report);
        if (updatedReminder !== reminder) transaction.put(remindersTable, updatedReminder);
      }
    });
  }

  private getPlanContext(): PlanContext {
    const { clock, notifier } = this.ports;
    return {
      now: clock.getNow(),
      timeZone: clock.getTimeZone(),
      capacity: notifier.capacity,
      language: this.services.settings.current.get().language,
      prayerSettings: this.store.get(prayerSettingsTable, SINGLETON_KEY) ?? null,
      getChapter: (chapterId) => this.services.library.getChapter(chapterId),
      isSetCompleted: (day, setId) => this.isSetCompleted(day, setId),
    };
  }

  private isSetCompleted(day: DayKey, setId: DailySetId): boolean {
    const month = this.store.get(practiceMonthsTable, getMonthKey(day));
    return month?.days[day]?.sets[setId] === 'completed';
  }

  private observeInputs(): Observable<unknown> {
    const { settings, time } = this.services;
    const today = deriveObservable(time.moment, ({ schedule }) => schedule.day);
    const adjacentDays = deriveObservable(today, (day) => [addDays(day, -1), day, addDays(day, 1)]);
    // Every counted tap writes the practice record, but only a completed set changes this string.
    const completedSets = deriveObservable(
      combineObservables(adjacentDays, this.store.observeTable(practiceMonthsTable)),
      ([days]) =>
        days.map((day) => DAILY_SET_IDS.filter((id) => this.isSetCompleted(day, id))).join(';'),
    );
    return combineObservables(
      this.store.observeTable(remindersTable),
      this.store.observeTable(prayerSettingsTable),
      deriveObservable(settings.current, ({ language }) => language),
      deriveObservable(time.moment, ({ timeZone }) => timeZone),
      today,
      completedSets,
    );
  }
}
