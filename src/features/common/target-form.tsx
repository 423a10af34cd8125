import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseTarget, TARGET_RANGE } from '@/domain/counting/counter-session';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { TextField } from '@/ui/text-field';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { useLocalization } from './use-localization';
import { SAVE_FAILURE_MESSAGE } from './use-save-failure-handler';

const COMMON_TARGETS = [3, 10, 33, 100, 1000];

interface TargetFormProps {
  readonly label: string;
  readonly initialTarget: number;
  readonly onSave: (target: number) => Promise<void>;
}

export function TargetForm({ label, initialTarget, onSave }: TargetFormProps): ReactElement {
  const { t, i18n } = useLingui();
  const { formatNumber } = useLocalization();
  const [input, setInput] = useState(formatNumber(initialTarget));
  const [error, setError] = useState<string>();
  const target = parseTarget(input);
  const isCommonTarget = target !== null && COMMON_TARGETS.includes(target);

  const changeInput = (value: string): void => {
    setInput(value);
    setError(undefined);
  };
  const saveTarget = (): void => {
    const min = formatNumber(TARGET_RANGE.min);
    const max = formatNumber(TARGET_RANGE.max);
    if (target === null) return setError(t`Enter a whole number from ${min} to ${max}.`);
    onSave(target).catch(() => setError(i18n._(SAVE_FAILURE_MESSAGE)));
  };

  return (
    <View style={styles.form}>
      <TextField
        label={label}
        value={input}
        error={error}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={changeInput}
        onSubmitEditing={saveTarget}
      />
      <View role="radiogroup" aria-label={t`Common counts`} style={styles.chips}>
        {COMMON_TARGETS.map((value, index) => (
          <Chip
            key={value}
            role="radio"
            label={formatNumber(value)}
            isSelected={value === target}
            // With no chip selected, the first is the group's Tab stop.
            tabIndex={index === 0 && !isCommonTarget ? 0 : undefined}
            onPress={() => changeInput(formatNumber(value))}
            style={styles.chip}
          />
        ))}
      </View>
      <Button label={t`Save`} onPress={saveTarget} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  chip: { flexGrow: 1 },
});
