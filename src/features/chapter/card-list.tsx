import { Fragment, type ReactElement } from 'react';

import type { Item } from '@/domain/book/item';
import type { Step } from '@/domain/practice/recitation';
import { ItemCard } from '@/features/common/item-card';
import { AnchoredPage } from '@/ui/anchored-page';
import { Ornament } from '@/ui/ornament';
import { Page } from '@/ui/page';
import { useIncrementalCount } from '@/ui/use-incremental-count';

import { EntryDivider } from './entry-divider';

const CARDS_PER_FRAME = 2;
const SHORT_CARDS_PER_SCREEN = 3;
// A card with a text of this length fills most of a phone's screen by itself.
const LONG_TEXT_LENGTH = 200;

interface CardListProps {
  readonly steps: readonly Step[];
  /** The item to open at. */
  readonly targetItem: Item | undefined;
}

/**
 * Mounts the cards on screen, then those on either side of them. A virtualized list could not open
 * exactly at a tall, unmeasured item.
 */
export function CardList({ steps, targetItem }: CardListProps): ReactElement {
  const targetIndex = Math.max(
    0,
    steps.findIndex(({ item }) => item === targetItem),
  );
  const isTargetLong = (steps[targetIndex]?.item.textPlain.length ?? 0) >= LONG_TEXT_LENGTH;
  const screenEndIndex = targetIndex + (isTargetLong ? 1 : SHORT_CARDS_PER_SCREEN);
  const maxSideCount = Math.max(targetIndex, steps.length - screenEndIndex);
  const sideCount = useIncrementalCount(maxSideCount, 0, CARDS_PER_FRAME);
  const startIndex = Math.max(0, targetIndex - sideCount);
  const endIndex = screenEndIndex + sideCount;

  const cards = steps.map((step, index) => (
    <Fragment key={step.item.id}>
      <EntryDivider
        entryNumber={step.item.number === steps[index - 1]?.item.number ? null : step.item.number}
      />
      <ItemCard step={step} steps={steps} />
    </Fragment>
  ));
  const content = (
    <>
      {cards.slice(targetIndex, endIndex)}
      {endIndex >= steps.length && <Ornament />}
    </>
  );

  if (targetIndex === 0) return <Page>{content}</Page>;
  return <AnchoredPage leading={cards.slice(startIndex, targetIndex)}>{content}</AnchoredPage>;
}
