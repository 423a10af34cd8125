import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRecordedSets, type PracticeDay } from '@/domain/practice/practice-record';
import type { DayKey } from '@/domain/time/day-key';
import { DAILY_SET_NAMES } from '@/features/common/names';
import { useDateFormatter } from '@/features/common/use-date-formatter';
import { useLocalization } from '@/features/common/use-localization';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { StatusLabel } from './set-status';

interface DayDetailsProps {
  readonly day: DayKey;
  readonly isToday: boolean;
  readonly practiceDay: PracticeDay;
}

export function DayDetails({ day, isToday, practiceDay }: DayDetailsProps): ReactElement {
  const { t } = useLingui();
  const { formatDay } = useDateFormatter();
  const sets = listRecordedSets(practiceDay);
  const count = practiceDay.tapCount;
  const formattedCount = useLocalization().formatNumber(count);
  const emptyMessage = isToday
    ? t`What you recite today will appear here.`
    : t`Nothing was counted in the app on this day.`;
  return (
    <Section title={formatDay(day)}>
      <View style={styles.content} testID="day-details">
        {sets.map(({ setId, status }) => (
          <View key={setId} accessible style={styles.row} testID={`recorded-${setId}`}>
            <Text style={styles.setName}>{t(DAILY_SET_NAMES[setId])}</Text>
            <StatusLabel status={status} />
          </View>
        ))}
        {count > 0 && (
          <Text tone="muted">
            {t`${plural(count, { one: `${formattedCount} remembrance counted`, other: `${formattedCount} remembrances counted` })}`}
          </Text>
        )}
        {count === 0 && sets.length === 0 && <Text tone="muted">{emptyMessage}</Text>}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  setName: { flexGrow: 1, flexShrink: 1 },
});
