import type { ReactElement } from 'react';

import type { Chapter } from '@/domain/book/book';
import { useLocalization } from '@/features/common/use-localization';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { createStyles } from '@/ui/theme';

interface PickerChapterRowProps {
  readonly chapter: Chapter;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

export function PickerChapterRow({
  chapter,
  isExpanded,
  onPress,
}: PickerChapterRowProps): ReactElement {
  const styles = useStyles();
  const { getChapterTitle } = useLocalization();
  return (
    <Row
      title={getChapterTitle(chapter)}
      aria-expanded={isExpanded}
      accessory={<Icon icon={isExpanded ? 'ChevronUp' : 'ChevronDown'} size={18} />}
      onPress={onPress}
      style={styles.row}
      testID={`picker-chapter-${chapter.id}`}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
}));
