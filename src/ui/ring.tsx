import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from './theme';

interface RingProps {
  /** From 0 to 1. Larger values draw a full ring. */
  readonly progress: number;
  readonly size: number;
  readonly strokeWidth: number;
  readonly style?: StyleProp<ViewStyle>;
}

const Track = memo(Circle);

export function Ring({ progress, size, strokeWidth, style }: RingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  return (
    <Svg width={size} height={size} style={style} aria-hidden>
      <Track {...circle} stroke={colors.rule} fill={progress >= 1 ? colors.accentWash : 'none'} />
      <Circle
        {...circle}
        stroke={colors.accent}
        fill="none"
        strokeDasharray={circumference}
        strokeDashoffset={circumference * (1 - Math.min(progress, 1))}
        transform={`rotate(-90 ${center} ${center})`}
        testID="ring-progress"
      />
    </Svg>
  );
}
