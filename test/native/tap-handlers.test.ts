import { renderHook } from '@testing-library/react-native';

import { useTapHandlers } from '@/ui/use-tap-handlers';

const PAD_TAG = 10;
const FIRST = { identifier: 0, target: PAD_TAG, pageX: 100, pageY: 600 };
const SECOND = { identifier: 1, target: PAD_TAG, pageX: 300, pageY: 600 };
const ON_OTHER_VIEW = { identifier: 1, target: 20, pageX: 200, pageY: 200 };

function createEvent(changedTouches, touches) {
  return { nativeEvent: { target: PAD_TAG, changedTouches, touches } };
}

function renderHandlers() {
  const onTap = jest.fn();
  return { onTap, handlers: renderHook(() => useTapHandlers(onTap)).result.current };
}

// React Native calls onPress when the last touch ends, just before that touch's onTouchEnd.
function tapWithOverlap(handlers, secondAtEnd = SECOND) {
  handlers.onTouchStart(createEvent([FIRST], [FIRST]));
  handlers.onTouchStart(createEvent([SECOND], [FIRST, SECOND]));
  handlers.onTouchEnd(createEvent([FIRST], [SECOND]));
  handlers.onPress();
  handlers.onTouchEnd(createEvent([secondAtEnd], []));
}

test('a single touch counts once', () => {
  const { onTap, handlers } = renderHandlers();

  handlers.onTouchStart(createEvent([FIRST], [FIRST]));
  handlers.onPress();
  handlers.onTouchEnd(createEvent([FIRST], []));

  expect(onTap).toHaveBeenCalledTimes(1);
});

test('two overlapping touches count twice', () => {
  const { onTap, handlers } = renderHandlers();

  tapWithOverlap(handlers);

  expect(onTap).toHaveBeenCalledTimes(2);
});

test('an overlapping touch that was dragged does not count', () => {
  const { onTap, handlers } = renderHandlers();

  tapWithOverlap(handlers, { ...SECOND, pageY: 500 });

  expect(onTap).toHaveBeenCalledTimes(1);
});

test("a screen reader's activation counts after overlapping touches", () => {
  const { onTap, handlers } = renderHandlers();
  tapWithOverlap(handlers);
  onTap.mockClear();

  handlers.onPress();

  expect(onTap).toHaveBeenCalledTimes(1);
});

test('a simultaneous touch on another view does not count here', () => {
  const { onTap, handlers } = renderHandlers();
  const touches = [FIRST, ON_OTHER_VIEW];

  handlers.onTouchStart(createEvent(touches, touches));
  handlers.onTouchEnd(createEvent(touches, []));

  expect(onTap).toHaveBeenCalledTimes(1);
});

test('touches that a scroll cancels do not count', () => {
  const { onTap, handlers } = renderHandlers();
  const touches = [FIRST, SECOND];

  handlers.onTouchStart(createEvent(touches, touches));
  handlers.onTouchCancel(createEvent(touches, []));

  expect(onTap).not.toHaveBeenCalled();
});
