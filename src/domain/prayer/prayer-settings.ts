import type { Prayer } from '@/domain/book/occasion';
import type { Coordinates } from '@/domain/cities/nearest-city';
import type { LocalizedText } from '@/domain/language';

export const CALCULATION_METHODS = [
  'MuslimWorldLeague',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'NorthAmerica',
  'MoonsightingCommittee',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Turkey',
  'Tehran',
] as const;
export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export const MAX_OFFSET_MINUTES = 60;
export const NO_OFFSETS = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 } as const;

export type CalculationMethod = (typeof CALCULATION_METHODS)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export interface PrayerLocation {
  readonly latitude: number;
  readonly longitude: number;
  readonly timeZone: string;
  /** Null for the device's own position. */
  readonly name: LocalizedText | null;
}

export interface PrayerSettings {
  readonly location: PrayerLocation;
  readonly method: CalculationMethod;
  readonly asrSchool: AsrSchool;
  readonly offsetMinutes: Readonly<Record<Prayer, number>>;
}

/** Two decimals are about a kilometre, which shifts a prayer time by a few seconds. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

export function createDeviceLocation(coordinates: Coordinates, timeZone: string): PrayerLocation {
  return {
    latitude: roundCoordinate(coordinates.latitude),
    longitude: roundCoordinate(coordinates.longitude),
    timeZone,
    name: null,
  };
}

export function addOffset(
  settings: PrayerSettings,
  prayer: Prayer,
  deltaMinutes: number,
): PrayerSettings {
  const minutes = settings.offsetMinutes[prayer] + deltaMinutes;
  const clampedMinutes = Math.max(-MAX_OFFSET_MINUTES, Math.min(minutes, MAX_OFFSET_MINUTES));
  return { ...settings, offsetMinutes: { ...settings.offsetMinutes, [prayer]: clampedMinutes } };
}
