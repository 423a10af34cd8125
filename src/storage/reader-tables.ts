import type { Entitlement } from '@/domain/billing/entitlement';
import type { PinnedChapter } from '@/domain/book/pinned-chapter';
import { type CounterSession, getSessionKey } from '@/domain/counting/counter-session';
import type { CustomItem } from '@/domain/custom-items/custom-item';
import type { Favourite } from '@/domain/favourites/favourite';
import type { PersonalSetEntry } from '@/domain/personal-set/personal-set';
import type { PracticeMonth } from '@/domain/practice/practice-record';
import type { RecitationPosition } from '@/domain/practice/recitation-position';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';

import { defineSingletonTable, defineTable } from './table';

export const settingsTable = defineSingletonTable<{ readonly overrides: Partial<Settings> }>(
  'settings',
  { overrides: 'json' },
);

export const prayerSettingsTable = defineSingletonTable<PrayerSettings>('prayer_settings', {
  location: 'json',
  method: 'string',
  asrSchool: 'string',
  offsetMinutes: 'json',
});

export const entitlementTable = defineSingletonTable<Entitlement>('entitlement', {
  adsRemoved: 'boolean',
  plan: 'string',
  expiresAt: 'number',
  lastCheckedAt: 'number',
});

export const favouritesTable = defineTable('favourites', (row: Favourite) => row.itemId, {
  itemId: 'number',
  createdAt: 'number',
});

export const pinnedChaptersTable = defineTable(
  'pinned_chapters',
  (row: PinnedChapter) => row.chapterId,
  {
    chapterId: 'number',
    createdAt: 'number',
  },
);

export const counterSessionsTable = defineTable<CounterSession, string>(
  'counter_sessions',
  getSessionKey,
  {
    itemId: 'number',
    day: 'string',
    occasion: 'string',
    target: 'number',
    count: 'number',
    completedAt: 'number',
    updatedAt: 'number',
  },
);

export const recitationPositionsTable = defineTable(
  'recitation_positions',
  (row: RecitationPosition) => row.recitationKey,
  { recitationKey: 'string', itemId: 'number', day: 'string', updatedAt: 'number' },
);

export const practiceMonthsTable = defineTable(
  'practice_months',
  (row: PracticeMonth) => row.month,
  {
    month: 'string',
    days: 'json',
  },
);

export const remindersTable = defineTable('reminders', (row: Reminder) => row.id, {
  id: 'string',
  createdAt: 'number',
  label: 'string',
  hour: 'number',
  minute: 'number',
  prayerAnchor: 'json',
  days: 'json',
  chapterId: 'number',
  opensPersonalSet: 'boolean',
  enabled: 'boolean',
  scheduledIds: 'json',
  status: 'string',
});

export const customItemsTable = defineTable('custom_items', (row: CustomItem) => row.id, {
  id: 'number',
  text: 'string',
  repeat: 'number',
  title: 'string',
  source: 'string',
  updatedAt: 'number',
});

export const personalSetTable = defineTable('personal_set', (row: PersonalSetEntry) => row.itemId, {
  itemId: 'number',
  position: 'number',
  repeat: 'number',
});
