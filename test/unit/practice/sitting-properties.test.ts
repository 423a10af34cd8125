import fc from 'fast-check';

import { createMoment } from '@/domain/practice/day-schedule';
import type { ItemSet } from '@/domain/practice/sitting';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/day-key';
import { SittingWriter } from '@/services/sitting-writer';
import { UNAVAILABLE_CONNECTION } from '@/storage/connection';
import { Store } from '@/storage/store';
import { Transaction } from '@/storage/transaction';

import { book, getBookItem } from '../../support/book';
import { LONDON } from './practice-harness';

const SLEEP_SET: ItemSet = {
  items: book.items.filter(({ chapterId }) => chapterId === 28),
  occasion: null,
  dailySetId: 'sleep',
};
const STEP = { item: getBookItem(1061), set: SLEEP_SET };
const TROMSO = {
  ...LONDON,
  location: { latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo', name: null },
};

const timeZones = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Africa/Cairo',
  'Europe/Helsinki',
  'Pacific/Apia',
  'Pacific/Honolulu',
);
const prayerSettings = fc.constantFrom(null, null, LONDON, TROMSO);
const dstChanges = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-04-30',
  '2027-10-31',
  '2027-11-07',
].map(Date.parse);
const timestamps = fc.oneof(
  fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') }),
  fc
    .tuple(fc.constantFrom(...dstChanges), fc.integer({ min: -DAY_MS, max: DAY_MS }))
    .map(([day, offset]) => day + offset),
);

function createCounter(settings: typeof LONDON | null) {
  const transaction = new Transaction(new Store(UNAVAILABLE_CONNECTION));
  const createWriter = (now: number, timeZone: string) =>
    new SittingWriter(transaction, createMoment(now, timeZone, settings));
  return {
    addTap: (now: number, timeZone: string) =>
      createWriter(now, timeZone).addTaps(STEP, 1, [STEP.set]),
    getCount: (now: number, timeZone: string) => createWriter(now, timeZone).getCount(STEP),
  };
}

test('taps less than an hour apart add up, whatever happens to the zone or the clock', () => {
  const moves = fc.array(
    fc.record({ minutes: fc.integer({ min: -59, max: 59 }), timeZone: timeZones }),
    { maxLength: 20 },
  );
  fc.assert(
    fc.property(timestamps, prayerSettings, moves, (start, settings, clockMoves) => {
      const counter = createCounter(settings);
      let now = start;
      clockMoves.forEach(({ minutes, timeZone }, index) => {
        now += minutes * MINUTE_MS;
        counter.addTap(now, timeZone);
        expect(counter.getCount(now, timeZone)).toBe(index + 1);
      });
    }),
  );
});

test('a count is never shown again two days later, in any zone', () => {
  fc.assert(
    fc.property(
      timestamps,
      prayerSettings,
      timeZones,
      timeZones,
      fc.nat(30 * DAY_MS),
      (now, settings, homeZone, laterZone, delay) => {
        const counter = createCounter(settings);
        counter.addTap(now, homeZone);
        expect(counter.getCount(now + 2 * DAY_MS + delay, laterZone)).toBe(0);
      },
    ),
  );
});

test('counting while the clock is set back by days leaves the real day as it was', () => {
  fc.assert(
    fc.property(
      timestamps,
      prayerSettings,
      timeZones,
      fc.integer({ min: 2, max: 400 }),
      (now, settings, timeZone, dayCount) => {
        const counter = createCounter(settings);
        counter.addTap(now, timeZone);
        counter.addTap(now - dayCount * DAY_MS, timeZone);
        expect(counter.getCount(now, timeZone)).toBe(1);
      },
    ),
  );
});

test('the practice day has begun, and never goes back as time passes', () => {
  fc.assert(
    fc.property(
      timestamps,
      prayerSettings,
      timeZones,
      fc.nat(3 * HOUR_MS),
      (now, settings, timeZone, delay) => {
        const { schedule } = createMoment(now, timeZone, settings);
        expect(schedule.prayerStarts.fajr).toBeLessThanOrEqual(now);
        expect(createMoment(now + delay, timeZone, settings).schedule.day >= schedule.day).toBe(
          true,
        );
      },
    ),
  );
});
