import type { Clock } from '@/domain/ports/clock';
import { getNextFireTime } from '@/domain/reminders/fire-time';
import type { NotificationRequest } from '@/domain/reminders/notification';
import { MINUTE_MS } from '@/domain/time/day-key';

/** Fires requests from a timer, for browsers, which cannot schedule a notification. */
export class TimerSchedule {
  private readonly entries = new Map<string, { request: NotificationRequest; fireTime: number }>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly onFire: (request: NotificationRequest) => void,
  ) {}

  listIds(): string[] {
    return [...this.entries.keys()];
  }

  addRequest(request: NotificationRequest): void {
    const { clock } = this;
    const fireTime = getNextFireTime(request.trigger, clock.getNow(), clock.getTimeZone());
    if (fireTime === null) return this.removeRequest(request.id);
    this.entries.set(request.id, { request, fireTime });
    this.resetTimer();
  }

  removeRequest(id: string): void {
    this.entries.delete(id);
    this.resetTimer();
  }

  removeAll(): void {
    this.entries.clear();
    this.resetTimer();
  }

  private resetTimer(): void {
    clearTimeout(this.timer);
    if (this.entries.size === 0) return;
    const now = this.clock.getNow();
    const delays = Array.from(this.entries.values(), ({ fireTime }) => fireTime - now);
    // Timers pause while the device sleeps, so the clock is read again at least once a minute.
    this.timer = setTimeout(() => this.fireDueRequests(), Math.min(MINUTE_MS, ...delays));
  }

  private fireDueRequests(): void {
    const now = this.clock.getNow();
    const dueEntries = [...this.entries.values()].filter(({ fireTime }) => fireTime <= now);
    for (const { request } of dueEntries) {
      this.addRequest(request);
      this.onFire(request);
    }
    this.resetTimer();
  }
}
