import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, Platform, View } from 'react-native';

import { Icon } from './icon';
import { createStyles } from './theme';
import { PAGE_MARGIN } from './tokens';

interface SwipeToRemoveProps {
  /** The row returns to its position if it is still mounted when the promise settles. */
  readonly onRemove: () => Promise<void>;
  readonly children: ReactNode;
}

const ACTIVATION_DISTANCE = 8;
const REMOVAL_DISTANCE = 96;

/** Removes a row that is swiped towards either side. The row must also offer a button for it. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const origin = useRef({ x: 0, y: 0 });
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const getDeltaX = (event: GestureResponderEvent): number =>
    event.nativeEvent.pageX - origin.current.x;

  const recordOrigin = ({ nativeEvent }: GestureResponderEvent): boolean => {
    origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  };

  const isHorizontalSwipe = (event: GestureResponderEvent): boolean => {
    const distanceY = Math.abs(event.nativeEvent.pageY - origin.current.y);
    return Math.abs(getDeltaX(event)) > Math.max(ACTIVATION_DISTANCE, 2 * distanceY);
  };

  const resetPosition = (): void => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateX, { toValue: 0, duration: 120, useNativeDriver }).start(
      ({ finished }) => {
        if (finished) setIsSwiping(false);
      },
    );
  };

  const handleGrant = (event: GestureResponderEvent): boolean => {
    translateX.setValue(getDeltaX(event));
    setIsSwiping(true);
    // On Android, true stops the list from taking over the touch.
    return true;
  };

  const handleRelease = (event: GestureResponderEvent): void => {
    if (Math.abs(getDeltaX(event)) < REMOVAL_DISTANCE) resetPosition();
    else void onRemove().finally(resetPosition);
  };

  return (
    <View
      onStartShouldSetResponderCapture={recordOrigin}
      onMoveShouldSetResponderCapture={isHorizontalSwipe}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => translateX.setValue(getDeltaX(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={resetPosition}
      style={[styles.container, isSwiping && styles.swiping]}
    >
      {isSwiping && (
        <View style={styles.backdrop}>
          <Icon icon="Trash" tone="danger" />
          <Icon icon="Trash" tone="danger" />
        </View>
      )}
      <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as const }),
  },
  // Otherwise the click that ends a mouse swipe would press the row.
  swiping: { pointerEvents: 'box-only' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: colors.dangerWash,
  },
  row: { backgroundColor: colors.paper },
}));
