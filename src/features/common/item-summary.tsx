import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { createExcerpt } from '@/domain/book/item-excerpt';
import { detectLanguage } from '@/domain/text/script';
import { Text } from '@/ui/text';
import { MAX_COLUMN_WIDTH } from '@/ui/tokens';

import { Passage } from './passage';
import { useScaledFontSize } from './passage-style';
import { useItemOrigin } from './use-item-origin';
import { useLocalization } from './use-localization';

interface ItemSummaryProps {
  readonly item: Item;
  /** Defaults to the item's origin. */
  readonly caption?: string;
}

const LINE_COUNT = 2;
// More than any of the fonts fits, marks included. Longer text would be shaped and never shown.
const MAX_CHARACTERS_PER_EM = 6;
const FONT_SIZE_RATIO = 0.9;

/** The content of a list row: an item's name, its first two lines and a caption. */
export const ItemSummary = memo(function ItemSummary({
  item,
  caption,
}: ItemSummaryProps): ReactElement {
  const { language } = useLocalization();
  const origin = useItemOrigin(item);
  const fontSize = Math.round(useScaledFontSize() * FONT_SIZE_RATIO);
  const lineWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
  const maxLength = Math.ceil(lineWidth / fontSize) * MAX_CHARACTERS_PER_EM * LINE_COUNT;
  const name = item.name?.[language];
  const excerpt = {
    ...item,
    textAr: createExcerpt(item.textAr, maxLength),
    textPlain: createExcerpt(item.textPlain, maxLength),
  };
  return (
    <View style={styles.summary}>
      {name !== undefined && (
        <Text variant="label" tone="accent" language={detectLanguage(name, language)}>
          {name}
        </Text>
      )}
      <Passage item={excerpt} fontSize={fontSize} numberOfLines={LINE_COUNT} />
      <Text variant="caption" tone="muted">
        {caption ?? origin}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1 } });
