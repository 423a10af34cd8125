import { router } from 'expo-router';

import type { ChapterView } from '@/domain/practice/daily-set';

/** For a stack screen. Unlike replace, dismissTo reuses the Index that is already in the stack. */
export function dismissToIndex(): void {
  router.dismissTo('/');
}

/** Also for a tab. `canDismiss` is false on a launch link's screen, so prefer `dismissToIndex`. */
export function navigateToIndex(): void {
  if (router.canDismiss()) dismissToIndex();
  else router.replace('/');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToIndex();
}

export function navigateToRecitation({ chapterId, occasion }: ChapterView): void {
  router.navigate(occasion ? `/recite/${chapterId}?occasion=${occasion}` : `/recite/${chapterId}`);
}
