import type { ReaderData } from '@/domain/backup/backup';

export const SAMPLE_CUSTOM_ITEM = {
  id: 1_799_000_000_000,
  text: 'نَصٌّ كَتَبَهُ الْقَارِئُ\nA "second" line 🤲',
  repeat: 7,
  title: 'For my parents',
  source: 'My notebook',
  updatedAt: 1_799_000_500_000,
};

export const SAMPLE_REMINDER = {
  id: 'r_1799000000001',
  createdAt: 1_799_000_000_001,
  label: 'Before work',
  hour: 6,
  minute: 30,
  prayerAnchor: null,
  days: [2, 6],
  chapterId: 27,
  opensPersonalSet: false,
  enabled: true,
};

/** Has a row for every table that a backup covers. */
export const SAMPLE_READER_DATA: ReaderData = {
  settings: { fontFamily: 'amiri', fontSize: 28, showDiacritics: false },
  prayerSettings: {
    location: {
      latitude: 51.51,
      longitude: -0.13,
      timeZone: 'Europe/London',
      name: { ar: 'لندن', en: 'London' },
    },
    method: 'MoonsightingCommittee',
    asrSchool: 'hanafi',
    offsetMinutes: { fajr: -2, dhuhr: 0, asr: 0, maghrib: 3, isha: 0 },
  },
  customItems: [SAMPLE_CUSTOM_ITEM],
  favourites: [
    { itemId: 751, createdAt: 1_799_100_000_000 },
    { itemId: SAMPLE_CUSTOM_ITEM.id, createdAt: 1_799_200_000_000 },
  ],
  personalSet: [
    { itemId: SAMPLE_CUSTOM_ITEM.id, position: 0, repeat: 7 },
    { itemId: 911, position: 1, repeat: 10 },
  ],
  pinnedChapters: [{ chapterId: 96, createdAt: 1_799_300_000_000 }],
  reminders: [
    SAMPLE_REMINDER,
    {
      id: 'r_1799000000002',
      createdAt: 1_799_000_000_002,
      label: 'وردي',
      hour: 16,
      minute: 0,
      prayerAnchor: { prayer: 'maghrib', offsetMinutes: -15 },
      days: [1, 2, 3, 4, 5, 6, 7],
      chapterId: null,
      opensPersonalSet: true,
      enabled: false,
    },
  ],
  counterSessions: [
    {
      itemId: null,
      day: null,
      occasion: null,
      target: 100,
      count: 41,
      completedAt: null,
      updatedAt: 1_799_390_000_000,
    },
    {
      itemId: 761,
      day: '2027-01-08',
      occasion: 'morning',
      target: 3,
      count: 3,
      completedAt: 1_799_391_000_000,
      updatedAt: 1_799_391_000_000,
    },
  ],
  recitationPositions: [
    { recitationKey: 'personal', itemId: 911, day: '2027-01-08', updatedAt: 1_799_392_000_000 },
  ],
  practiceDays: [
    { day: '2026-12-31', tapCount: 250, sets: { evening: 'completed', sleep: 'begun' } },
    { day: '2027-01-08', tapCount: 44, sets: { morning: 'begun' } },
  ],
};

export const EMPTY_READER_DATA: ReaderData = {
  settings: {},
  prayerSettings: null,
  customItems: [],
  favourites: [],
  personalSet: [],
  pinnedChapters: [],
  reminders: [],
  counterSessions: [],
  recitationPositions: [],
  practiceDays: [],
};
