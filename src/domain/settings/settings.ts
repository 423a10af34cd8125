import type { Language } from '@/domain/language';

export const FONT_FAMILIES = ['notoNaskh', 'amiri', 'scheherazade'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const FONT_SIZE_RANGE = { min: 16, max: 40, step: 2 } as const;

export type FontFamily = (typeof FONT_FAMILIES)[number];
export type ThemePreference = (typeof THEMES)[number];

export interface Settings {
  readonly fontFamily: FontFamily;
  readonly fontSize: number;
  readonly showDiacritics: boolean;
  readonly showMeaning: boolean;
  readonly showTransliteration: boolean;
  readonly vibration: boolean;
  readonly tapTick: boolean;
  readonly tapSound: boolean;
  readonly theme: ThemePreference;
  readonly language: Language;
}

/** Only the reader's own choices are stored, so the other defaults keep following the language. */
export function resolveSettings(overrides: Partial<Settings>, deviceLanguage: Language): Settings {
  const language = overrides.language ?? deviceLanguage;
  return {
    fontFamily: 'notoNaskh',
    fontSize: 22,
    showDiacritics: true,
    showMeaning: language === 'en',
    showTransliteration: language === 'en',
    vibration: true,
    tapTick: false,
    tapSound: false,
    theme: 'system',
    language,
    ...overrides,
  };
}
