import {
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type TouchEvent,
  useRef,
} from 'react';

import type { TapButtonProps } from './tap-button-props';

// A click this soon after a pointer's release is the browser's repeat of that same tap.
const MAX_CLICK_DELAY_MS = 350;

// Spares a touch its emulated mouse events and its late click.
function suppressMouseEvents(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

/**
 * Counts each pointer as it is released, without the cost of react-native-web's responder system
 * or the wait for a click. Its `tap-button` class is in public/index.html.
 */
export function TapButton({ label, descriptionId, onPress, testID }: TapButtonProps): ReactElement {
  const pressedPointerIds = useRef(new Set<number>());
  const releaseTime = useRef(-Infinity);

  const handlePointerDown = ({ button, pointerId }: PointerEvent): void => {
    if (button === 0) pressedPointerIds.current.add(pointerId);
  };
  const handlePointerUp = ({ pointerId, timeStamp }: PointerEvent): void => {
    if (!pressedPointerIds.current.delete(pointerId)) return;
    releaseTime.current = timeStamp;
    onPress();
  };
  // A keyboard or a screen reader clicks without a pointer.
  const handleClick = ({ timeStamp }: MouseEvent): void => {
    if (timeStamp - releaseTime.current > MAX_CLICK_DELAY_MS) onPress();
    releaseTime.current = -Infinity;
  };

  return (
    <button
      type="button"
      className="tap-button"
      data-press-effect="overlay"
      aria-label={label}
      aria-describedby={descriptionId}
      data-testid={testID}
      onPointerDown={handlePointerDown}
      onPointerUp={handlePointerUp}
      // Also follows the pointercancel of a touch that has become a scroll.
      onPointerLeave={({ pointerId }) => pressedPointerIds.current.delete(pointerId)}
      onTouchEnd={suppressMouseEvents}
      onClick={handleClick}
    />
  );
}
