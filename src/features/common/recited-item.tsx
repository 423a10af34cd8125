import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { Platform, type ScrollView, StyleSheet } from 'react-native';

import type { Item } from '@/domain/book/item';
import { HintedPage } from '@/ui/hinted-page';
import { memoizeControl } from '@/ui/memoize-control';
import { TapArea } from '@/ui/tap-area';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { ItemSource } from './item-source';
import { ItemText } from './item-text';
import { useScaledFontSize } from './passage-style';
import { useItemAccessibility } from './use-item-accessibility';

const MAX_SHORT_TEXT_LENGTH = 60;
const MAX_CENTERED_TEXT_LENGTH = 450;

interface RecitedItemProps {
  readonly item: Item;
  readonly onPress: () => void;
  /** Scrolls with the text, but does not count when tapped. */
  readonly header?: ReactNode;
}

/** One item, large, on a page where a tap counts and a scroll does not. */
export const RecitedItem = memoizeControl(function RecitedItem({
  item,
  onPress,
  header,
}: RecitedItemProps): ReactElement {
  const { t } = useLingui();
  const { length } = item.textPlain;
  const fontSize = useScaledFontSize() + (length <= MAX_SHORT_TEXT_LENGTH ? 12 : 2);
  const align = length <= MAX_CENTERED_TEXT_LENGTH ? 'center' : 'natural';
  const accessibilityProps = useItemAccessibility(item, [], { onPress });
  const pageRef = useRef<ScrollView>(null);
  const shownItemId = useRef(item.id);

  // Remounting would reset the offset too, but would drop keyboard and screen reader focus.
  useLayoutEffect(() => {
    if (shownItemId.current !== item.id) pageRef.current?.scrollTo({ y: 0, animated: false });
    shownItemId.current = item.id;
  }, [item.id]);

  return (
    <HintedPage
      ref={pageRef}
      style={styles.page}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      persistentScrollbar
    >
      {header}
      <TapArea
        {...accessibilityProps}
        // On a phone, the name is the item's text.
        aria-label={Platform.OS === 'web' ? t`Text to recite` : undefined}
        onPress={onPress}
        style={styles.tapArea}
      >
        <ItemText
          item={item}
          align={align}
          passageFontSize={fontSize}
          passageTestID="recite-text"
        />
        <ItemSource item={item} align={align} />
      </TapArea>
    </HintedPage>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingBottom: 0 },
  tapArea: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.lg,
    // In a browser, fast taps would select a word, and a selection cancels the press.
    userSelect: 'none',
  },
});
