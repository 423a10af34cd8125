import { router } from 'expo-router';

import type { ChapterView } from '@/domain/practice/daily-set';

export function navigateToIndex(): void {
  // Unlike replace, dismissTo reuses the Index that is already in the stack.
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToIndex();
}

export function navigateToRecitation({ chapterId, occasion }: ChapterView): void {
  router.navigate(occasion ? `/recite/${chapterId}?occasion=${occasion}` : `/recite/${chapterId}`);
}
