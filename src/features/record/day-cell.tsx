import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';

import {
  listRecordedSets,
  type PracticeDay,
  type SetStatus,
} from '@/domain/practice/practice-record';
import { type DayKey, parseDay } from '@/domain/time/day-key';
import { useDateFormatter } from '@/features/common/use-date-formatter';
import { useLocalization } from '@/features/common/use-localization';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { StatusDots } from './status-dots';

export const DAY_WIDTH = `${100 / 7}%` as const;

interface DayCellProps {
  readonly day: DayKey;
  readonly practiceDay: PracticeDay;
  readonly isToday: boolean;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  readonly onSelect: (day: DayKey) => void;
}

export const DayCell = memo(function DayCell({
  day,
  practiceDay,
  isToday,
  isSelected,
  isDisabled,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  const date = useDateFormatter().formatDay(day);
  const statuses = listRecordedSets(practiceDay).map(({ status }) => status);
  const formatCount = (status: SetStatus): string =>
    formatNumber(statuses.filter((candidate) => candidate === status).length);
  const completedCount = formatCount('completed');
  const begunCount = formatCount('begun');
  return (
    <Touchable
      role="radio"
      aria-label={
        statuses.length > 0
          ? t`${date}. Sets completed: ${completedCount}. Begun: ${begunCount}.`
          : date
      }
      aria-checked={isSelected}
      aria-current={isToday ? 'date' : undefined}
      disabled={isDisabled}
      onPress={() => onSelect(day)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
      testID={`day-${day}`}
    >
      <Text
        variant={isToday ? 'label' : 'caption'}
        tone={isToday ? 'accent' : 'ink'}
        align="center"
        style={styles.number}
      >
        {formatNumber(parseDay(day).dayOfMonth)}
      </Text>
      {statuses.length > 0 && <StatusDots statuses={statuses} />}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  cell: {
    width: DAY_WIDTH,
    minHeight: 56,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  // Digits need none of the room that Arabic lines leave for marks.
  number: { lineHeight: 22 },
  today: { backgroundColor: colors.accentWash },
  selected: { borderColor: colors.accent },
}));
