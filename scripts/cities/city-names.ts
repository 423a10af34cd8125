import { type } from 'arktype';
import { parse } from 'yaml';

import type { GeoNamesCity } from './geonames';

const namesFileSchema = type({ '[string]': { '[string]': 'string[]' } });

export function isArabic(name: string): boolean {
  return /^[\u0621-\u0652 ]+$/.test(name);
}

/** Resolves the entries of content/cities-ar.yaml. `cities` is in descending order of population. */
export function resolveCityNames(
  namesYaml: string,
  cities: readonly GeoNamesCity[],
): Map<GeoNamesCity, readonly string[]> {
  // Reversed so that the most populous city overwrites its namesakes.
  const citiesByKey = new Map(
    cities.toReversed().map((city) => [`${city.countryCode}.${city.asciiName}`, city]),
  );
  const namesByCity = new Map<GeoNamesCity, readonly string[]>();
  for (const [countryCode, entries] of Object.entries(namesFileSchema.assert(parse(namesYaml)))) {
    for (const [asciiName, names] of Object.entries(entries)) {
      const key = `${countryCode}.${asciiName}`;
      const city = citiesByKey.get(key);
      if (!city) throw new Error(`cities-ar.yaml: ${key} matches no GeoNames city`);
      if (!names.some(isArabic)) throw new Error(`cities-ar.yaml: ${key} has no Arabic name`);
      namesByCity.set(city, names);
    }
  }
  return namesByCity;
}
