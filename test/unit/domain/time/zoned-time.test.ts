import fc from 'fast-check';

import { MINUTE_MS } from '@/domain/time/day-key';
import { getTimestamp, getUtcOffset, getZonedTime } from '@/domain/time/zoned-time';

describe('getUtcOffset', () => {
  test.each([
    ['Europe/London', '2026-03-29T00:59:59.999Z', 0],
    ['Europe/London', '2026-03-29T01:00:00Z', 60],
    ['Asia/Kathmandu', '2026-01-01T00:00:30Z', 345],
    ['America/St_Johns', '2026-01-01T00:00:00Z', -210],
    ['Pacific/Kiritimati', '2026-12-31T12:00:00Z', 840],
  ])('%s at %s is %i minutes ahead', (timeZone, instant, expectedMinutes) => {
    expect(getUtcOffset(Date.parse(instant), timeZone)).toBe(expectedMinutes * MINUTE_MS);
  });

  test("a zone that the system does not list has the device's offset", () => {
    const date = new Date('2026-07-01T12:00:00Z');
    const expectedOffset = -date.getTimezoneOffset() * MINUTE_MS;

    expect(getUtcOffset(date.getTime(), 'Asia/Unlisted')).toBeCloseTo(expectedOffset);
  });
});

describe('getZonedTime', () => {
  test.each([
    ['Asia/Riyadh', '2026-01-01T20:59:59Z', '2026-01-01', 1439],
    ['Asia/Riyadh', '2026-01-01T21:00:00Z', '2026-01-02', 0],
    ['Pacific/Apia', '2025-12-31T11:30:00Z', '2026-01-01', 30],
    ['Pacific/Pago_Pago', '2025-12-31T11:30:00Z', '2025-12-31', 30],
  ])('%s at %s is %s, minute %i', (timeZone, instant, day, minuteOfDay) => {
    expect(getZonedTime(Date.parse(instant), timeZone)).toEqual({ day, minuteOfDay });
  });
});

describe('getTimestamp', () => {
  test.each([
    ['Europe/London', '2026-03-29', 90, '2026-03-29T02:30+01:00'],
    ['America/New_York', '2026-03-08', 150, '2026-03-08T03:30-04:00'],
    ['Africa/Cairo', '2024-04-26', 0, '2024-04-26T01:00+03:00'],
    ['Australia/Lord_Howe', '2026-10-04', 135, '2026-10-04T02:45+11:00'],
  ])('moves a skipped time forward in %s', (timeZone, day, minuteOfDay, expected) => {
    expect(getTimestamp({ day, minuteOfDay }, timeZone)).toBe(Date.parse(expected));
  });

  test.each([
    ['Europe/London', '2026-10-25', 90, '2026-10-25T01:30+01:00'],
    ['America/New_York', '2026-11-01', 90, '2026-11-01T01:30-04:00'],
    ['Africa/Cairo', '2024-10-31', 1410, '2024-10-31T23:30+03:00'],
    ['Pacific/Auckland', '2026-04-05', 150, '2026-04-05T02:30+13:00'],
  ])(
    'takes the first occurrence of a repeated time in %s',
    (timeZone, day, minuteOfDay, expected) => {
      expect(getTimestamp({ day, minuteOfDay }, timeZone)).toBe(Date.parse(expected));
    },
  );

  test.each([
    ['2026-03-29', '2026-03-29T03:00+01:00'],
    ['2026-10-25', '2026-10-25T03:00+00:00'],
  ])('uses the new offset after the change on %s', (day, expected) => {
    expect(getTimestamp({ day, minuteOfDay: 180 }, 'Europe/London')).toBe(Date.parse(expected));
  });

  test('inverts getZonedTime in every time zone', () => {
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const timestamps = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2050, 0) });
    fc.assert(
      fc.property(timeZones, timestamps, (timeZone, timestamp) => {
        const zonedTime = getZonedTime(timestamp, timeZone);
        expect(getZonedTime(getTimestamp(zonedTime, timeZone), timeZone)).toEqual(zonedTime);
      }),
      { numRuns: 1000 },
    );
  });
});
