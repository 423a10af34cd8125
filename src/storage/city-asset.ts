import { type City, type CityTable, decodeCities } from '@/domain/cities/city';

export async function loadCityAsset(): Promise<readonly City[]> {
  // TypeScript infers arrays from JSON, never tuples.
  const table: unknown = (await import('@assets/generated/cities.json')).default;
  return decodeCities(table as CityTable);
}
