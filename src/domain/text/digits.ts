import type { Language } from '@/domain/language';

const ARABIC_INDIC_ZERO = 0x0660;
// Arabic-Indic, Persian and Urdu, Devanagari, Bengali, and full-width digits.
const ZERO_CODE_POINTS = [ARABIC_INDIC_ZERO, 0x06f0, 0x0966, 0x09e6, 0xff10];
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\uFF10-\uFF19]/g;

export function convertToAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zero = Math.max(...ZERO_CODE_POINTS.filter((candidate) => candidate <= codePoint));
    return String(codePoint - zero);
  });
}

export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  if (language === 'en') return text;
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

/** Parses a typed whole number in any supported digits. Returns null for any other input. */
export function parseWholeNumber(input: string): number | null {
  // Arabic keyboards and pasted text add invisible direction marks.
  const text = convertToAsciiDigits(input)
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .trim();
  return /^\d+$/.test(text) ? Number(text) : null;
}
