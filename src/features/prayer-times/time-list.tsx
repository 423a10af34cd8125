import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PRAYER_TIME_NAMES } from '@/domain/prayer/prayer-times';
import type { AvailableTimetable } from '@/domain/prayer/timetable';
import { getZonedTime } from '@/domain/time/zoned-time';
import { OCCASION_NAMES } from '@/features/common/names';
import { useTimeFormatter } from '@/features/common/use-time-formatter';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, RADIUS, SPACE } from '@/ui/tokens';

interface TimeListProps {
  readonly timetable: AvailableTimetable;
  readonly timeZone: string;
}

export function TimeList({ timetable, timeZone }: TimeListProps): ReactElement {
  const { t } = useLingui();
  const formatTime = useTimeFormatter();
  const formatTimestamp = (timestamp: number): string =>
    formatTime(getZonedTime(timestamp, timeZone).minuteOfDay);
  const { times, nextPrayer, tomorrowFajr } = timetable;
  return (
    <View role="list">
      {PRAYER_TIME_NAMES.map((name) => (
        <TimeRow
          key={name}
          name={name === 'sunrise' ? t`Sunrise` : t(OCCASION_NAMES[name])}
          time={formatTimestamp(times[name])}
          isNext={name === nextPrayer}
          testID={`time-${name}`}
        />
      ))}
      {tomorrowFajr !== null && (
        <TimeRow name={t`Fajr tomorrow`} time={formatTimestamp(tomorrowFajr)} isNext />
      )}
    </View>
  );
}

interface TimeRowProps {
  readonly name: string;
  readonly time: string;
  readonly isNext: boolean;
  readonly testID?: string;
}

function TimeRow({ name, time, isNext, testID }: TimeRowProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const textProps = isNext ? ({ variant: 'heading', tone: 'accent' } as const) : {};
  return (
    <View
      accessible
      role="listitem"
      aria-label={isNext ? t`Next prayer: ${name}, ${time}` : undefined}
      style={[styles.row, isNext && styles.next]}
      testID={testID}
    >
      <Text {...textProps} style={styles.name}>
        {name}
      </Text>
      <View style={styles.rule} />
      <Text {...textProps}>{time}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    marginHorizontal: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN - SPACE.sm,
    borderRadius: RADIUS.control,
  },
  next: { backgroundColor: colors.accentWash },
  name: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.rule },
}));
