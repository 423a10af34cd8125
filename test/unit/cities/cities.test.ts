import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { decodeCities } from '@/domain/cities/city';
import { MAX_CITY_RESULTS, searchCities, suggestCities } from '@/domain/cities/city-search';
import { findNearestCity } from '@/domain/cities/nearest-city';
import { createDefaultPrayerSettings } from '@/domain/prayer/default-settings';
import { calculatePrayerTimes } from '@/domain/prayer/prayer-times';
import { getZonedTime } from '@/domain/time/zoned-time';

import { buildCityTable } from '../../../scripts/cities/city-table';
import { readGeoNamesCities } from '../../../scripts/cities/geonames';

const geoNamesCities = readGeoNamesCities();
const cities = decodeCities(
  buildCityTable(geoNamesCities, readFileSync('content/cities-ar.yaml', 'utf8')),
);

describe('searchCities', () => {
  test.each([
    ['Makkah', 'Makkah', 'SA'],
    ['mecca', 'Makkah', 'SA'],
    ['مكه', 'Makkah', 'SA'],
    ['مَكَّة', 'Makkah', 'SA'],
    ['المدينة', 'Madinah', 'SA'],
    ['Medina', 'Madinah', 'SA'],
    ['al-madinah', 'Madinah', 'SA'],
    ['رياض', 'Riyadh', 'SA'],
    ['الاسكندريه', 'Alexandria', 'EG'],
    ['ابو ظبي', 'Abu Dhabi', 'AE'],
    ['abudhabi', 'Abu Dhabi', 'AE'],
    ['عمان', 'Amman', 'JO'],
    ['Sana’a', 'Sanaa', 'YE'],
    ['jedah', 'Jeddah', 'SA'],
    ['  LONDON ', 'London', 'GB'],
    ['lond', 'London', 'GB'],
    ['London, Canada', 'London', 'CA'],
    ['طرابلس لبنان', 'Tripoli', 'LB'],
    ['İstanbul', 'Istanbul', 'TR'],
    ['tromso', 'Tromsø', 'NO'],
    ['Köln', 'Cologne', 'DE'],
    ['st petersburg', 'Saint Petersburg', 'RU'],
    ['مكة ال', 'Makkah', 'SA'],
    ['lumpur', 'Kuala Lumpur', 'MY'],
    ['السعودية', 'Riyadh', 'SA'],
    ['egypt', 'Cairo', 'EG'],
  ])('ranks first for %j: %s, %s', (query, expectedName, expectedCountryCode) => {
    expect(searchCities(cities, query)[0]).toMatchObject({
      name: { en: expectedName },
      country: { code: expectedCountryCode },
    });
  });

  test('finds every city with an Arabic name by that name', () => {
    const missed = cities
      .filter(({ name }) => name.ar !== name.en)
      .filter((city) => !searchCities(cities, city.name.ar).slice(0, 3).includes(city));
    expect(missed).toEqual([]);
  });

  test('tells namesakes in one country apart by region', () => {
    expect(searchCities(cities, 'springfield illinois')).toMatchObject([{ region: 'Illinois' }]);
  });

  test.each(['zzzz', '', ' ', '(.*'])('finds nothing for %j', (query) => {
    expect(searchCities(cities, query)).toEqual([]);
  });

  test('returns a bounded list for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => {
        expect(searchCities(cities, query).length).toBeLessThanOrEqual(MAX_CITY_RESULTS);
      }),
    );
  });
});

describe('suggestCities', () => {
  test('starts with the largest city of the time zone', () => {
    expect(suggestCities(cities, 'Asia/Riyadh')[0]?.name.en).toBe('Riyadh');
  });

  test('fills the list for an unknown time zone', () => {
    expect(suggestCities(cities, 'UTC')).toHaveLength(MAX_CITY_RESULTS);
  });
});

describe('findNearestCity', () => {
  test('finds the country of a position', () => {
    expect(findNearestCity(cities, { latitude: 21.35, longitude: 39.98 }).country.code).toBe('SA');
  });

  test('measures across the antimeridian', () => {
    expect(findNearestCity(cities, { latitude: -16.8, longitude: -179.9 }).country.code).toBe('FJ');
  });
});

describe('buildCityTable', () => {
  test('names countries in both languages', () => {
    expect(searchCities(cities, 'Gaza')[0]?.country.name).toEqual({
      ar: 'فلسطين',
      en: 'Palestine',
    });
  });

  test('gives every city a time zone in which Dhuhr is between 10:30 and 15:00', () => {
    const mismatched = cities.filter((city) => {
      const settings = createDefaultPrayerSettings(city, city.country.code);
      const { dhuhr } = calculatePrayerTimes('2026-03-20', settings)!;
      const { day, minuteOfDay } = getZonedTime(dhuhr, city.timeZone);
      return day !== '2026-03-20' || minuteOfDay < 10.5 * 60 || minuteOfDay > 15 * 60;
    });
    expect(mismatched).toEqual([]);
  });

  test('gives a region to a city whose namesakes are too small to be listed', () => {
    expect(searchCities(cities, 'Spring Valley')[0]?.region).toBe('Nevada');
  });

  test('rejects a name for an unknown city', () => {
    expect(() => buildCityTable(geoNamesCities, 'SA: { Atlantis: [أطلانطس] }')).toThrow(
      'SA.Atlantis matches no GeoNames city',
    );
  });

  test('rejects an entry without an Arabic name', () => {
    expect(() => buildCityTable(geoNamesCities, 'SA: { Mecca: [Makkah] }')).toThrow(
      'SA.Mecca has no Arabic name',
    );
  });
});
