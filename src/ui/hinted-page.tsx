import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Page } from './page';
import { createStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

interface ScrollMetrics {
  readonly offset: number;
  readonly viewportHeight: number;
  readonly contentHeight: number;
}

/** A Page that shows an arrow while there is more below, since a text cut between lines looks whole. */
export function HintedPage(props: ComponentProps<typeof Page>): ReactElement {
  const styles = useStyles();
  const [hasMore, setHasMore] = useState(false);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });

  const updateMetrics = (changes: Partial<ScrollMetrics>): void => {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    setHasMore(contentHeight - offset - viewportHeight > SPACE.xl);
  };

  return (
    <View style={styles.container}>
      <Page
        {...props}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      />
      {hasMore && (
        <View style={styles.hint} testID="scroll-hint">
          <Icon icon="ChevronDown" tone="onAccentFill" size={16} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  hint: {
    position: 'absolute',
    end: 2,
    bottom: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentFill,
  },
}));
