// In a browser, expo-localization reports no hour cycle and is slow to list the languages.

export function getLanguageTags(): readonly string[] {
  return navigator.languages;
}

export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function uses24HourClock(): boolean {
  return !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12;
}
