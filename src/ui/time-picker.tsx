import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from './button';
import { useTheme } from './theme';
import type { TimePickerProps } from './time-picker-props';

/** The system's time picker: a compact control on iOS, and a dialog on Android. */
export function TimePicker(props: TimePickerProps): ReactElement {
  const { label, onChange, formatTime, is24Hour } = props;
  const { colors, scheme } = useTheme();
  const minuteOfDay = props.minuteOfDay ?? 0;
  // UTC on both sides, because Hermes's zone differs from the system's after travel.
  const pickerOptions = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay)),
    onValueChange: (_: unknown, date: Date) =>
      onChange(date.getUTCHours() * 60 + date.getUTCMinutes()),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        themeVariant={scheme}
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }
  const time = formatTime(minuteOfDay);
  return (
    <Button
      variant="secondary"
      icon="Clock"
      label={time}
      aria-label={label}
      aria-valuetext={time}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerOptions, is24Hour, onError: console.error })
      }
    />
  );
}
