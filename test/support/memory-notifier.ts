import type { Clock } from '@/domain/ports/clock';
import type { NotificationPermission, Notifier } from '@/domain/ports/notifier';
import { isOverdue, type NotificationRequest } from '@/domain/reminders/notification';

/** An in-memory schedule with the behaviours that each system hides from an app. */
export class MemoryNotifier implements Notifier {
  readonly capacity: number;
  readonly deliversWhileClosed = true;
  readonly openSettings = async () => {};
  readonly openExactAlarmSettings = null;
  permission: NotificationPermission = 'granted';
  /** The reader's answer to the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  /** Requests that iOS discarded because it was full. */
  droppedCount = 0;
  channelName: string | null = null;
  readonly pending = new Map<string, NotificationRequest>();
  private readonly alarmIds = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly system: 'ios' | 'android' = 'ios',
  ) {
    this.capacity = system === 'ios' ? 64 : 200;
  }

  start() {
    return () => {};
  }

  async registerChannel(name: string) {
    this.channelName = name;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.system === 'android' && this.channelName === null) return;
    this.promptCount += 1;
    if (this.permission === 'requestable') this.permission = this.promptAnswer;
  }

  async listPendingIds() {
    return [...this.pending.keys()];
  }

  async scheduleNotification(request: NotificationRequest) {
    if (isOverdue(request.trigger, this.clock.getNow())) {
      if (this.system === 'ios') throw new Error('time interval must be greater than 0');
      return this.removeNotification(request.id);
    }
    const isFull = this.pending.size >= this.capacity && !this.pending.has(request.id);
    if (this.system === 'ios' && isFull) {
      this.droppedCount += 1;
      return;
    }
    this.pending.set(request.id, request);
    this.alarmIds.add(request.id);
  }

  async cancelNotification(id: string) {
    if (this.system === 'ios' && this.permission !== 'granted') return;
    this.removeNotification(id);
  }

  subscribeToTaps() {
    return () => {};
  }

  /** The notifications that would really fire. */
  getArmed() {
    return [...this.pending.values()].filter(({ id }) => this.alarmIds.has(id));
  }

  /** On Android, erases the alarms and keeps the pending list. */
  forceStop() {
    if (this.system === 'android') this.alarmIds.clear();
  }

  private removeNotification(id: string) {
    this.pending.delete(id);
    this.alarmIds.delete(id);
  }
}
