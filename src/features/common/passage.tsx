import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getItemText, isCustomItem, type Item } from '@/domain/book/item';
import { breakAroundPassages } from '@/domain/book/text-segments';
import { hasPauseMarks } from '@/domain/text/diacritics';
import { splitDirectionBlocks } from '@/domain/text/direction-blocks';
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

// At one font size, Latin letters look much larger than Arabic ones.
const LATIN_SIZE_RATIO = 0.8;

/** An item's words, in the reader's font, size and diacritics mode. */
export const Passage = memo(function Passage({
  item,
  fontSize,
  align = 'natural',
  numberOfLines,
  testID,
}: PassageProps): ReactElement {
  const fontFamily = useSetting('fontFamily');
  const scaledFontSize = useScaledFontSize();
  const text = getItemText(item, useSetting('showDiacritics'));
  const isWhole = numberOfLines === undefined;

  const getTextProps = (block: string): TextProps => {
    const language = detectLanguage(block, 'ar');
    const size = (fontSize ?? scaledFontSize) * (language === 'ar' ? 1 : LATIN_SIZE_RATIO);
    const style = getPassageStyle(fontFamily, Math.round(size), hasPauseMarks(block));
    return { align, language, allowFontScaling: false, style };
  };

  // A custom item may mix Arabic lines with others, and a Text has only one direction.
  if (isCustomItem(item) && isWhole) {
    return (
      <View testID={testID}>
        {splitDirectionBlocks(text).map((block, index) => (
          <Text key={index} {...getTextProps(block)}>
            {block}
          </Text>
        ))}
      </View>
    );
  }

  const hasLineBreaks = item.quran.length > 0 && isWhole;
  return (
    <Text {...getTextProps(text)} numberOfLines={numberOfLines} testID={testID}>
      {isCustomItem(item) ? (
        text
      ) : (
        <SegmentedText text={hasLineBreaks ? breakAroundPassages(text) : text} />
      )}
    </Text>
  );
});
