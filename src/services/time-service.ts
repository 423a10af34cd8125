import {
  combineUnsubscribes,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '@/domain/observable';
import type { Ports } from '@/domain/ports/ports';
import { createMoment, type Moment } from '@/domain/practice/day-schedule';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import { MINUTE_MS } from '@/domain/time/day-key';
import { prayerSettingsTable } from '@/storage/reader-tables';
import type { Store } from '@/storage/store';
import { SINGLETON_KEY } from '@/storage/table';

export class TimeService {
  /** Accurate to the minute: its identity is stable until the minute or the schedule changes. */
  readonly moment: Observable<Moment>;
  private readonly prayerSettings: Observable<PrayerSettings | undefined>;
  private readonly refreshCount = createObservable(0);
  private cache: { minute: number; settings: PrayerSettings | null; moment: Moment } | undefined;

  constructor(
    store: Store,
    private readonly ports: Pick<Ports, 'clock' | 'device'>,
  ) {
    this.prayerSettings = store.observeRow(prayerSettingsTable, SINGLETON_KEY);
    this.moment = { get: () => this.getMoment(), subscribe: this.refreshCount.subscribe };
  }

  /** The current moment with `now` exact to the millisecond, for timestamps. */
  getExactMoment(): Moment {
    return { ...this.getMoment(), now: this.ports.clock.getNow() };
  }

  start(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleRefresh = (): void => {
      clearTimeout(timer);
      timer = setTimeout(refreshMoment, MINUTE_MS - (this.ports.clock.getNow() % MINUTE_MS));
    };
    const refreshMoment = (): void => {
      this.cache = undefined;
      this.refreshCount.set(this.refreshCount.get() + 1);
      scheduleRefresh();
    };
    scheduleRefresh();
    return combineUnsubscribes([
      this.ports.device.subscribeToForeground(refreshMoment),
      this.prayerSettings.subscribe(refreshMoment),
      () => clearTimeout(timer),
    ]);
  }

  private getMoment(): Moment {
    const { clock } = this.ports;
    const now = clock.getNow();
    const minute = Math.floor(now / MINUTE_MS);
    const settings = this.prayerSettings.get() ?? null;
    if (this.cache?.minute !== minute || this.cache.settings !== settings) {
      this.cache = { minute, settings, moment: createMoment(now, clock.getTimeZone(), settings) };
    }
    return this.cache.moment;
  }
}
