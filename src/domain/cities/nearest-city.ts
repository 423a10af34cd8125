import type { City } from './city';

export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** `cities` must not be empty. */
export function findNearestCity(cities: readonly City[], position: Coordinates): City {
  return cities.reduce((nearest, city) =>
    calculateHaversine(city, position) < calculateHaversine(nearest, position) ? city : nearest,
  );
}

/** Grows with the great-circle distance between the two points. */
function calculateHaversine(first: Coordinates, second: Coordinates): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  return (
    haversine(first.latitude - second.latitude) +
    Math.cos(first.latitude * RADIANS_PER_DEGREE) *
      Math.cos(second.latitude * RADIANS_PER_DEGREE) *
      haversine(first.longitude - second.longitude)
  );
}
