import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { hideToast } from '@/ui/toast';

import { renderInBoundary } from './error-boundary';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderInBoundary}
      screenListeners={{ blur: hideToast }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
