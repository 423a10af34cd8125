interface FocusSource {
  isFocused(): boolean;
  addListener(event: 'focus' | 'blur', listener: () => void): () => void;
}

/** May return its own clean-up, like a React effect. */
export type FocusEffect = () => (() => void) | undefined;

/** Runs `effect` whenever the screen gains focus, until the returned function is called. */
export function runWhileFocused(navigation: FocusSource, effect: FocusEffect): () => void {
  let isRunning = false;
  let cleanUp: ReturnType<FocusEffect>;
  const startEffect = (): void => {
    // A screen that mounts with focus also gets a focus event.
    if (!isRunning) cleanUp = effect();
    isRunning = true;
  };
  const stopEffect = (): void => {
    if (isRunning) cleanUp?.();
    isRunning = false;
  };

  if (navigation.isFocused()) startEffect();
  const removeFocusListener = navigation.addListener('focus', startEffect);
  const removeBlurListener = navigation.addListener('blur', stopEffect);
  return () => {
    removeFocusListener();
    removeBlurListener();
    stopEffect();
  };
}
