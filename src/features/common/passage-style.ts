import { type TextStyle, useWindowDimensions } from 'react-native';

import type { Language } from '@/domain/language';
import type { FontFamily } from '@/domain/settings/settings';

import { useSetting } from './use-setting';

// The smallest multiples of the font size at which no vowel or Qur'anic pause mark is clipped.
const LINE_HEIGHTS: Record<FontFamily, { readonly plain: number; readonly quran: number }> = {
  notoNaskh: { plain: 2, quran: 2.6 },
  scheherazade: { plain: 2.4, quran: 2.4 },
  amiri: { plain: 2.5, quran: 3.2 },
};

// Uncapped, iOS's largest text setting would scale size 40 to 143.
const MAX_SCALED_FONT_SIZE = 52;

export function getPassageStyle(
  fontFamily: FontFamily,
  fontSize: number,
  hasPauseMarks: boolean,
): TextStyle {
  const lineHeights = LINE_HEIGHTS[fontFamily];
  const lineHeight = Math.round(fontSize * (hasPauseMarks ? lineHeights.quran : lineHeights.plain));
  return { fontFamily, fontSize, lineHeight };
}

/** Notes, meanings and transliterations follow the passage's size, but stay smaller than it. */
export function getCommentaryStyle(passageFontSize: number, language: Language): TextStyle {
  const fontSize = Math.round(passageFontSize * 0.42) + (language === 'ar' ? 7 : 6);
  return { fontSize, lineHeight: Math.round(fontSize * (language === 'ar' ? 1.85 : 1.5)) };
}

/** The reader's font size with the system's text scale applied. Use it with `allowFontScaling` off. */
export function useScaledFontSize(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.round(useSetting('fontSize') * fontScale), MAX_SCALED_FONT_SIZE);
}
