import type { Country } from '@/domain/cities/city';
import { createSearchKey } from '@/domain/cities/search-key';
import { type Language, LANGUAGES } from '@/domain/language';

// Everyday names that CLDR lacks.
const COUNTRY_ALIASES: Readonly<Record<string, readonly string[]>> = {
  AE: ['UAE'],
  GB: ['Britain', 'بريطانيا'],
  SA: ['KSA'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'أمريكا'],
};

/** Names are resolved at build time because Hermes has no `Intl.DisplayNames`. */
export function createCountry(code: string): Country {
  const getName = (language: Language, style: 'short' | 'long'): string =>
    new Intl.DisplayNames(language, { type: 'region', style }).of(code) ?? code;
  const name = { ar: getName('ar', 'short'), en: getName('en', 'short') };
  const longNames = LANGUAGES.map((language) => getName(language, 'long'));
  const aliases = COUNTRY_ALIASES[code] ?? [];
  return { code, name, searchKey: createSearchKey([name.ar, name.en, ...longNames, ...aliases]) };
}
