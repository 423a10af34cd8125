import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ChapterWarmUp } from '@/features/chapter/chapter-warm-up';
import { hideToast } from '@/ui/toast';

import { DeferredAppearance } from './deferred-appearance';
import { ErrorBoundary, renderTabInBoundary } from './error-boundary';
import { TabBar } from './tab-bar';

// In a browser the bar comes first in the Tab order, ahead of the Index's long list. Its `order`
// style still draws it at the bottom.
const TAB_BAR_POSITION = Platform.OS === 'web' ? 'top' : 'bottom';

export function TabsLayout(): ReactElement {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: TAB_BAR_POSITION }}
        screenLayout={(props) => (
          <DeferredAppearance>{renderTabInBoundary(props)}</DeferredAppearance>
        )}
        screenListeners={{ blur: hideToast }}
        tabBar={(props) => <TabBar {...props} />}
      />
      <ErrorBoundary isSilent>
        <ChapterWarmUp />
      </ErrorBoundary>
    </>
  );
}
