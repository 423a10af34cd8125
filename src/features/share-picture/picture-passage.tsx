import type { ReactNode } from 'react';

import { isCustomItem, type Item } from '@/domain/book/item';
import { stripDiacritics } from '@/domain/text/diacritics';
import { splitDirectionBlocks } from '@/domain/text/direction-blocks';
import { detectLanguage } from '@/domain/text/script';
import { Passage } from '@/features/common/passage';

interface PicturePassageProps {
  readonly item: Item;
  readonly fontSize: number;
}

// At one font size, Latin letters look much larger than Arabic ones.
const LATIN_SIZE_RATIO = 0.8;

/** A custom item may mix Arabic and other lines, which each need their own direction. */
export function PicturePassage({ item, fontSize }: PicturePassageProps): ReactNode {
  if (!isCustomItem(item)) return <Passage item={item} fontSize={fontSize} align="center" />;
  return splitDirectionBlocks(item.textAr).map((text, index) => (
    <Passage
      key={index}
      item={{ ...item, textAr: text, textPlain: stripDiacritics(text) }}
      fontSize={
        detectLanguage(text, 'ar') === 'ar' ? fontSize : Math.round(fontSize * LATIN_SIZE_RATIO)
      }
      align="center"
    />
  ));
}
