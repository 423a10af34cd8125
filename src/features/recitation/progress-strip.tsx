import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { isItemComplete, isRequired } from '@/domain/practice/completion';
import type { Progress } from '@/domain/practice/recitation';
import { useLocalization } from '@/features/common/use-localization';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from '@/ui/tokens';

// A longer recitation shows its segments a page at a time.
const MAX_SEGMENT_COUNT = 30;

type SegmentState = 'complete' | 'current' | 'skipped' | 'upcoming';

interface ProgressStripProps {
  readonly progress: Progress;
  readonly index: number;
}

const Segment = memo(function Segment({ state }: { readonly state: SegmentState }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.segment, styles[state]]} testID={`segment-${state}`} />;
});

export function ProgressStrip({ progress, index }: ProgressStripProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  const position = formatNumber(index + 1);
  const total = formatNumber(progress.items.length);
  const firstIndex = index - (index % MAX_SEGMENT_COUNT);

  const getState = (item: Item, itemIndex: number): SegmentState => {
    if (itemIndex === index) return 'current';
    if (isItemComplete(item, progress.counts)) return 'complete';
    return itemIndex < index && isRequired(item) ? 'skipped' : 'upcoming';
  };

  return (
    <View style={styles.strip}>
      <View style={styles.segments}>
        {progress.items.slice(firstIndex, firstIndex + MAX_SEGMENT_COUNT).map((item, offset) => (
          <Segment key={item.id} state={getState(item, firstIndex + offset)} />
        ))}
      </View>
      <Text
        variant="caption"
        tone="muted"
        align="end"
        style={styles.position}
        testID="recite-position"
      >
        {t`${position} of ${total}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACE.sm,
  },
  segments: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { flex: 1, height: 4, borderRadius: 1 },
  complete: { backgroundColor: colors.accent },
  current: { height: 10, backgroundColor: colors.accent },
  skipped: { height: 6, borderWidth: 1, borderColor: colors.outline },
  upcoming: { backgroundColor: colors.rule },
  position: { minWidth: 60 },
}));
