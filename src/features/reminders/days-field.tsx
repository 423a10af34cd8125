import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_WEEKDAYS, isEveryDay } from '@/domain/reminders/reminder';
import { WEEKDAYS } from '@/features/common/names';
import { Chip } from '@/ui/chip';
import { FieldError } from '@/ui/field-error';
import { Text } from '@/ui/text';

interface DaysFieldProps {
  readonly days: readonly number[];
  readonly error: string | undefined;
  readonly onChange: (days: readonly number[]) => void;
}

export function DaysField({ days, error, onChange }: DaysFieldProps): ReactElement {
  const { t } = useLingui();
  const toggleDay = (weekday: number): void => {
    const otherDays = days.filter((day) => day !== weekday);
    onChange(days.includes(weekday) ? otherDays : [...otherDays, weekday].sort());
  };
  return (
    <View role="group" aria-label={t`Days`}>
      <Text variant="label" tone="muted" aria-hidden>
        {t`Days`}
      </Text>
      <View style={styles.chips}>
        <Chip
          label={t({ context: 'all seven days', message: 'Daily' })}
          isSelected={isEveryDay(days)}
          onPress={() => onChange(isEveryDay(days) ? [] : ALL_WEEKDAYS)}
          style={styles.chip}
        />
        {WEEKDAYS.map(({ weekday, name, shortName }) => (
          <Chip
            key={weekday}
            label={t(shortName)}
            aria-label={t(name)}
            isSelected={days.includes(weekday)}
            onPress={() => toggleDay(weekday)}
            style={styles.chip}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // Four to a row, and fewer when large text needs the width.
  chip: { minWidth: '23.5%' },
});
