import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import type { SliderProps } from './slider-props';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE } from './tokens';

export function Slider({ label, value, min, max, step, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ flex: 1, height: MIN_TARGET_SIZE }}
    />
  );
}
