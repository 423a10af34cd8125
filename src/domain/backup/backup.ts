import type { PinnedChapter } from '@/domain/book/pinned-chapter';
import type { CounterSession } from '@/domain/counting/counter-session';
import type { CustomItem } from '@/domain/custom-items/custom-item';
import type { Favourite } from '@/domain/favourites/favourite';
import type { PersonalSetEntry } from '@/domain/personal-set/personal-set';
import type { PracticeDay } from '@/domain/practice/practice-record';
import type { RecitationPosition } from '@/domain/practice/recitation-position';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';
import type { DayKey } from '@/domain/time/day-key';

export const BACKUP_FORMAT = 'hisn-al-muslim-backup';
/** Any change to ReaderData needs a new version, and `parseBackup` must still read the old ones. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Notification ids and the delivery status are valid on one device only. */
export type PortableReminder = Omit<Reminder, 'scheduledIds' | 'status'>;

export interface DatedPracticeDay extends PracticeDay {
  readonly day: DayKey;
}

export interface ReaderData {
  readonly settings: Partial<Settings>;
  readonly prayerSettings: PrayerSettings | null;
  readonly customItems: readonly CustomItem[];
  readonly favourites: readonly Favourite[];
  readonly personalSet: readonly PersonalSetEntry[];
  readonly pinnedChapters: readonly PinnedChapter[];
  readonly reminders: readonly PortableReminder[];
  readonly counterSessions: readonly CounterSession[];
  readonly recitationPositions: readonly RecitationPosition[];
  readonly practiceDays: readonly DatedPracticeDay[];
}

export interface Backup {
  /** The local date of the export. */
  readonly createdOn: DayKey;
  readonly data: ReaderData;
}
