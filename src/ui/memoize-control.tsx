import {
  type ComponentType,
  memo,
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';

/** Like `memo`, but a new `onPress` alone causes no render. A press calls the latest one. */
export function memoizeControl<Props extends { readonly onPress: () => void }>(
  Control: (props: Props) => ReactElement,
): ComponentType<Props> {
  const MemoizedControl: ComponentType<Props> = memo(Control);
  return function ControlWithLatestHandler(props: Props): ReactElement {
    const onPressRef = useRef(props.onPress);
    useLayoutEffect(() => {
      onPressRef.current = props.onPress;
    });
    const handlePress = useCallback(() => onPressRef.current(), []);
    return <MemoizedControl {...props} onPress={handlePress} />;
  };
}
