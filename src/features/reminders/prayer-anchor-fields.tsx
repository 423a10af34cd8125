import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYERS } from '@/domain/book/occasion';
import { OCCASION_NAMES } from '@/features/common/names';
import { FieldError } from '@/ui/field-error';
import { Input } from '@/ui/input';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

import type { ReminderFormState } from './use-reminder-form';

export function PrayerAnchorFields({ form }: { readonly form: ReminderFormState }): ReactElement {
  const { t } = useLingui();
  const { draft, updateDraft, getFieldError } = form;
  const error = getFieldError('offsetMinutes');
  const cellStyle = useTheme().hasLargeText ? styles.fullLine : styles.cell;
  return (
    <>
      <View style={styles.row}>
        <View style={cellStyle}>
          <Input
            label={t`Minutes`}
            inputMode="numeric"
            selectTextOnFocus
            value={draft.offsetText}
            onChangeText={(offsetText) => updateDraft({ offsetText })}
            aria-invalid={error !== undefined}
            trailing={
              <Text
                variant="caption"
                tone="muted"
                aria-hidden
                maxFontSizeMultiplier={1.2}
                style={styles.unit}
              >
                {t`minutes`}
              </Text>
            }
          />
        </View>
        <View style={cellStyle}>
          <Segmented
            label={t`Before or after the prayer`}
            options={[
              { value: 'before', label: t`before` },
              { value: 'after', label: t`after` },
            ]}
            value={draft.offsetDirection}
            onChange={(offsetDirection) => updateDraft({ offsetDirection })}
          />
        </View>
      </View>
      <FieldError message={error} />
      <Segmented
        label={t`Prayer`}
        options={PRAYERS.map((prayer) => ({ value: prayer, label: t(OCCASION_NAMES[prayer]) }))}
        value={draft.prayer}
        onChange={(prayer) => updateDraft({ prayer })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  cell: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
  fullLine: { width: '100%' },
  unit: { paddingEnd: SPACE.md },
});
