import type { ReactElement } from 'react';

import { useTheme } from './theme';
import type { TimePickerProps } from './time-picker-props';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { TYPE_STYLES } from './typography';

const MINUTE_MS = 60_000;

function formatInputValue(minuteOfDay: number | null): string {
  return minuteOfDay === null ? '' : new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export function TimePicker({ label, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  const { colors, scheme, language } = useTheme();
  const { fontFamily, fontSize } = TYPE_STYLES[language].heading;
  return (
    <input
      type="time"
      aria-label={label}
      value={formatInputValue(minuteOfDay)}
      onChange={({ target }) => onChange(target.value ? target.valueAsNumber / MINUTE_MS : null)}
      style={{
        boxSizing: 'border-box',
        minHeight: MIN_TARGET_SIZE,
        paddingInline: SPACE.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        backgroundColor: colors.surface,
        color: colors.ink,
        colorScheme: scheme,
        fontFamily,
        fontSize,
      }}
    />
  );
}
