import { type CounterSession, getSessionKey } from '@/domain/counting/counter-session';
import { MAX_CUSTOM_ITEM_COUNT } from '@/domain/custom-items/limits';
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder';

import type { ReaderData } from './backup';
import { BackupError } from './backup-error';
import { mergeCustomItems } from './merge-custom-items';
import { mergePersonalSet, mergePracticeDay, mergeReminders, mergeRows } from './merge-rows';

function selectSession(local: CounterSession, backup: CounterSession): CounterSession {
  // The free counter has no sittings, so the backup's count may be of a different remembrance.
  const isFreeCounterInUse = local.itemId === null && local.count > 0;
  return backup.count > local.count && !isFreeCounterInUse ? backup : local;
}

/** The result has every row key of `local`, and merging `backup` into it again changes nothing. */
export function mergeReaderData(local: ReaderData, backup: ReaderData): ReaderData {
  return {
    settings: { ...local.settings, ...backup.settings },
    // The reader may have moved since the backup, and an old location gives wrong prayer times.
    prayerSettings: local.prayerSettings ?? backup.prayerSettings,
    customItems: mergeCustomItems(local.customItems, backup.customItems),
    favourites: mergeRows(local.favourites, backup.favourites, (row) => row.itemId),
    personalSet: mergePersonalSet(local.personalSet, backup.personalSet),
    pinnedChapters: mergeRows(local.pinnedChapters, backup.pinnedChapters, (row) => row.chapterId),
    reminders: mergeReminders(local.reminders, backup.reminders),
    counterSessions: mergeRows(
      local.counterSessions,
      backup.counterSessions,
      getSessionKey,
      selectSession,
    ),
    recitationPositions: mergeRows(
      local.recitationPositions,
      backup.recitationPositions,
      (row) => row.recitationKey,
      (localRow, backupRow) => (backupRow.updatedAt > localRow.updatedAt ? backupRow : localRow),
    ),
    practiceDays: mergeRows(
      local.practiceDays,
      backup.practiceDays,
      (row) => row.day,
      mergePracticeDay,
    ),
  };
}

export function assertWithinLimits({ customItems, reminders }: ReaderData): void {
  if (customItems.length > MAX_CUSTOM_ITEM_COUNT) {
    throw new BackupError({ kind: 'tooManyCustomItems', count: customItems.length });
  }
  if (reminders.length > MAX_REMINDER_COUNT) {
    throw new BackupError({ kind: 'tooManyReminders', count: reminders.length });
  }
}
