import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SIZE_RANGE } from '@/domain/settings/settings';
import { IconButton } from '@/ui/icon-button';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';

import { useLocalization } from './use-localization';
import { useSetting, useSettingsUpdater } from './use-setting';

export function FontSizeControl(): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useLocalization();
  const fontSize = useSetting('fontSize');
  const updateSettings = useSettingsUpdater();
  const setFontSize = (value: number): void => updateSettings({ fontSize: value });
  const { min, max, step } = FONT_SIZE_RANGE;
  return (
    <View style={styles.row}>
      <IconButton
        icon="Minus"
        label={t`Smaller text`}
        disabled={fontSize <= min}
        onPress={() => setFontSize(fontSize - step)}
      />
      <Slider {...FONT_SIZE_RANGE} label={t`Font size`} value={fontSize} onChange={setFontSize} />
      <IconButton
        icon="Plus"
        label={t`Larger text`}
        disabled={fontSize >= max}
        onPress={() => setFontSize(fontSize + step)}
      />
      <Text
        variant="label"
        tone="muted"
        align="center"
        style={styles.value}
        testID="font-size-value"
      >
        {formatNumber(fontSize)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 40 },
});
