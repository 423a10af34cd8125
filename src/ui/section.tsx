import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { PAGE_MARGIN, SPACE } from './tokens';

interface SectionProps {
  readonly title: string;
  readonly children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" tone="accent" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
  },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.rule },
}));
