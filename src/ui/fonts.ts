import { loadAsync } from 'expo-font';

import { FONT_ASSETS } from './font-assets';

export function loadAllFonts(): Promise<void> {
  return loadAsync(FONT_ASSETS);
}

/** A native text keeps the font that it was first drawn in, so the first screen waits for all. */
export const loadInitialFonts = loadAllFonts;
