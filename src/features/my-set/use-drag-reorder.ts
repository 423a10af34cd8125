import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

export interface Drag {
  readonly fromIndex: number;
  readonly toIndex: number;
}

interface DragReorder<Row> {
  /** The rows to render, which keep their order until a drop has been saved. */
  readonly displayedRows: readonly Row[];
  readonly drag: Drag | null;
  readonly getOffset: (index: number) => Animated.Value | number;
  readonly getHandleProps: (row: Row, index: number) => GestureResponderHandlers;
}

/** Tracks a drag over `rows` that all have the height `rowHeight`. `onMove` must not reject. */
export function useDragReorder<Row>(
  rows: readonly Row[],
  rowHeight: number,
  onMove: (row: Row, index: number) => Promise<void>,
): DragReorder<Row> {
  const [drag, setDrag] = useState<(Drag & { rows: readonly Row[] }) | null>(null);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const originY = useRef(0);

  const getOffset = (index: number): Animated.Value | number => {
    if (!drag) return 0;
    if (index === drag.fromIndex) return dragOffset;
    if (index > drag.fromIndex && index <= drag.toIndex) return -rowHeight;
    return index < drag.fromIndex && index >= drag.toIndex ? rowHeight : 0;
  };

  const getHandleProps = (row: Row, fromIndex: number): GestureResponderHandlers => {
    const getDeltaY = ({ nativeEvent }: GestureResponderEvent): number => {
      const deltaY = Math.max(nativeEvent.pageY - originY.current, -fromIndex * rowHeight);
      return Math.min(deltaY, (rows.length - 1 - fromIndex) * rowHeight);
    };
    const getTargetIndex = (event: GestureResponderEvent): number =>
      fromIndex + Math.round(getDeltaY(event) / rowHeight);

    return {
      onStartShouldSetResponder: () => rowHeight > 0 && !drag,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent }) {
        originY.current = nativeEvent.pageY;
        dragOffset.setValue(0);
        setDrag({ rows, fromIndex, toIndex: fromIndex });
        // On Android, true stops the list from taking over the touch.
        return true;
      },
      onResponderMove(event) {
        dragOffset.setValue(getDeltaY(event));
        const toIndex = getTargetIndex(event);
        if (toIndex !== drag?.toIndex) setDrag({ rows, fromIndex, toIndex });
      },
      onResponderRelease: (event) =>
        void onMove(row, getTargetIndex(event)).then(() => setDrag(null)),
      onResponderTerminate: () => setDrag(null),
    };
  };

  return { displayedRows: drag?.rows ?? rows, drag, getOffset, getHandleProps };
}
