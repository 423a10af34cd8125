import { useFocusEffect } from 'expo-router';

import { navigateToIndex } from './navigation';

/** Rendered for a bad link or an unknown id. */
export function RedirectToIndex(): null {
  useFocusEffect(navigateToIndex);
  return null;
}
