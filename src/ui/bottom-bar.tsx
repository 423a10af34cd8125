import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from './tokens';

/** A row below a Page that keeps the screen's main action within a thumb's reach. */
export function BottomBar({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.rule },
  row: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.sm,
  },
}));
