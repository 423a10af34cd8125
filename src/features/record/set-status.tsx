import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SetStatus } from '@/domain/practice/practice-record';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';

const STATUS_NAMES = {
  completed: msg({ message: 'Completed', context: 'daily set' }),
  begun: msg({ message: 'Begun', context: 'daily set' }),
};

export function StatusLabel({ status }: { readonly status: SetStatus }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <View style={[styles.dot, styles[status]]} />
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
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  completed: { backgroundColor: colors.accent },
  begun: {},
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.xl,
    paddingTop: SPACE.xs,
  },
}));
