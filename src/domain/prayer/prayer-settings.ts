import type { Prayer } from '@/domain/book/occasion';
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
