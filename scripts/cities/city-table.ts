import type { CityRow, CityTable } from '@/domain/cities/city';
import { createSearchKey } from '@/domain/cities/search-key';
import { roundCoordinate } from '@/domain/prayer/prayer-settings';

import { isArabic, resolveCityNames } from './city-names';
import { createCountry } from './countries';
import type { GeoNamesCity } from './geonames';

const MIN_POPULATION = 50_000;
const MIN_ARAB_COUNTRY_POPULATION = 15_000;
const ARAB_COUNTRY_CODES = new Set(
  'AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' '),
);
// Capitals of countries and of their first-level regions.
const CAPITAL_FEATURE_CODES = new Set(['PPLC', 'PPLA']);
// Districts of a city, and historical, abandoned and destroyed places.
const EXCLUDED_FEATURE_CODES = new Set(['PPLX', 'PPLH', 'PPLQ', 'PPLW']);

export function buildCityTable(allCities: readonly GeoNamesCity[], namesYaml: string): CityTable {
  const namesByCity = resolveCityNames(namesYaml, allCities);
  const cities = allCities.filter((city) => namesByCity.has(city) || isMajorCity(city));
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  const timeZones = [...new Set(cities.map((city) => city.timeZone))];
  // Includes unlisted namesakes, whose residents would otherwise take a listed city for their own.
  const ambiguousCities = findAmbiguousCities(allCities);

  const rows = cities.map((city): CityRow => {
    const names = namesByCity.get(city) ?? [];
    const region = ambiguousCities.has(city) ? city.region : '';
    return [
      names.find((name) => !isArabic(name)) ?? city.name,
      names.find(isArabic) ?? '',
      createSearchKey([...names, city.name, city.asciiName, ...getArabicAlternateNames(city)]),
      region,
      createSearchKey([region]),
      countryCodes.indexOf(city.countryCode),
      timeZones.indexOf(city.timeZone),
      roundCoordinate(city.latitude),
      roundCoordinate(city.longitude),
    ];
  });
  return { countries: countryCodes.map(createCountry), timeZones, rows };
}

function isMajorCity({ featureCode, countryCode, population }: GeoNamesCity): boolean {
  if (EXCLUDED_FEATURE_CODES.has(featureCode)) return false;
  if (CAPITAL_FEATURE_CODES.has(featureCode)) return true;
  const isArabCountry = ARAB_COUNTRY_CODES.has(countryCode);
  return population >= (isArabCountry ? MIN_ARAB_COUNTRY_POPULATION : MIN_POPULATION);
}

/** Searched but not displayed: the data has no language tags, so some are Persian or Urdu. */
function getArabicAlternateNames({ countryCode, alternateNames }: GeoNamesCity): string[] {
  return ARAB_COUNTRY_CODES.has(countryCode) ? alternateNames.filter(isArabic) : [];
}

/** Returns the cities that share their name with another city in the same country. */
function findAmbiguousCities(cities: readonly GeoNamesCity[]): Set<GeoNamesCity> {
  const citiesByName = new Map<string, GeoNamesCity[]>();
  for (const city of cities) {
    const key = `${city.countryCode}.${city.name}`;
    citiesByName.set(key, [...(citiesByName.get(key) ?? []), city]);
  }
  return new Set([...citiesByName.values()].filter((group) => group.length > 1).flat());
}
