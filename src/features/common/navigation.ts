import { router } from 'expo-router';

export function navigateToIndex(): void {
  // Unlike replace, dismissTo reuses the Index that is already in the stack.
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToIndex();
}
