import fc from 'fast-check';

import type { ReaderData } from '@/domain/backup/backup';
import { OCCASIONS, PRAYERS } from '@/domain/book/occasion';
import { getSessionKey, TARGET_RANGE } from '@/domain/counting/counter-session';
import { parseCustomItemInput } from '@/domain/custom-items/custom-item-input';
import { LANGUAGES } from '@/domain/language';
import { DAILY_SET_IDS } from '@/domain/practice/daily-set';
import {
  ASR_SCHOOLS,
  CALCULATION_METHODS,
  MAX_OFFSET_MINUTES,
} from '@/domain/prayer/prayer-settings';
import { MAX_ANCHOR_OFFSET_MINUTES, MAX_LABEL_LENGTH } from '@/domain/reminders/reminder';
import { FONT_FAMILIES, THEMES } from '@/domain/settings/settings';
import { addDays } from '@/domain/time/day-key';

// Keys come from small pools, so that two generated values often conflict.
const BOOK_ITEM_IDS = [11, 751, 761, 911, 2671];
const creationTime = fc.nat(7).map((index) => 1_799_000_000_000 + index);
const chapterId = fc.constantFrom(1, 27, 28, 132);
const day = fc.nat(5).map((dayCount) => addDays('2028-02-26', dayCount));

const timestamp = fc.integer({ min: 0, max: 4_000_000_000_000 });
const target = fc.integer(TARGET_RANGE);
const typedText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: MAX_LABEL_LENGTH, size: 'max' }),
  fc.constantFrom('نَصّ', '007', 'null', '"\\\n', '</script>'),
);
const createOffset = (max: number) => fc.integer({ min: -max, max });

const settings = fc.record(
  {
    fontFamily: fc.constantFrom(...FONT_FAMILIES),
    fontSize: fc.integer({ min: 8, max: 20 }).map((halfSize) => halfSize * 2),
    showDiacritics: fc.boolean(),
    showMeaning: fc.boolean(),
    showTransliteration: fc.boolean(),
    vibration: fc.boolean(),
    tapTick: fc.boolean(),
    tapSound: fc.boolean(),
    theme: fc.constantFrom(...THEMES),
    language: fc.constantFrom(...LANGUAGES),
  },
  { requiredKeys: [] },
);

const offset = createOffset(MAX_OFFSET_MINUTES);
const prayerSettings = fc.record({
  location: fc.record({
    latitude: createOffset(9000).map((hundredths) => hundredths / 100),
    longitude: createOffset(18_000).map((hundredths) => hundredths / 100),
    timeZone: fc.constantFrom('UTC', 'Asia/Riyadh', 'Pacific/Apia'),
    name: fc.option(fc.constant({ ar: 'لندن', en: 'London' })),
  }),
  method: fc.constantFrom(...CALCULATION_METHODS),
  asrSchool: fc.constantFrom(...ASR_SCHOOLS),
  offsetMinutes: fc.record({
    fajr: offset,
    dhuhr: offset,
    asr: offset,
    maghrib: offset,
    isha: offset,
  }),
});

// Whatever the editor accepts, a backup must accept too.
const customItemValues = fc
  .record({ text: typedText, title: typedText, source: typedText, repeat: target.map(String) })
  .map((input) => parseCustomItemInput(input).values)
  .filter((values) => values !== null);
const customItem = fc
  .tuple(creationTime, customItemValues, timestamp)
  .map(([id, values, updatedAt]) => ({ id, ...values, updatedAt }));

const reminder = fc.record({
  id: creationTime.map((time) => `r_${time}`),
  createdAt: timestamp,
  label: typedText.map((text) => text.trim()).filter((text) => text !== ''),
  hour: fc.nat(23),
  minute: fc.nat(59),
  prayerAnchor: fc.option(
    fc.record({
      prayer: fc.constantFrom(...PRAYERS),
      offsetMinutes: createOffset(MAX_ANCHOR_OFFSET_MINUTES),
    }),
  ),
  days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  chapterId: fc.option(chapterId),
  opensPersonalSet: fc.boolean(),
  enabled: fc.boolean(),
});

const practiceDay = fc.record({
  day,
  tapCount: fc.nat(),
  sets: fc.dictionary(fc.constantFrom(...DAILY_SET_IDS), fc.constantFrom('begun', 'completed')),
});

function createRows<Row>(row: fc.Arbitrary<Row>, selector: (row: Row) => unknown) {
  return fc.uniqueArray(row, { selector, maxLength: 6 });
}

export const arbitraryReaderData: fc.Arbitrary<ReaderData> = createRows(
  customItem,
  (row) => row.id,
).chain((customItems) => {
  const itemId = fc.constantFrom(...BOOK_ITEM_IDS, ...customItems.map(({ id }) => id));
  const counterSession = fc.record({
    itemId: fc.option(itemId),
    day,
    occasion: fc.constantFrom(...OCCASIONS, 'personal', null),
    target,
    count: fc.nat(),
    completedAt: fc.option(timestamp),
    updatedAt: timestamp,
  });
  const recitationKey = fc.constantFrom('favourites', 'personal');
  return fc.record({
    settings,
    prayerSettings: fc.option(prayerSettings),
    customItems: fc.constant(customItems),
    favourites: createRows(fc.record({ itemId, createdAt: timestamp }), (row) => row.itemId),
    personalSet: createRows(
      fc.record({ itemId, position: fc.nat(20), repeat: target }),
      (row) => row.itemId,
    ),
    pinnedChapters: createRows(
      fc.record({ chapterId, createdAt: timestamp }),
      (row) => row.chapterId,
    ),
    reminders: createRows(reminder, (row) => row.id),
    counterSessions: createRows(counterSession, getSessionKey),
    recitationPositions: createRows(
      fc.record({ recitationKey, itemId, day, updatedAt: timestamp }),
      (row) => row.recitationKey,
    ),
    practiceDays: createRows(practiceDay, (row) => row.day),
  });
});
