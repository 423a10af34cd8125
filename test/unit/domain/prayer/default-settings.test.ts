import { createDefaultPrayerSettings } from '@/domain/prayer/default-settings';

const location = { latitude: 0, longitude: 0, timeZone: 'UTC', name: null };

test.each([
  ['SA', 'UmmAlQura', 'standard'],
  ['EG', 'Egyptian', 'standard'],
  ['PK', 'Karachi', 'hanafi'],
  ['TR', 'Turkey', 'standard'],
  ['ID', 'Singapore', 'standard'],
  ['US', 'NorthAmerica', 'standard'],
  ['UZ', 'MuslimWorldLeague', 'hanafi'],
  ['DE', 'MuslimWorldLeague', 'standard'],
])('%s defaults to %s with the %s Asr', (countryCode, method, asrSchool) => {
  expect(createDefaultPrayerSettings(location, countryCode)).toMatchObject({ method, asrSchool });
});
