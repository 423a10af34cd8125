// In a browser, expo-localization reports no hour cycle and is slow to list the languages.

export function getLanguageTags(): readonly string[] {
  return navigator.languages;
}

export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

// Constructing a DateTimeFormat is slow, and every formatted time needs this answer.
let is24HourLocale: boolean | undefined;

export function uses24HourClock(): boolean {
  is24HourLocale ??= !new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions().hour12;
  return is24HourLocale;
}
