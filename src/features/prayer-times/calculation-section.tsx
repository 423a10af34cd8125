import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYERS } from '@/domain/book/occasion';
import type { AsrSchool, PrayerSettings } from '@/domain/prayer/prayer-settings';
import { OCCASION_NAMES } from '@/features/common/names';
import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { METHOD_NAMES } from './method-names';
import { MethodSheet } from './method-sheet';
import { OffsetsSheet } from './offsets-sheet';
import { useOffsetFormatter } from './use-offset-formatter';

export function CalculationSection({
  settings,
}: {
  readonly settings: PrayerSettings;
}): ReactElement {
  const { t } = useLingui();
  const { prayer } = useServices();
  const formatOffset = useOffsetFormatter();
  const handleSaveFailure = useSaveFailureHandler();
  const [openSheet, setOpenSheet] = useState<'method' | 'offsets' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { method, asrSchool, offsetMinutes } = settings;
  const offsetSummary = PRAYERS.filter((name) => offsetMinutes[name] !== 0)
    .map((name) => `${t(OCCASION_NAMES[name])}: ${formatOffset(offsetMinutes[name])}`)
    .join('\n');
  const selectAsrSchool = (value: AsrSchool): void =>
    void prayer.updateSettings({ asrSchool: value }).catch(handleSaveFailure);

  return (
    <Section title={t`Calculation`}>
      <Row
        title={t`Calculation method`}
        description={t(METHOD_NAMES[method])}
        onPress={() => setOpenSheet('method')}
        testID="calculation-method"
      />
      <Row
        title={t`Adjust times`}
        description={offsetSummary || formatOffset(0)}
        onPress={() => setOpenSheet('offsets')}
        testID="adjust-times"
      />
      <View style={styles.asrSchool}>
        <Text aria-hidden>{t`Start of Asr`}</Text>
        <Segmented
          label={t`Start of Asr`}
          options={[
            { value: 'standard', label: t`Standard` },
            { value: 'hanafi', label: t`Hanafi (later)` },
          ]}
          value={asrSchool}
          onChange={selectAsrSchool}
        />
      </View>
      {openSheet === 'method' && <MethodSheet selectedMethod={method} onClose={closeSheet} />}
      {openSheet === 'offsets' && <OffsetsSheet settings={settings} onClose={closeSheet} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  asrSchool: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.sm },
});
