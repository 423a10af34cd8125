// Vowel marks, the dagger alef, and Qur'anic annotation marks. U+06DD (end of verse) is not a mark.
const DIACRITICS = /[\u064B-\u065F\u0670\u06D6-\u06DC\u06DF-\u06E8\u06EA-\u06ED]/g;

export function stripDiacritics(text: string): string {
  return text.replace(DIACRITICS, '');
}

export function hasPauseMarks(text: string): boolean {
  return /[\u06D6-\u06DC]/.test(text);
}
