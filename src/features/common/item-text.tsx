import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { detectLanguage } from '@/domain/text/script';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';

import { Commentary } from './commentary';
import { Passage } from './passage';
import { Translation } from './translation';
import { useItemLabels } from './use-item-labels';
import { useLocalization } from './use-localization';

interface ItemTextProps {
  readonly item: Item;
  readonly align?: 'natural' | 'center';
  readonly passageFontSize?: number;
  readonly passageTestID?: string;
}

/** Everything there is to read of an item but its source. Instructions come before the words. */
export const ItemText = memo(function ItemText({
  item,
  align = 'natural',
  passageFontSize,
  passageTestID,
}: ItemTextProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { language } = useLocalization();
  const { status, name, note, virtue } = useItemLabels(item);
  const isCentered = align === 'center';
  return (
    <View style={styles.container}>
      {status && (
        <View style={[styles.status, isCentered && styles.centered]}>
          <Text variant="caption" tone="accent">
            {status}
          </Text>
        </View>
      )}
      {name && (
        <Text
          variant="label"
          tone="accent"
          align={isCentered ? 'center' : 'start'}
          language={detectLanguage(name, language)}
        >
          {name}
        </Text>
      )}
      {note && <Commentary align={align}>{note}</Commentary>}
      <Passage item={item} align={align} fontSize={passageFontSize} testID={passageTestID} />
      <Translation item={item} align={align} />
      {virtue && (
        <View style={styles.virtue}>
          <Commentary>
            <Text tone="accent">{t`Virtue:`}</Text> {virtue}
          </Commentary>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  container: { gap: SPACE.sm },
  status: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentWash,
  },
  centered: { alignSelf: 'center' },
  virtue: {
    marginTop: SPACE.xs,
    paddingStart: SPACE.md,
    borderStartWidth: 1,
    borderColor: colors.outline,
  },
}));
