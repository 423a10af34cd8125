import type { Occasion } from '@/domain/book/occasion';

/** Repeating triggers follow the device's wall clock. Weekday 1 is Sunday. */
export type NotificationTrigger = Readonly<
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number }
  | { type: 'date'; timestamp: number }
>;

/** Unset fields are omitted, because iOS stores a property list, which has no null. */
export type NotificationPayload = Readonly<{
  reminderId: string;
  chapterId?: number;
  occasion?: Occasion;
  opensPersonalSet?: true;
}>;

export interface NotificationRequest {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly trigger: NotificationTrigger;
  readonly payload: NotificationPayload;
}

/** Derived, because the triggers that the system lists differ in shape by platform. */
export function getNotificationId(reminderId: string, trigger: NotificationTrigger): string {
  return [reminderId, ...Object.values(trigger)].join('-');
}

export function isOverdue(trigger: NotificationTrigger, now: number): boolean {
  return trigger.type === 'date' && trigger.timestamp <= now;
}

/** Returns the route that a tap on the notification opens. */
export function getNotificationPath(payload: NotificationPayload): string {
  const { chapterId, occasion, opensPersonalSet } = payload;
  if (opensPersonalSet) return '/recite/my-set';
  if (!chapterId) return '/';
  return occasion ? `/chapter/${chapterId}?occasion=${occasion}` : `/chapter/${chapterId}`;
}
