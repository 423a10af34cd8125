import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { KeyHandlers } from './key-handlers';
import { useTheme } from './theme';

const ARROW_KEY_OWNERS = 'input, textarea, [aria-modal], [role=radio]';
const SPACE_KEY_OWNERS = `${ARROW_KEY_OWNERS}, button, [role=switch], [role=checkbox]`;

/** Handles keys on the focused screen, unless the focused control uses them itself. */
export function useKeyHandlers({ onSpace, onForward, onBackward }: KeyHandlers): void {
  const { isRtl } = useTheme();
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = {
      ' ': onSpace,
      ArrowRight: isRtl ? onBackward : onForward,
      ArrowLeft: isRtl ? onForward : onBackward,
    }[event.key];
    if (!handler || event.altKey || event.ctrlKey || event.metaKey) return;
    const owners = event.key === ' ' ? SPACE_KEY_OWNERS : ARROW_KEY_OWNERS;
    if (event.target instanceof Element && event.target.closest(owners)) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
