import { memo, type ReactElement } from 'react';

import type { Item } from '@/domain/book/item';
import { ItemSummary } from '@/features/common/item-summary';
import { useServices } from '@/features/common/services-context';
import { useSelector } from '@/features/common/use-observable';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Icon } from '@/ui/icon';
import { createStyles } from '@/ui/theme';
import { hideToast } from '@/ui/toast';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useSetItemRemover } from './use-set-item-remover';

export const PickerItemRow = memo(function PickerItemRow({
  item,
}: {
  readonly item: Item;
}): ReactElement {
  const styles = useStyles();
  const { personalSet } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const removeItem = useSetItemRemover(item.id);
  const isInSet = useSelector(personalSet.byItemId, (entries) => entries.has(item.id));
  const addItem = (): Promise<void> => personalSet.addItem(item).then(hideToast, handleSaveFailure);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInSet}
      onPress={() => void (isInSet ? removeItem() : addItem())}
      style={[styles.row, isInSet && styles.selected]}
      testID={`picker-item-${item.id}`}
    >
      <Icon icon={isInSet ? 'SquareCheck' : 'Square'} tone={isInSet ? 'accent' : 'muted'} />
      <ItemSummary item={item} />
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.accentWash },
}));
