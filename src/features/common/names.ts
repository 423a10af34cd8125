import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Occasion } from '@/domain/book/occasion';
import type { DailySetId } from '@/domain/practice/daily-set';

export const APP_NAME = msg`Hisn al-Muslim`;

export const OCCASION_NAMES: Readonly<Record<Occasion, MessageDescriptor>> = {
  morning: msg`Morning`,
  evening: msg`Evening`,
  fajr: msg`Fajr`,
  dhuhr: msg`Dhuhr`,
  asr: msg`Asr`,
  maghrib: msg`Maghrib`,
  isha: msg`Isha`,
};

export const DAILY_SET_NAMES: Readonly<Record<DailySetId, MessageDescriptor>> = {
  waking: msg`On waking`,
  fajr: msg`After Fajr`,
  morning: msg`Morning remembrances`,
  dhuhr: msg`After Dhuhr`,
  asr: msg`After Asr`,
  evening: msg`Evening remembrances`,
  maghrib: msg`After Maghrib`,
  isha: msg`After Isha`,
  sleep: msg`Before sleep`,
  personal: msg`My daily set`,
};

/** Weekday 1 is Sunday. */
export const WEEKDAYS = [
  { weekday: 1, name: msg`Sunday`, shortName: msg`Sun` },
  { weekday: 2, name: msg`Monday`, shortName: msg`Mon` },
  { weekday: 3, name: msg`Tuesday`, shortName: msg`Tue` },
  { weekday: 4, name: msg`Wednesday`, shortName: msg`Wed` },
  { weekday: 5, name: msg`Thursday`, shortName: msg`Thu` },
  { weekday: 6, name: msg`Friday`, shortName: msg`Fri` },
  { weekday: 7, name: msg`Saturday`, shortName: msg`Sat` },
] as const;
