import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, PressableProps } from 'react-native';

const MAX_TAP_DISTANCE = 16;

interface TapHandlers extends Pick<
  PressableProps,
  'android_disableSound' | 'onResponderStart' | 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'
> {
  readonly onPress: () => void;
}

// On iOS, `changedTouches` also lists the touches that changed on other views in the same frame.
function getChangedTouches({ nativeEvent }: GestureResponderEvent): NativeTouchEvent[] {
  return Array.from(nativeEvent.changedTouches).filter(
    ({ target }) => target === nativeEvent.target,
  );
}

/**
 * Props for a Pressable on which every finger counts. A Pressable reports at most one press for
 * touches that overlap in time, so those are counted here instead, each as it ends.
 */
export function useTapHandlers(onTap: () => void): TapHandlers {
  const originsByTouchId = useRef(new Map<string, { pageX: number; pageY: number }>());
  const isMultiTouch = useRef(false);

  const detectMultiTouch = ({ nativeEvent }: GestureResponderEvent): void => {
    isMultiTouch.current = nativeEvent.touches.length > 1;
  };

  const isStationary = ({ identifier, pageX, pageY }: NativeTouchEvent): boolean => {
    const origin = originsByTouchId.current.get(identifier);
    if (!origin) return false;
    return Math.hypot(pageX - origin.pageX, pageY - origin.pageY) <= MAX_TAP_DISTANCE;
  };

  const removeTouches = (event: GestureResponderEvent): void => {
    const origins = originsByTouchId.current;
    getChangedTouches(event).forEach(({ identifier }) => origins.delete(identifier));
    if (origins.size === 0) isMultiTouch.current = false;
  };

  return {
    // Android would otherwise play its own click, whatever the app's sound setting is.
    android_disableSound: true,
    onPress() {
      if (!isMultiTouch.current) onTap();
    },
    // Unlike onTouchStart, this also reports a second finger that lands on another view.
    onResponderStart: detectMultiTouch,
    onTouchStart(event) {
      detectMultiTouch(event);
      for (const { identifier, pageX, pageY } of getChangedTouches(event)) {
        originsByTouchId.current.set(identifier, { pageX, pageY });
      }
    },
    onTouchEnd(event) {
      const taps = isMultiTouch.current ? getChangedTouches(event).filter(isStationary) : [];
      removeTouches(event);
      taps.forEach(() => onTap());
    },
    onTouchCancel: removeTouches,
  };
}
