import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme';

interface RingProps {
  /** From 0 to 1. Larger values draw a full ring. */
  readonly progress: number;
  readonly size: number;
  readonly strokeWidth: number;
  readonly children?: ReactNode;
}

export function Ring({ progress, size, strokeWidth, children }: RingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} aria-hidden>
          <Circle
            {...circle}
            stroke={colors.rule}
            fill={progress >= 1 ? colors.accentWash : 'none'}
          />
          <Circle
            {...circle}
            stroke={colors.accent}
            fill="none"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - Math.min(progress, 1))}
            transform={`rotate(-90 ${center} ${center})`}
            testID="ring-progress"
          />
        </Svg>
      </View>
      <View style={styles.ring}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
