import { getCalendars, getLocales } from 'expo-localization';

/** In the reader's order of preference. */
export function getLanguageTags(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Hermes keeps the zone that it started in, so the system is asked instead of Intl. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}
