import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, RADIUS, SPACE } from '@/ui/tokens';

import { DailySetLinks } from './daily-set-links';
import { DueSetButton } from './due-set-button';
import { useServices } from './services-context';
import { useFocusedObservable } from './use-focused-observable';

/** Offers the set that is due, with the other daily sets a tap away. */
export const NowCard = memo(function NowCard(): ReactElement {
  const styles = useStyles();
  const { practice } = useServices();
  const dueSetId = practice.findDueSet(useFocusedObservable(practice.state));
  return (
    <View style={styles.card} testID="now-card">
      <DueSetButton setId={dueSetId} />
      <DailySetLinks dueSetId={dueSetId} />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentWash,
  },
}));
