import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '@/domain/observable';

import { subscribeToForeground } from './foreground';

// A browser refuses the lock on low battery, and Android refuses it without a current activity.
function ignoreRefusal(): void {}

// Android keeps a tag whose release it refused, and ignores every activation while it has one.
function releaseInForeground(tag: string): void {
  const unsubscribe = subscribeToForeground(() => {
    unsubscribe();
    deactivateKeepAwake(tag).catch(ignoreRefusal);
  });
}

export function keepScreenAwake(tag: string): Unsubscribe {
  let activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  // A browser releases the lock whenever the page is hidden.
  const unsubscribe = subscribeToForeground(() => {
    activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  });
  return () => {
    unsubscribe();
    activation.then(() => deactivateKeepAwake(tag)).catch(() => releaseInForeground(tag));
  };
}
