import type { ReactElement } from 'react';

import type { Item } from '@/domain/book/item';
import type { TextAlignment } from '@/ui/text';

import { Commentary } from './commentary';
import { SegmentedText } from './segmented-text';
import { useSetting } from './use-setting';

interface TranslationProps {
  readonly item: Item;
  readonly align: TextAlignment;
}

/** An item's transliteration and meaning, as far as the reader has them on. */
export function Translation({ item, align }: TranslationProps): ReactElement {
  const showTransliteration = useSetting('showTransliteration');
  const showMeaning = useSetting('showMeaning');
  return (
    <>
      {showTransliteration && item.transliteration !== null && (
        <Commentary language="en" tone="accent" align={align}>
          <SegmentedText text={item.transliteration} />
        </Commentary>
      )}
      {showMeaning && item.meaning !== null && (
        <Commentary language="en" align={align}>
          {item.meaning}
        </Commentary>
      )}
    </>
  );
}
