import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isCustomItem, type Item } from '@/domain/book/item';
import { useServices } from '@/features/common/services-context';
import { TargetForm } from '@/features/common/target-form';
import { useLocalization } from '@/features/common/use-localization';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

interface RepeatSheetProps {
  /** An item of the set, whose `repeat` is the reader's count. */
  readonly item: Item;
  readonly onClose: () => void;
}

export function RepeatSheet({ item, onClose }: RepeatSheetProps): ReactElement {
  const { t } = useLingui();
  const { library, personalSet } = useServices();
  const { formatNumber } = useLocalization();
  const bookItem = isCustomItem(item) ? undefined : library.getItem(item.id);
  const bookCount = bookItem && formatNumber(bookItem.repeat);
  return (
    <Sheet title={t`Change the count`} onClose={onClose}>
      {bookCount !== undefined && (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t`The book’s count is ${bookCount}. Yours applies only in this set.`}
        </Text>
      )}
      <TargetForm
        label={t`Times to repeat`}
        initialTarget={item.repeat}
        onSave={(repeat) => personalSet.setRepeat(item.id, repeat).then(onClose)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.md },
});
