import type { NotificationPermission } from '@/domain/ports/notifier';

import type { NotificationPlan } from './plan-notifications';
import type { Reminder } from './reminder';

export type DeliveryProblem = 'permission' | 'capacity' | 'error';

/** The result of one sync. */
export interface DeliveryReport {
  readonly plan: NotificationPlan;
  /** Null when the Notifier failed before it gave a result. */
  readonly permission: NotificationPermission | null;
  readonly pendingIds: readonly string[];
  /** The notifications that could not be scheduled or cancelled. */
  readonly failedIds: readonly string[];
  /** By reminder id, for each enabled reminder that will not be delivered. */
  readonly problems: ReadonlyMap<string, DeliveryProblem>;
}

export type NotifierState = Omit<DeliveryReport, 'plan' | 'problems'>;

export function createDeliveryReport(
  reminders: readonly Reminder[],
  plan: NotificationPlan,
  state: NotifierState,
): DeliveryReport {
  const isBlocked = state.permission === 'denied' || state.permission === 'requestable';
  const problems = new Map<string, DeliveryProblem>();
  for (const { id } of reminders.filter(({ enabled }) => enabled)) {
    const hasFailed = plan.get(id)?.some((request) => state.failedIds.includes(request.id));
    if (isBlocked) problems.set(id, 'permission');
    else if (!plan.has(id)) problems.set(id, 'capacity');
    else if (hasFailed) problems.set(id, 'error');
  }
  return { ...state, plan, problems };
}

/** Returns `reminder` itself when its `status` and `scheduledIds` already match `report`. */
export function applyDeliveryReport(reminder: Reminder, report: DeliveryReport): Reminder {
  const plannedIds = (report.plan.get(reminder.id) ?? []).map(({ id }) => id);
  const scheduledIds = plannedIds.filter((id) => report.pendingIds.includes(id));
  const enabledStatus = report.problems.has(reminder.id) ? 'not_delivered' : 'scheduled';
  const status = reminder.enabled ? enabledStatus : 'off';
  const isUnchanged =
    status === reminder.status && scheduledIds.join() === reminder.scheduledIds.join();
  return isUnchanged ? reminder : { ...reminder, status, scheduledIds };
}

/** A new or edited reminder is not `scheduled` until a sync has confirmed it. */
export function resetDelivery(reminder: Omit<Reminder, 'status' | 'scheduledIds'>): Reminder {
  return { ...reminder, status: reminder.enabled ? 'not_delivered' : 'off', scheduledIds: [] };
}
