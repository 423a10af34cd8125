import {
  CALCULATION_METHODS,
  type CalculationMethod,
  NO_OFFSETS,
  type PrayerLocation,
  type PrayerSettings,
} from './prayer-settings';

const FALLBACK_METHOD = 'MuslimWorldLeague';

const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethod, readonly string[]>> = {
  UmmAlQura: ['SA', 'YE'],
  Egyptian: ['EG', 'LY', 'SD', 'SS'],
  Karachi: ['AF', 'BD', 'IN', 'LK', 'NP', 'PK'],
  NorthAmerica: ['CA', 'US'],
  MoonsightingCommittee: ['GB'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
  Singapore: ['BN', 'ID', 'MY', 'SG'],
  Turkey: ['TR'],
  Tehran: ['IR'],
};

// Turkey is not listed because its official timetable uses the standard Asr.
const HANAFI_ASR_COUNTRY_CODES = ['AF', 'BD', 'IN', 'KG', 'KZ', 'NP', 'PK', 'TJ', 'TM', 'UZ'];

/** `countryCode` is an ISO 3166-1 alpha-2 code. */
export function createDefaultPrayerSettings(
  location: PrayerLocation,
  countryCode: string,
): PrayerSettings {
  const method = CALCULATION_METHODS.find((candidate) =>
    COUNTRY_CODES_BY_METHOD[candidate]?.includes(countryCode),
  );
  return {
    location,
    method: method ?? FALLBACK_METHOD,
    asrSchool: HANAFI_ASR_COUNTRY_CODES.includes(countryCode) ? 'hanafi' : 'standard',
    offsetMinutes: NO_OFFSETS,
  };
}

/**
 * A move within a country keeps every setting. In another country the method and offsets reset,
 * since they match a local timetable, while an Asr school that the reader chose is kept.
 */
export function relocateSettings(
  previous: PrayerSettings,
  location: PrayerLocation,
  countryCodes: { readonly from: string; readonly to: string },
): PrayerSettings {
  if (countryCodes.from === countryCodes.to) return { ...previous, location };
  const previousDefaults = createDefaultPrayerSettings(previous.location, countryCodes.from);
  const defaults = createDefaultPrayerSettings(location, countryCodes.to);
  const hasChosenSchool = previous.asrSchool !== previousDefaults.asrSchool;
  return hasChosenSchool ? { ...defaults, asrSchool: previous.asrSchool } : defaults;
}
