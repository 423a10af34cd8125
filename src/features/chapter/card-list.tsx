import { Fragment, type ReactElement, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Item } from '@/domain/book/item';
import type { Step } from '@/domain/practice/recitation';
import { ItemCard } from '@/features/common/item-card';
import { useProgress } from '@/features/common/use-progress';
import { Ornament } from '@/ui/ornament';
import { Page } from '@/ui/page';
import { useIncrementalCount } from '@/ui/use-incremental-count';

import { EntryDivider } from './entry-divider';

const CARDS_PER_FRAME = 3;
// A card with a text of this length fills most of a phone's screen by itself.
const LONG_TEXT_LENGTH = 200;

interface CardListProps {
  readonly steps: readonly Step[];
  /** The item to open at. */
  readonly targetItem: Item | undefined;
}

/** A plain ScrollView, since a virtualized list cannot scroll exactly to a tall, unmeasured item. */
export function CardList({ steps, targetItem }: CardListProps): ReactElement {
  const { counts } = useProgress(steps);
  const scrollRef = useRef<ScrollView>(null);
  const targetIndex = Math.max(
    0,
    steps.findIndex(({ item }) => item === targetItem),
  );
  const isFirstCardLong = (steps[targetIndex]?.item.textPlain.length ?? 0) >= LONG_TEXT_LENGTH;
  const renderedCount = useIncrementalCount(
    steps.length,
    targetIndex + (isFirstCardLong ? 1 : CARDS_PER_FRAME),
    CARDS_PER_FRAME,
  );
  const [isPositioned, setIsPositioned] = useState(targetIndex === 0);
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);

  const scrollToTarget = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (isPositioned) return;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    setIsPositioned(true);
  };

  const cards = steps.slice(0, renderedCount).map((step, index) => (
    <Fragment key={step.item.id}>
      <EntryDivider
        entryNumber={step.item.number === steps[index - 1]?.item.number ? null : step.item.number}
      />
      <ItemCard step={step} steps={steps} count={counts.get(step.item.id) ?? 0} />
    </Fragment>
  ));

  return (
    <Page
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={!isPositioned && styles.hidden}
    >
      {cards.slice(0, targetIndex)}
      {/* The minimum height lets even the last item scroll to the top. */}
      <View onLayout={scrollToTarget} style={targetIndex > 0 && { minHeight: viewportHeight }}>
        {cards.slice(targetIndex)}
        {renderedCount >= steps.length && <Ornament />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
