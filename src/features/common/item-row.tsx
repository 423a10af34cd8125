import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { ItemSummary } from './item-summary';
import { openItem } from './open-item';

interface ItemRowProps {
  readonly item: Item;
  readonly caption?: string;
  readonly testID: string;
  /** Buttons, stacked at the end of the row. */
  readonly children?: ReactNode;
}

/** A list row that opens its item. */
export function ItemRow({ item, caption, testID, children }: ItemRowProps): ReactElement {
  const styles = useStyles();
  const hasButtons = children !== undefined;
  return (
    <View style={styles.row} testID={testID}>
      <Touchable
        onPress={() => openItem(item)}
        style={[styles.content, hasButtons && styles.besideButtons]}
      >
        <ItemSummary item={item} caption={caption} />
      </Touchable>
      {hasButtons && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: PAGE_MARGIN,
    paddingEnd: PAGE_MARGIN,
    paddingVertical: SPACE.md,
  },
  besideButtons: { paddingEnd: SPACE.sm },
  buttons: { alignItems: 'center', justifyContent: 'center', paddingEnd: SPACE.md },
}));
