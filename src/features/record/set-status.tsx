import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SetStatus } from '@/domain/practice/practice-record';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';

const DOT_SIZE = 5;
const DOT_GAP = 2;
const DOTS_PER_ROW = 4;

const STATUS_NAMES = {
  completed: msg({ message: 'Completed', context: 'daily set' }),
  begun: msg({ message: 'Begun', context: 'daily set' }),
};

/** One dot for each set: filled when completed, hollow when begun. Other sets leave no gap. */
export function StatusDots({
  statuses,
}: {
  readonly statuses: readonly SetStatus[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {statuses.map((status, index) => (
        <View key={index} style={[styles.dot, styles[status]]} />
      ))}
    </View>
  );
}

export function StatusLabel({ status }: { readonly status: SetStatus }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <View style={[styles.dot, styles.labelDot, styles[status]]} />
      <Text variant="caption" tone="muted">
        {t(STATUS_NAMES[status])}
      </Text>
    </View>
  );
}

export function StatusLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <StatusLabel status="completed" />
      <StatusLabel status="begun" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dots: {
    width: DOTS_PER_ROW * (DOT_SIZE + DOT_GAP),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: DOT_GAP,
    marginTop: DOT_GAP,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  completed: { backgroundColor: colors.accent },
  begun: {},
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  labelDot: { width: SPACE.sm, height: SPACE.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.xl,
    paddingTop: SPACE.xs,
  },
}));
