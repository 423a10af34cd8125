import type { City } from './city';
import { normalizePlaceName } from './search-key';

export const MAX_CITY_RESULTS = 20;

type CityPredicate = (city: City) => boolean;

/**
 * Ranks whole names first, then name prefixes, then prefixes of a later word, then queries that
 * name a country or region. Within a rank, the order of `cities` is kept.
 */
export function searchCities(cities: readonly City[], query: string): readonly City[] {
  const normalizedQuery = normalizePlaceName(query);
  if (normalizedQuery === '') return [];

  // Normalized text has only letters, digits and spaces, so it needs no escaping in a pattern.
  const words = normalizedQuery.split(' ');
  const withOptionalSpaces = [...words.join('')].join(' ?');
  const namePatterns = [
    new RegExp(`(?:^|,)${withOptionalSpaces}(?:,|$)`),
    new RegExp(`(?:^|,)${withOptionalSpaces}`),
    new RegExp(` ${withOptionalSpaces}`),
  ];
  const wordPatterns = words.map((word) => new RegExp(`(?:^|[, ])${word}`));

  return collectMatches(cities, [
    ...namePatterns.map((pattern) => (city: City) => pattern.test(city.searchKey)),
    (city) => wordPatterns.every((pattern) => matchesAnyField(city, pattern)),
  ]);
}

/** The cities to list before anything is typed: those in `timeZone`, then the most populous. */
export function suggestCities(cities: readonly City[], timeZone: string): readonly City[] {
  return collectMatches(cities, [(city) => city.timeZone === timeZone, () => true]);
}

function matchesAnyField({ searchKey, country, regionSearchKey }: City, pattern: RegExp): boolean {
  return (
    pattern.test(searchKey) || pattern.test(country.searchKey) || pattern.test(regionSearchKey)
  );
}

function collectMatches(cities: readonly City[], predicates: readonly CityPredicate[]): City[] {
  const matches = new Set<City>();
  for (const isMatch of predicates) {
    for (const city of cities) {
      if (isMatch(city)) matches.add(city);
      if (matches.size === MAX_CITY_RESULTS) return [...matches];
    }
  }
  return [...matches];
}
