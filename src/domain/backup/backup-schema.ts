import { type Traversal, type } from 'arktype';

import { getSessionKey } from '@/domain/counting/counter-session';

import { BACKUP_FORMAT, BACKUP_VERSION } from './backup';
import { Day } from './field-schemas';
import {
  CounterSessionSchema,
  CustomItemSchema,
  FavouriteSchema,
  PersonalSetEntrySchema,
  PinnedChapterSchema,
  PracticeDaySchema,
  PrayerSettingsSchema,
  RecitationPositionSchema,
  ReminderSchema,
  SettingsSchema,
} from './row-schemas';

function requireUniqueKeys<Row>(getKey: (row: Row) => unknown) {
  return (rows: readonly Row[], context: Traversal): boolean => {
    const keys = new Set();
    for (const [index, row] of rows.entries()) {
      if (keys.has(getKey(row)))
        return context.reject({ expected: 'unique', relativePath: [index] });
      keys.add(getKey(row));
    }
    return true;
  };
}

/** The fields that every version of the format has. */
export const HeaderSchema = type({ format: type.unit(BACKUP_FORMAT), 'version?': 'unknown' });

export const BackupSchema = type({
  format: type.unit(BACKUP_FORMAT),
  version: type.unit(BACKUP_VERSION),
  createdOn: Day,
  settings: SettingsSchema,
  prayerSettings: PrayerSettingsSchema.or('null'),
  customItems: CustomItemSchema.array().narrow(requireUniqueKeys((row) => row.id)),
  favourites: FavouriteSchema.array().narrow(requireUniqueKeys((row) => row.itemId)),
  personalSet: PersonalSetEntrySchema.array().narrow(requireUniqueKeys((row) => row.itemId)),
  pinnedChapters: PinnedChapterSchema.array().narrow(requireUniqueKeys((row) => row.chapterId)),
  reminders: ReminderSchema.array().narrow(requireUniqueKeys((row) => row.id)),
  counterSessions: CounterSessionSchema.array().narrow(requireUniqueKeys(getSessionKey)),
  recitationPositions: RecitationPositionSchema.array().narrow(
    requireUniqueKeys((row) => row.recitationKey),
  ),
  practiceDays: PracticeDaySchema.array().narrow(requireUniqueKeys((row) => row.day)),
}).onDeepUndeclaredKey('reject');
