import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/ui/segmented';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { OCCASION_NAMES } from './names';
import { type OccasionSelection, selectOccasion } from './use-occasion';

interface OccasionSwitchProps extends OccasionSelection {
  readonly selectsOnFocus?: boolean;
}

export const OccasionSwitch = memo(function OccasionSwitch({
  occasions,
  occasion,
  selectsOnFocus,
}: OccasionSwitchProps): ReactElement | null {
  const { t, i18n } = useLingui();
  if (!occasion || occasions.length < 2) return null;
  const options = occasions.map((value) => ({ value, label: i18n._(OCCASION_NAMES[value]) }));
  return (
    <View style={styles.container}>
      <Segmented
        label={t`Time of day`}
        options={options}
        value={occasion}
        onChange={selectOccasion}
        selectsOnFocus={selectsOnFocus}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.sm },
});
