import { useEffect, useRef } from 'react';

interface Timeout {
  /** Replaces the pending timeout, if there is one. */
  readonly start: (delayMs: number, callback?: () => void) => void;
  readonly cancel: () => void;
  readonly isPending: () => boolean;
}

export function useTimeout(): Timeout {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const cancel = (): void => {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
  };
  return {
    cancel,
    isPending: () => timerRef.current !== undefined,
    start(delayMs, callback) {
      cancel();
      timerRef.current = setTimeout(() => {
        cancel();
        callback?.();
      }, delayMs);
    },
  };
}
