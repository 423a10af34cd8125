import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths } from '@/domain/time/month';
import { useDateFormatter } from '@/features/common/use-date-formatter';
import { announceMessage } from '@/ui/announce';
import type { Glyph } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

const MONTHS_PER_YEAR = 12;

/** Months are formatted as YYYY-MM. */
interface MonthNavigatorProps {
  readonly month: string;
  readonly minMonth: string;
  readonly maxMonth: string;
  readonly onChange: (month: string) => void;
}

export function MonthNavigator({
  month,
  minMonth,
  maxMonth,
  onChange,
}: MonthNavigatorProps): ReactElement {
  const { t } = useLingui();
  const { formatMonth } = useDateFormatter();
  const spansYear = addMonths(minMonth, MONTHS_PER_YEAR) <= maxMonth;

  const renderButton = (monthCount: number, icon: Glyph, label: string): ReactElement => {
    const targetMonth = addMonths(month, monthCount);
    return (
      <IconButton
        icon={icon}
        isDirectional
        label={label}
        disabled={targetMonth < minMonth || targetMonth > maxMonth}
        onPress={() => {
          onChange(targetMonth);
          announceMessage(formatMonth(targetMonth));
        }}
      />
    );
  };

  return (
    <View style={styles.row}>
      {spansYear && renderButton(-MONTHS_PER_YEAR, 'ChevronsLeft', t`Previous year`)}
      {renderButton(-1, 'ChevronLeft', t`Previous month`)}
      <Text
        variant="heading"
        align="center"
        role="heading"
        aria-level={2}
        maxFontSizeMultiplier={spansYear ? 1.2 : 2}
        style={styles.title}
      >
        {formatMonth(month)}
      </Text>
      {renderButton(1, 'ChevronRight', t`Next month`)}
      {spansYear && renderButton(MONTHS_PER_YEAR, 'ChevronsRight', t`Next year`)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
});
