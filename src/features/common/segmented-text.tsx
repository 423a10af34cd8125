import type { ReactNode } from 'react';

import { splitTextSegments } from '@/domain/book/text-segments';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';

/** The children of a Text that shows book text: slots and verse numbers stand apart. */
export function SegmentedText({ text }: { readonly text: string }): ReactNode {
  const styles = useStyles();
  return splitTextSegments(text).map((segment, index) =>
    segment.kind === 'words' ? (
      segment.text
    ) : (
      <Text key={index} tone="accent" style={segment.kind === 'slot' && styles.slot}>
        {segment.text}
      </Text>
    ),
  );
}

const useStyles = createStyles((colors) => ({
  slot: { backgroundColor: colors.accentWash },
}));
