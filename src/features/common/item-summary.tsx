import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { createExcerpt } from '@/domain/book/item-excerpt';
import { detectLanguage } from '@/domain/text/script';
import { Text } from '@/ui/text';

import { Passage } from './passage';
import { useScaledFontSize } from './passage-style';
import { useItemOrigin } from './use-item-origin';
import { useLocalization } from './use-localization';

interface ItemSummaryProps {
  readonly item: Item;
  /** Defaults to the item's origin. */
  readonly caption?: string;
}

// More than two lines hold, and far less to lay out than a whole surah.
const EXCERPT_LENGTH = 500;
const FONT_SIZE_RATIO = 0.9;

/** The content of a list row: an item's name, its first two lines and a caption. */
export const ItemSummary = memo(function ItemSummary({
  item,
  caption,
}: ItemSummaryProps): ReactElement {
  const { language } = useLocalization();
  const origin = useItemOrigin(item);
  const fontSize = Math.round(useScaledFontSize() * FONT_SIZE_RATIO);
  const name = item.name?.[language];
  const excerpt = {
    ...item,
    textAr: createExcerpt(item.textAr, EXCERPT_LENGTH),
    textPlain: createExcerpt(item.textPlain, EXCERPT_LENGTH),
  };
  return (
    <View style={styles.summary}>
      {name !== undefined && (
        <Text variant="label" tone="accent" language={detectLanguage(name, language)}>
          {name}
        </Text>
      )}
      <Passage item={excerpt} fontSize={fontSize} numberOfLines={2} />
      <Text variant="caption" tone="muted">
        {caption ?? origin}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1 } });
