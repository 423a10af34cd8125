import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { detectLanguage } from '@/domain/text/script';
import { Text, type TextAlignment } from '@/ui/text';

import { useItemLabels } from './use-item-labels';
import { useLocalization } from './use-localization';

interface ItemSourceProps {
  readonly item: Item;
  readonly align?: TextAlignment;
}

export const ItemSource = memo(function ItemSource({ item, align }: ItemSourceProps): ReactElement {
  const { language } = useLocalization();
  return (
    <View>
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
