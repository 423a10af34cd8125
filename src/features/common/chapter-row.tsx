import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@/domain/book/book';
import { Text } from '@/ui/text';
import { createStyles, useTheme } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { TouchableProps } from '@/ui/touchable-props';

import { useLocalization } from './use-localization';

const NUMBER_WIDTH = 30;

interface ChapterRowProps extends TouchableProps {
  /** Undefined for a custom item, whose row has no number and no item count. */
  readonly chapter: Chapter | undefined;
  readonly title: ReactNode;
}

/** A line of the table of contents. `children` are texts, which flow below the title. */
export function ChapterRow({ chapter, title, children, ...props }: ChapterRowProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { formatNumber } = useLocalization();
  const itemCount = chapter?.itemIds.length ?? 0;
  const formattedCount = formatNumber(itemCount);
  return (
    <Touchable {...props} style={styles.row}>
      <Text variant="label" tone="accent" style={styles.number}>
        {chapter && formatNumber(chapter.order)}
      </Text>
      {!hasLargeText && <Text style={styles.title}>{title}</Text>}
      {chapter && (
        <Text variant="caption" tone="muted" align="end" style={styles.itemCount}>
          {t`${plural(itemCount, { one: `${formattedCount} item`, other: `${formattedCount} items` })}`}
        </Text>
      )}
      {hasLargeText && <Text style={styles.fullLine}>{title}</Text>}
      {children && (
        <View style={[styles.details, !hasLargeText && styles.indented]}>{children}</View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  number: { minWidth: NUMBER_WIDTH },
  title: { flex: 1 },
  itemCount: { minWidth: 56 },
  fullLine: { width: '100%' },
  details: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.xs,
  },
  indented: { paddingStart: NUMBER_WIDTH + SPACE.sm },
}));
