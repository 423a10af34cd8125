import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, PALETTES } from './tokens';

export type TextLanguage = 'ar' | 'en';

export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly colors: Colors;
  readonly language: TextLanguage;
  readonly isRtl: boolean;
  /** True when the system's text scale leaves a line room for only a word or two. */
  readonly hasLargeText: boolean;
}

export function createTheme(
  scheme: Theme['scheme'],
  language: TextLanguage,
  hasLargeText = false,
): Theme {
  return { scheme, colors: PALETTES[scheme], language, isRtl: language === 'ar', hasLargeText };
}

export const ThemeContext = createContext(createTheme('light', 'en'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current colours, built once per palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create<Styles>(buildStyles(colors)));
  };
}
