import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { SetStatus } from '@/domain/practice/practice-record';
import { useTheme } from '@/ui/theme';

const DOTS_PER_ROW = 4;
/** From the centre of one dot to that of the next. */
const DOT_SPACING = 7;
/** A circle of radius 2 around the current point. */
const DOT_OUTLINE = 'm-2 0a2 2 0 0 0 4 0a2 2 0 0 0 -4 0z';
const WIDTH = DOTS_PER_ROW * DOT_SPACING;

/** Rows are centred, and run in the reading direction. */
function getDotPath(index: number, dotCount: number, isRtl: boolean): string {
  const rowIndex = Math.floor(index / DOTS_PER_ROW);
  const rowLength = Math.min(DOTS_PER_ROW, dotCount - rowIndex * DOTS_PER_ROW);
  const offset = ((index % DOTS_PER_ROW) - (rowLength - 1) / 2) * DOT_SPACING;
  const x = WIDTH / 2 + (isRtl ? -offset : offset);
  const y = (rowIndex + 0.5) * DOT_SPACING;
  return `M${x} ${y}${DOT_OUTLINE}`;
}

/**
 * One dot for each set: filled when completed, hollow when begun. They are paths because a full
 * month would otherwise mount 300 views.
 */
export function StatusDots({
  statuses,
}: {
  readonly statuses: readonly SetStatus[];
}): ReactElement {
  const { colors, isRtl } = useTheme();
  const dots = statuses.map((_, index) => getDotPath(index, statuses.length, isRtl));
  const completedDots = dots.filter((_, index) => statuses[index] === 'completed');
  const height = Math.ceil(statuses.length / DOTS_PER_ROW) * DOT_SPACING;
  return (
    <Svg width={WIDTH} height={height} style={styles.dots} aria-hidden>
      <Path d={dots.join('')} fill="none" stroke={colors.accent} />
      {completedDots.length > 0 && <Path d={completedDots.join('')} fill={colors.accent} />}
    </Svg>
  );
}

const styles = StyleSheet.create({ dots: { alignSelf: 'center', marginTop: 1 } });
