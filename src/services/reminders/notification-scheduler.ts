import type { Clock } from '@/domain/ports/clock';
import type { Notifier } from '@/domain/ports/notifier';
import type { NotifierState } from '@/domain/reminders/delivery';
import { isOverdue, type NotificationRequest } from '@/domain/reminders/notification';
import { resolveOnTimeout } from '@/services/resolve-on-timeout';

export const NOTIFIER_TIMEOUT_MS = 10_000;
const TIMED_OUT = Symbol('timed out');

/** Makes the system's pending notifications match a list of requests. */
export class NotificationScheduler {
  // The JSON of what this process has scheduled, by id. Android's pending list outlives its alarms,
  // so an id counts as armed only if it is here too: each launch then re-arms everything once.
  private readonly armedRequests = new Map<string, string>();

  constructor(
    private readonly notifier: Notifier,
    private readonly clock: Clock,
  ) {}

  /** Makes the next `applyRequests` schedule every request again. */
  invalidateAlarms(): void {
    this.armedRequests.clear();
  }

  /** Always resolves: errors and timeouts are reported in `failedIds`. */
  async applyRequests(
    requests: readonly NotificationRequest[],
    channelName: string,
  ): Promise<NotifierState> {
    const requestedIds = requests.map(({ id }) => id);
    const isObsolete = (id: string): boolean => !requestedIds.includes(id);
    try {
      await withTimeout(this.notifier.registerChannel(channelName));
      const permission = await withTimeout(this.notifier.getPermission());
      // Cancelling comes first, because iOS silently drops what exceeds its capacity.
      const obsoleteIds = (await this.listPendingIds()).filter(isObsolete);
      await runForEach(obsoleteIds, (id) => this.notifier.cancelNotification(id));
      if (permission !== 'granted') {
        this.invalidateAlarms();
        return { permission, pendingIds: await this.listPendingIds(), failedIds: [] };
      }
      await this.scheduleUnarmed(requests);
      const pendingIds = await this.listPendingIds();
      const unarmedIds = this.listUnarmed(requests, pendingIds).map(({ id }) => id);
      const failedIds = [...unarmedIds, ...pendingIds.filter(isObsolete)];
      return { permission, pendingIds, failedIds };
    } catch (error) {
      console.error(error);
      return { permission: null, pendingIds: [], failedIds: requestedIds };
    }
  }

  private async scheduleUnarmed(requests: readonly NotificationRequest[]): Promise<void> {
    const pendingIds = await this.listPendingIds();
    const unarmedRequests = this.listUnarmed(requests, pendingIds);
    const replacements = unarmedRequests.filter(({ id }) => pendingIds.includes(id));
    const additions = unarmedRequests.filter(({ id }) => !pendingIds.includes(id));
    // A notification that could not be cancelled still uses capacity.
    const freeCount = Math.max(0, this.notifier.capacity - pendingIds.length);
    await runForEach([...replacements, ...additions.slice(0, freeCount)], async (request) => {
      this.armedRequests.delete(request.id);
      await this.notifier.scheduleNotification(request);
      this.armedRequests.set(request.id, JSON.stringify(request));
    });
  }

  /** Omits overdue requests: they may stay pending, but iOS rejects a date in the past. */
  private listUnarmed(
    requests: readonly NotificationRequest[],
    pendingIds: readonly string[],
  ): NotificationRequest[] {
    const now = this.clock.getNow();
    const isArmed = (request: NotificationRequest): boolean =>
      pendingIds.includes(request.id) &&
      this.armedRequests.get(request.id) === JSON.stringify(request);
    return requests.filter((request) => !isArmed(request) && !isOverdue(request.trigger, now));
  }

  private listPendingIds(): Promise<string[]> {
    return withTimeout(this.notifier.listPendingIds());
  }
}

async function withTimeout<Value>(promise: Promise<Value>): Promise<Value> {
  const result = await resolveOnTimeout<Value | typeof TIMED_OUT>(
    promise,
    NOTIFIER_TIMEOUT_MS,
    TIMED_OUT,
  );
  if (result === TIMED_OUT) throw new Error(`A Notifier call exceeded ${NOTIFIER_TIMEOUT_MS} ms`);
  return result;
}

/** Runs concurrently, so that calls that never settle cost one timeout in total. */
async function runForEach<Value>(
  values: readonly Value[],
  operation: (value: Value) => Promise<void>,
): Promise<void> {
  const results = await Promise.allSettled(values.map((value) => withTimeout(operation(value))));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) console.error(failure.reason);
}
