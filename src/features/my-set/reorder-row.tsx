import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { type GestureResponderHandlers, Platform, View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { getItemShortName } from '@/domain/book/item-excerpt';
import { detectLanguage } from '@/domain/text/script';
import { useItemOrigin } from '@/features/common/use-item-origin';
import { useLocalization } from '@/features/common/use-localization';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { MIN_TARGET_SIZE, SPACE } from '@/ui/tokens';
import { TYPE_STYLES } from '@/ui/typography';

interface ReorderRowProps {
  readonly item: Item;
  readonly index: number;
  readonly isLast: boolean;
  readonly isDragged: boolean;
  readonly handleProps: GestureResponderHandlers;
  readonly onMove: (index: number) => void;
}

/** Every row has the same height, whatever its item. */
export function ReorderRow({
  item,
  index,
  isLast,
  isDragged,
  handleProps,
  onMove,
}: ReorderRowProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { language } = useLocalization();
  const origin = useItemOrigin(item);
  const itemName = getItemShortName(item, language);
  return (
    <View style={[styles.row, isDragged && styles.dragged]} testID={`reorder-item-${item.id}`}>
      <View {...handleProps} style={styles.handle} testID={`drag-handle-${item.id}`}>
        <Icon icon="GripVertical" />
      </View>
      <View style={styles.texts}>
        <Text language={detectLanguage(itemName, language)} numberOfLines={1} style={styles.name}>
          {itemName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {origin}
        </Text>
      </View>
      <IconButton
        icon="ArrowUp"
        size={20}
        label={t`Move up: ${itemName}`}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="ArrowDown"
        size={20}
        label={t`Move down: ${itemName}`}
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  dragged: { backgroundColor: colors.accentWash },
  handle: {
    width: MIN_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({
      web: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' } as const,
    }),
  },
  texts: { flex: 1, paddingVertical: SPACE.sm, paddingStart: SPACE.xs },
  name: { lineHeight: TYPE_STYLES.ar.body.lineHeight },
}));
