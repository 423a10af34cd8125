import { type Ref, useCallback, useRef } from 'react';

import { runAfterPaint } from './run-after-paint';
import { useEffectWhileFocused } from './use-effect-while-focused';

function isFocusLost(): boolean {
  const element = document.activeElement;
  return !element || element === document.body || element.closest('[aria-hidden=true]') !== null;
}

/**
 * Whenever a screen is shown, sets the document title and moves focus to the control that last had
 * it, or else to the heading. Returns the ref for the screen's root.
 */
export function useScreenFocus(documentTitle: string): Ref<HTMLElement> {
  const screenRef = useRef<HTMLElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffectWhileFocused(
    useCallback(() => {
      const screen = screenRef.current;
      if (!screen) return;
      document.title = documentTitle;
      const recordFocus = (event: FocusEvent): void => {
        lastFocusedRef.current = event.target as HTMLElement;
      };
      screen.addEventListener('focusin', recordFocus);
      // Before the paint, focus() would force an extra layout.
      const cancelFocus = runAfterPaint(() => {
        for (const candidate of [lastFocusedRef.current, screen.querySelector('h1')]) {
          if (isFocusLost()) candidate?.focus({ preventScroll: true });
        }
      });
      return () => {
        cancelFocus();
        screen.removeEventListener('focusin', recordFocus);
      };
    }, [documentTitle]),
  );
  return screenRef;
}
