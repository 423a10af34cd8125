import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { hideToast } from '@/ui/toast';

import { renderTabInBoundary } from './error-boundary';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabInBoundary}
      screenListeners={{ blur: hideToast }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
