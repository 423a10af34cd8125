import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

import { Page } from './page';
import { ScrollAnchor } from './scroll-anchor';

interface AnchoredPageProps {
  /** Must be empty in the first render. It then grows upwards, out of view. */
  readonly leading: ReactNode;
  readonly children: ReactNode;
}

/** A Page that opens at `children`, without waiting for the content above them. */
export function AnchoredPage({ leading, children }: AnchoredPageProps): ReactElement {
  const pageRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  return (
    <Page
      ref={pageRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
    >
      <View>{leading}</View>
      {/* The minimum height lets even short content stay at the top. */}
      <ScrollAnchor pageRef={pageRef} style={{ minHeight: viewportHeight }}>
        {children}
      </ScrollAnchor>
    </Page>
  );
}
