import type { ReactElement } from 'react';

import type { SliderProps } from './slider-props';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE } from './tokens';

export function Slider({ label, onChange, ...range }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      // Without touchAction, a drag also triggers the browser's Back gesture.
      style={{
        flex: 1,
        minWidth: 0,
        height: MIN_TARGET_SIZE,
        margin: 0,
        accentColor: colors.accent,
        touchAction: 'none',
      }}
    />
  );
}
