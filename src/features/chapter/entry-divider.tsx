import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/features/common/use-localization';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

interface EntryDividerProps {
  /** The printed number. Null between the parts of one entry. */
  readonly entryNumber: number | null;
}

export const EntryDivider = memo(function EntryDivider({
  entryNumber,
}: EntryDividerProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  return (
    <View aria-hidden style={styles.divider}>
      <View style={styles.rule} />
      {entryNumber !== null && (
        <Text variant="caption" tone="muted" align="center" style={styles.number}>
          {formatNumber(entryNumber)}
        </Text>
      )}
      <View style={styles.rule} />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  divider: {
    minHeight: SPACE.xl,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  number: { paddingHorizontal: SPACE.md },
}));
