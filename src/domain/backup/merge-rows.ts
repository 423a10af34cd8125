import type { PersonalSetEntry } from '@/domain/personal-set/personal-set';

import type { DatedPracticeDay, PortableReminder } from './backup';

/** The union by key. `resolveConflict` defaults to the local row. */
export function mergeRows<Row>(
  localRows: readonly Row[],
  backupRows: readonly Row[],
  getKey: (row: Row) => unknown,
  resolveConflict: (local: Row, backup: Row) => Row = (local) => local,
): Row[] {
  const rowsByKey = new Map(localRows.map((row) => [getKey(row), row]));
  for (const row of backupRows) {
    const localRow = rowsByKey.get(getKey(row));
    rowsByKey.set(getKey(row), localRow ? resolveConflict(localRow, row) : row);
  }
  return [...rowsByKey.values()];
}

/** Appends the entries that only the backup has, in their order. */
export function mergePersonalSet(
  local: readonly PersonalSetEntry[],
  backup: readonly PersonalSetEntry[],
): PersonalSetEntry[] {
  const offset = Math.max(0, ...local.map(({ position }) => position + 1));
  const shiftedEntries = backup.map((entry) => ({ ...entry, position: entry.position + offset }));
  return mergeRows(local, shiftedEntries, ({ itemId }) => itemId);
}

function getReminderContentKey(reminder: PortableReminder): string {
  const { label, hour, minute, prayerAnchor, days, chapterId, opensPersonalSet } = reminder;
  const time = prayerAnchor ? [prayerAnchor.prayer, prayerAnchor.offsetMinutes] : [hour, minute];
  return JSON.stringify([label, time, [...days].sort(), chapterId, opensPersonalSet]);
}

/** Skips a reminder that the reader has created again under another id, which would fire twice. */
export function mergeReminders(
  local: readonly PortableReminder[],
  backup: readonly PortableReminder[],
): PortableReminder[] {
  const localKeys = new Set(local.map(getReminderContentKey));
  const newReminders = backup.filter((reminder) => !localKeys.has(getReminderContentKey(reminder)));
  return mergeRows(local, newReminders, ({ id }) => id);
}

/** Takes the maximum, since a sum would grow with each restore. */
export function mergePracticeDay(
  local: DatedPracticeDay,
  backup: DatedPracticeDay,
): DatedPracticeDay {
  const completedSets = Object.entries(backup.sets).filter(([, status]) => status === 'completed');
  return {
    day: local.day,
    tapCount: Math.max(local.tapCount, backup.tapCount),
    sets: { ...backup.sets, ...local.sets, ...Object.fromEntries(completedSets) },
  };
}
