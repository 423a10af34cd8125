import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { getItemShortName } from '@/domain/book/item-excerpt';
import { ItemRow } from '@/features/common/item-row';
import { useLocalization } from '@/features/common/use-localization';
import { IconButton } from '@/ui/icon-button';
import { SwipeToRemove } from '@/ui/swipe-to-remove';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useSetItemRemover } from './use-set-item-remover';

interface SetRowProps {
  readonly item: Item;
  readonly onEditRepeat: (item: Item) => void;
}

export const SetRow = memo(function SetRow({ item, onEditRepeat }: SetRowProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { language, formatNumber } = useLocalization();
  const itemName = getItemShortName(item, language);
  const formattedCount = formatNumber(item.repeat);
  const removeItem = useSetItemRemover(item.id);

  return (
    <SwipeToRemove onRemove={removeItem}>
      <ItemRow item={item} testID={`set-item-${item.id}`}>
        <Touchable
          aria-label={t`×${formattedCount}, change the count: ${itemName}`}
          pressEffect="fade"
          onPress={() => onEditRepeat(item)}
          style={styles.repeatButton}
          testID={`set-repeat-${item.id}`}
        >
          <View style={styles.repeatBox}>
            <Text variant="label" tone="accent" align="center">
              ×{formattedCount}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="CircleMinus"
          size={20}
          label={t`Remove from my daily set: ${itemName}`}
          onPress={() => void removeItem()}
        />
      </ItemRow>
    </SwipeToRemove>
  );
});

const useStyles = createStyles((colors) => ({
  repeatButton: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'flex-end',
  },
  repeatBox: {
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
