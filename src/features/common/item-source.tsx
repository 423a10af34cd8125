import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Item } from '@/domain/book/item';
import { detectLanguage } from '@/domain/text/script';
import { Text, type TextAlignment } from '@/ui/text';

import { useItemLabels } from './use-item-labels';
import { useLocalization } from './use-localization';

interface ItemSourceProps {
  readonly item: Item;
  readonly align?: TextAlignment;
  readonly style?: StyleProp<ViewStyle>;
}

export const ItemSource = memo(function ItemSource({
  item,
  align,
  style,
}: ItemSourceProps): ReactElement {
  const { language } = useLocalization();
  return (
    <View style={style}>
      {useItemLabels(item).sources.map((source) => (
        <Text
          key={source}
          variant="caption"
          tone="muted"
          align={align}
          language={detectLanguage(source, language)}
        >
          {source}
        </Text>
      ))}
    </View>
  );
});
