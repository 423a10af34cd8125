import { useFocusEffect } from 'expo-router';

import { dismissToIndex } from './navigation';

/** Rendered for a bad link or an unknown id. */
export function RedirectToIndex(): null {
  useFocusEffect(dismissToIndex);
  return null;
}
