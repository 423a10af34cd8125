import type { KeyHandlers } from './key-handlers';

/** React Native has no screen-wide key events: on a phone, a keyboard presses the focused control. */
export const useKeyHandlers: (handlers: KeyHandlers) => void = () => {};
