import type { LocalizedText } from '@/domain/language';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  readonly code: string;
  readonly name: LocalizedText;
  readonly searchKey: string;
}

export interface City {
  readonly name: LocalizedText;
  readonly searchKey: string;
  /** Null unless another city in the country has the same name. */
  readonly region: string | null;
  readonly regionSearchKey: string;
  readonly country: Country;
  readonly latitude: number;
  readonly longitude: number;
  readonly timeZone: string;
}

/** `nameAr` and `region` are empty strings when absent. */
export type CityRow = readonly [
  nameEn: string,
  nameAr: string,
  searchKey: string,
  region: string,
  regionSearchKey: string,
  countryIndex: number,
  timeZoneIndex: number,
  latitude: number,
  longitude: number,
];

/** The format of assets/generated/cities.json. Rows are in descending order of population. */
export interface CityTable {
  readonly countries: readonly Country[];
  readonly timeZones: readonly string[];
  readonly rows: readonly CityRow[];
}

export function decodeCities({ countries, timeZones, rows }: CityTable): readonly City[] {
  return rows.map((row) => {
    const [
      en,
      ar,
      searchKey,
      region,
      regionSearchKey,
      countryIndex,
      timeZoneIndex,
      latitude,
      longitude,
    ] = row;
    const country = countries[countryIndex];
    const timeZone = timeZones[timeZoneIndex];
    if (country === undefined || timeZone === undefined) {
      throw new RangeError(`countryIndex or timeZoneIndex is out of range for city "${en}"`);
    }
    const name = { en, ar: ar || en };
    return {
      name,
      searchKey,
      region: region || null,
      regionSearchKey,
      country,
      latitude,
      longitude,
      timeZone,
    };
  });
}
