import { memo, type ReactElement } from 'react';

import { getItemText, isCustomItem, type Item } from '@/domain/book/item';
import { breakAroundPassages } from '@/domain/book/text-segments';
import { hasPauseMarks } from '@/domain/text/diacritics';
import { detectLanguage } from '@/domain/text/script';
import { Text, type TextProps } from '@/ui/text';

import { getPassageStyle, useScaledFontSize } from './passage-style';
import { SegmentedText } from './segmented-text';
import { useSetting } from './use-setting';

interface PassageProps extends Pick<TextProps, 'align' | 'numberOfLines' | 'testID'> {
  readonly item: Item;
  /** Overrides the reader's font size. */
  readonly fontSize?: number;
}

/** An item's words, in the reader's font, size and diacritics mode. */
export const Passage = memo(function Passage({
  item,
  fontSize,
  align = 'natural',
  ...props
}: PassageProps): ReactElement {
  const fontFamily = useSetting('fontFamily');
  const scaledFontSize = useScaledFontSize();
  const text = getItemText(item, useSetting('showDiacritics'));
  const hasLineBreaks = item.quran.length > 0 && props.numberOfLines === undefined;
  return (
    <Text
      {...props}
      align={align}
      language={detectLanguage(text, 'ar')}
      allowFontScaling={false}
      style={getPassageStyle(fontFamily, fontSize ?? scaledFontSize, hasPauseMarks(text))}
    >
      {isCustomItem(item) ? (
        text
      ) : (
        <SegmentedText text={hasLineBreaks ? breakAroundPassages(text) : text} />
      )}
    </Text>
  );
});
