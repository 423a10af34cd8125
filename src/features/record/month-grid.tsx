import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EMPTY_PRACTICE_DAY,
  getMonthKey,
  type PracticeDay,
} from '@/domain/practice/practice-record';
import type { DayKey } from '@/domain/time/day-key';
import { getMonthWeeks } from '@/domain/time/month';
import { WEEKDAYS } from '@/features/common/names';
import { useDateFormatter } from '@/features/common/use-date-formatter';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

import { DAY_WIDTH, DayCell } from './day-cell';

interface MonthGridProps {
  readonly today: DayKey;
  readonly selectedDay: DayKey;
  readonly getPracticeDay: (day: DayKey) => PracticeDay;
  readonly onSelect: (day: DayKey) => void;
}

/** The month that contains `selectedDay`. */
export function MonthGrid({
  today,
  selectedDay,
  getPracticeDay,
  onSelect,
}: MonthGridProps): ReactElement {
  const { t } = useLingui();
  const { formatMonth } = useDateFormatter();
  const month = getMonthKey(selectedDay);
  return (
    <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdayNames]}>
        {WEEKDAYS.map(({ weekday, shortName }) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {t(shortName)}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) =>
            day === null ? (
              <View key={dayIndex} style={styles.column} />
            ) : (
              <DayCell
                key={dayIndex}
                day={day}
                practiceDay={getPracticeDay(day)}
                isToday={day === today}
                isSelected={day === selectedDay}
                isDisabled={day > today && getPracticeDay(day) === EMPTY_PRACTICE_DAY}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.xs },
  week: { flexDirection: 'row' },
  weekdayNames: { paddingBottom: SPACE.xs },
  column: { width: DAY_WIDTH },
});
