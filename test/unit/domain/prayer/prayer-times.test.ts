import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { ASR_SCHOOLS, CALCULATION_METHODS, NO_OFFSETS } from '@/domain/prayer/prayer-settings';
import { calculatePrayerTimes, PRAYER_TIME_NAMES } from '@/domain/prayer/prayer-times';
import { addDays, HOUR_MS, MINUTE_MS } from '@/domain/time/day-key';
import { getZonedTime } from '@/domain/time/zoned-time';

function createSettings(latitude, longitude, timeZone, overrides = {}) {
  return {
    location: { latitude, longitude, timeZone, name: null },
    method: 'MuslimWorldLeague',
    asrSchool: 'standard',
    offsetMinutes: NO_OFFSETS,
    ...overrides,
  };
}

const MAKKAH = createSettings(21.427009, 39.828685, 'Asia/Riyadh', { method: 'UmmAlQura' });
const DOHA = createSettings(25.283897, 51.52877, 'Asia/Qatar', { method: 'Qatar' });
const ANKARA = createSettings(39.939382, 32.819713, 'Europe/Istanbul', { method: 'Turkey' });
const LONDON = createSettings(51.507194, -0.116711, 'Europe/London');
const LONDON_HANAFI = { ...LONDON, method: 'MoonsightingCommittee', asrSchool: 'hanafi' };
const USHUAIA = createSettings(-54.81, -68.32, 'America/Argentina/Ushuaia');
const TROMSO = createSettings(69.65, 18.96, 'Europe/Oslo');
const APIA = createSettings(-13.83, -171.77, 'Pacific/Apia');

// Published timetables, as recorded in the tests of batoulapps/adhan-js (MIT).
test.each([
  ['Makkah', '2016-01-05', MAKKAH, '05:38 07:00 12:26 15:31 17:52 19:22'],
  ['Doha', '2016-07-01', DOHA, '03:18 04:47 11:38 15:01 18:28 19:58'],
  ['Ankara', '2019-04-01', ANKARA, '05:01 06:27 12:58 16:31 19:19 20:39'],
  ['London', '2016-07-01', LONDON_HANAFI, '02:51 04:48 13:09 18:40 21:24 22:38'],
])('%s on %s is within two minutes of its timetable', (_city, day, settings, timetable) => {
  const times = calculatePrayerTimes(day, settings);
  const differences = timetable.split(' ').map((expected, index) => {
    const [hour, minute] = expected.split(':').map(Number);
    const actual = getZonedTime(times[PRAYER_TIME_NAMES[index]], settings.location.timeZone);
    return Math.abs(actual.minuteOfDay - (hour * 60 + minute));
  });
  expect(Math.max(...differences)).toBeLessThanOrEqual(2);
});

describe('high latitudes', () => {
  test.each([
    ['London', '2026-06-21', LONDON],
    ['Ushuaia', '2026-12-21', USHUAIA],
  ])('%s on %s has hours between Isha and Fajr', (_city, day, settings) => {
    const { isha } = calculatePrayerTimes(day, settings);
    const { fajr } = calculatePrayerTimes(addDays(day, 1), settings);
    expect(fajr - isha).toBeGreaterThan(4 * HOUR_MS);
  });

  test.each(['2026-12-21', '2026-06-21'])('Tromsø has no times on %s', (day) => {
    expect(calculatePrayerTimes(day, TROMSO)).toBeNull();
  });

  test('Tromsø has times at the equinox', () => {
    expect(calculatePrayerTimes('2026-03-20', TROMSO)).not.toBeNull();
  });
});

describe('the date', () => {
  test('every time in Apia is on the requested day', () => {
    const times = Object.values(calculatePrayerTimes('2026-01-15', APIA));
    const days = times.map((time) => getZonedTime(time, 'Pacific/Apia').day);
    expect(days).toEqual(Array(6).fill('2026-01-15'));
  });

  // Jest cannot change its own time zone, so the calculation runs in a child process.
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('is the same with TZ=%s', (timeZone) => {
    const script = `JSON.stringify(require('./src/domain/prayer/prayer-times')
      .calculatePrayerTimes('2026-01-15', ${JSON.stringify(MAKKAH)}))`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    expect(JSON.parse(output)).toEqual(calculatePrayerTimes('2026-01-15', MAKKAH));
  });
});

describe('Isha in Ramadan', () => {
  test.each([
    ['2026-02-17', 90],
    ['2026-02-18', 120],
    ['2026-03-19', 120],
    ['2026-03-20', 90],
  ])('Umm al-Qura on %s is %i minutes after Maghrib', (day, expectedMinutes) => {
    const { maghrib, isha } = calculatePrayerTimes(day, MAKKAH);
    expect(isha - maghrib).toBe(expectedMinutes * MINUTE_MS);
  });

  test('other methods keep their interval', () => {
    const { maghrib, isha } = calculatePrayerTimes('2026-03-01', DOHA);
    expect(isha - maghrib).toBe(90 * MINUTE_MS);
  });

  test('a date outside the Hijri table still has times', () => {
    expect(calculatePrayerTimes('2099-01-01', MAKKAH)).not.toBeNull();
  });
});

test('an offset moves only its own prayer', () => {
  const times = calculatePrayerTimes('2026-01-15', MAKKAH);
  const settings = { ...MAKKAH, offsetMinutes: { ...NO_OFFSETS, maghrib: -3 } };
  expect(calculatePrayerTimes('2026-01-15', settings)).toEqual({
    ...times,
    maghrib: times.maghrib - 3 * MINUTE_MS,
  });
});

describe('for any location and day', () => {
  const days = fc.nat(3650).map((dayIndex) => addDays('2025-01-01', dayIndex));

  function generateSettings(maxLatitude) {
    return fc
      .record({
        latitude: fc.integer({ min: -maxLatitude * 100, max: maxLatitude * 100 }),
        longitude: fc.integer({ min: -180, max: 180 }),
        zoneShiftHours: fc.integer({ min: -1, max: 2 }),
        method: fc.constantFrom(...CALCULATION_METHODS),
        asrSchool: fc.constantFrom(...ASR_SCHOOLS),
      })
      .map(({ latitude, longitude, zoneShiftHours, ...overrides }) => {
        const hours = Math.round(longitude / 15) + zoneShiftHours;
        // Zones west of UTC-10 are moved across the date line. Etc/GMT names invert the sign.
        const utcOffsetHours = hours < -10 ? hours + 24 : hours;
        const timeZone = `Etc/GMT${utcOffsetHours > 0 ? '-' : '+'}${Math.abs(utcOffsetHours)}`;
        return createSettings(latitude / 100, longitude, timeZone, overrides);
      });
  }

  function assertForDaysWithTimes(assertTimes) {
    fc.assert(
      fc.property(days, generateSettings(90), (day, settings) => {
        const times = calculatePrayerTimes(day, settings);
        fc.pre(times !== null);
        assertTimes(times, day, settings);
      }),
      { numRuns: 2000 },
    );
  }

  test('times ascend from Fajr to the next Fajr', () => {
    assertForDaysWithTimes((times, day, settings) => {
      const nextFajr = calculatePrayerTimes(addDays(day, 1), settings)?.fajr ?? Infinity;
      const timestamps = [...PRAYER_TIME_NAMES.map((name) => times[name]), nextFajr];
      expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
    });
  });

  test('Dhuhr is on the requested day', () => {
    assertForDaysWithTimes((times, day, settings) => {
      expect(getZonedTime(times.dhuhr, settings.location.timeZone).day).toBe(day);
    });
  });

  test('times exist up to latitude 60', () => {
    fc.assert(
      fc.property(days, generateSettings(60), (day, settings) => {
        expect(calculatePrayerTimes(day, settings)).not.toBeNull();
      }),
      { numRuns: 2000 },
    );
  });
});
