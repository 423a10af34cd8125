import { createDefaultPrayerSettings } from '@/domain/prayer/default-settings';
import { NO_OFFSETS } from '@/domain/prayer/prayer-settings';
import { calculatePrayerTimes } from '@/domain/prayer/prayer-times';
import { createTimetable, hasTimeZoneMismatch } from '@/domain/prayer/timetable';

const MAKKAH = createDefaultPrayerSettings(
  { latitude: 21.43, longitude: 39.83, timeZone: 'Asia/Riyadh', name: null },
  'SA',
);
const TROMSO = createDefaultPrayerSettings(
  { latitude: 69.65, longitude: 18.96, timeZone: 'Europe/Oslo', name: null },
  'NO',
);

function getMakkahTimestamp(time) {
  return Date.parse(`2016-01-05T${time}+03:00`);
}

test.each([
  ['00:30', 'fajr'],
  ['06:00', 'dhuhr'],
  ['15:30', 'asr'],
  ['15:31', 'maghrib'],
])('the next prayer at %s is %s', (time, nextPrayer) => {
  expect(createTimetable(getMakkahTimestamp(time), MAKKAH)).toMatchObject({
    day: '2016-01-05',
    nextPrayer,
    tomorrowFajr: null,
  });
});

test('after Isha, the timetable has tomorrow’s Fajr', () => {
  expect(createTimetable(getMakkahTimestamp('22:00'), MAKKAH)).toMatchObject({
    nextPrayer: null,
    tomorrowFajr: calculatePrayerTimes('2016-01-06', MAKKAH).fajr,
  });
});

test('an Isha after midnight is still the next prayer', () => {
  const location = {
    latitude: 64.14,
    longitude: -21.9,
    timeZone: 'Atlantic/Reykjavik',
    name: null,
  };
  const timetable = createTimetable(
    Date.parse('2026-06-22T00:15Z'),
    createDefaultPrayerSettings(location, 'IS'),
  );
  expect(timetable).toMatchObject({ day: '2026-06-21', nextPrayer: 'isha' });
});

test('polar night is reported as the reason for no times', () => {
  expect(createTimetable(Date.parse('2026-12-21T12:00Z'), TROMSO).status).toBe('polar');
});

test('offsets that reorder the prayers are reported as the reason for no times', () => {
  const settings = { ...MAKKAH, offsetMinutes: { ...NO_OFFSETS, maghrib: 50, isha: -50 } };
  expect(createTimetable(getMakkahTimestamp('12:00'), settings).status).toBe('offsetsOutOfOrder');
});

test.each([
  ['Asia/Qatar', false],
  ['Asia/Dubai', true],
])('a mismatch between Makkah and a device in %s is %s', (timeZone, expected) => {
  expect(hasTimeZoneMismatch(MAKKAH.location, getMakkahTimestamp('12:00'), timeZone)).toBe(
    expected,
  );
});
