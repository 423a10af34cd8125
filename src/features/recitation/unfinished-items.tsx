import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/book/item';
import type { Counts } from '@/domain/practice/completion';
import { Passage } from '@/features/common/passage';
import { useLocalization } from '@/features/common/use-localization';
import { AlertText } from '@/ui/alert-text';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

// Finishing one leads on to the next, so a long list does not have to be shown whole.
const MAX_LISTED_COUNT = 30;

interface UnfinishedItemsProps {
  readonly items: readonly Item[];
  readonly counts: Counts;
  readonly onSelect: (item: Item) => void;
}

export function UnfinishedItems({ items, counts, onSelect }: UnfinishedItemsProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  const formattedCount = formatNumber(items.length);
  return (
    <View>
      <View style={styles.introduction}>
        <AlertText variant="heading" message={t`Unfinished: ${formattedCount}`} />
        <Text tone="muted">{t`Choose one to go back to it, or leave them for later.`}</Text>
      </View>
      {items.slice(0, MAX_LISTED_COUNT).map((item) => {
        const remainingCount = formatNumber(item.repeat - (counts.get(item.id) ?? 0));
        return (
          <Touchable
            key={item.id}
            onPress={() => onSelect(item)}
            style={styles.row}
            testID={`unfinished-${item.id}`}
          >
            <View style={styles.passage}>
              <Passage item={item} numberOfLines={2} />
            </View>
            <Text variant="label" tone="accent">{t`${remainingCount} left`}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  introduction: { gap: SPACE.xs, padding: PAGE_MARGIN },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  passage: { flex: 1 },
}));
