import { type } from 'arktype';

import { OCCASIONS, PRAYERS } from '@/domain/book/occasion';
import { CUSTOM_ITEM_MAX_LENGTHS } from '@/domain/custom-items/limits';
import { LANGUAGES } from '@/domain/language';
import { DAILY_SET_IDS } from '@/domain/practice/daily-set';
import {
  ASR_SCHOOLS,
  CALCULATION_METHODS,
  MAX_OFFSET_MINUTES,
} from '@/domain/prayer/prayer-settings';
import { MAX_ANCHOR_OFFSET_MINUTES, MAX_LABEL_LENGTH } from '@/domain/reminders/reminder';
import { FONT_FAMILIES, FONT_SIZE_RANGE, THEMES } from '@/domain/settings/settings';

import {
  Day,
  NonBlankString,
  PrintableText,
  Target,
  Timestamp,
  WholeNumber,
} from './field-schemas';

// Lower ids are reserved for the book's items.
const MIN_CUSTOM_ITEM_ID = 100_000;

const Prayer = type.enumerated(...PRAYERS);

export const SettingsSchema = type({
  fontFamily: type.enumerated(...FONT_FAMILIES),
  fontSize: type.number
    .atLeast(FONT_SIZE_RANGE.min)
    .atMost(FONT_SIZE_RANGE.max)
    .divisibleBy(FONT_SIZE_RANGE.step),
  showDiacritics: 'boolean',
  showMeaning: 'boolean',
  showTransliteration: 'boolean',
  vibration: 'boolean',
  tapTick: 'boolean',
  tapSound: 'boolean',
  theme: type.enumerated(...THEMES),
  language: type.enumerated(...LANGUAGES),
}).partial();

export const PrayerSettingsSchema = type({
  location: {
    latitude: '-90 <= number <= 90',
    longitude: '-180 <= number <= 180',
    // Another device may list a zone that this one does not.
    timeZone: NonBlankString,
    name: type({ ar: NonBlankString, en: NonBlankString }).or('null'),
  },
  method: type.enumerated(...CALCULATION_METHODS),
  asrSchool: type.enumerated(...ASR_SCHOOLS),
  offsetMinutes: type.Record(
    Prayer,
    type('number.integer').atLeast(-MAX_OFFSET_MINUTES).atMost(MAX_OFFSET_MINUTES),
  ),
});

export const CustomItemSchema = type({
  id: Timestamp.atLeast(MIN_CUSTOM_ITEM_ID),
  text: PrintableText.atMostLength(CUSTOM_ITEM_MAX_LENGTHS.text),
  repeat: Target,
  title: PrintableText.atMostLength(CUSTOM_ITEM_MAX_LENGTHS.title).or('null'),
  source: PrintableText.atMostLength(CUSTOM_ITEM_MAX_LENGTHS.source).or('null'),
  updatedAt: Timestamp,
});

export const FavouriteSchema = type({ itemId: WholeNumber, createdAt: Timestamp });

export const PinnedChapterSchema = type({ chapterId: WholeNumber, createdAt: Timestamp });

export const PersonalSetEntrySchema = type({
  itemId: WholeNumber,
  position: WholeNumber,
  repeat: Target,
});

export const ReminderSchema = type({
  id: /^r_\d+$/,
  createdAt: Timestamp,
  label: NonBlankString.narrow((label) => Array.from(label).length <= MAX_LABEL_LENGTH),
  hour: '0 <= number.integer <= 23',
  minute: '0 <= number.integer <= 59',
  prayerAnchor: type({
    prayer: Prayer,
    offsetMinutes: type('number.integer')
      .atLeast(-MAX_ANCHOR_OFFSET_MINUTES)
      .atMost(MAX_ANCHOR_OFFSET_MINUTES),
  }).or('null'),
  days: type('1 <= number.integer <= 7')
    .array()
    .atLeastLength(1)
    .narrow((days) => new Set(days).size === days.length),
  chapterId: WholeNumber.or('null'),
  opensPersonalSet: 'boolean',
  enabled: 'boolean',
});

export const CounterSessionSchema = type({
  itemId: WholeNumber.or('null'),
  day: Day.or('null'),
  occasion: type.enumerated(...OCCASIONS, 'personal', null),
  target: Target,
  count: WholeNumber,
  completedAt: Timestamp.or('null'),
  updatedAt: Timestamp,
});

export const RecitationPositionSchema = type({
  recitationKey: NonBlankString,
  itemId: WholeNumber,
  day: Day,
  updatedAt: Timestamp,
});

export const PracticeDaySchema = type({
  day: Day,
  tapCount: WholeNumber,
  sets: type.Record(type.enumerated(...DAILY_SET_IDS), "'begun' | 'completed'").partial(),
});
