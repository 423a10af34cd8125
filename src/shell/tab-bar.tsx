import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { memoizeControl } from '@/ui/memoize-control';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { COLUMN_STYLE, MIN_TARGET_SIZE, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsShortLandscape } from '@/ui/use-is-short-landscape';

import { ReadOnlyNotice } from './read-only-notice';

const TABS = [
  { routeName: 'index', icon: 'BookOpen', label: msg`Index` },
  { routeName: 'favourites', icon: 'Star', label: msg`Favourites` },
  { routeName: 'reminders', icon: 'Bell', label: msg`Reminders` },
  { routeName: 'settings', icon: 'Settings', label: msg`Settings` },
] as const;

interface TabProps {
  readonly tab: (typeof TABS)[number];
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

const Tab = memoizeControl(function Tab({ tab, isSelected, onPress }: TabProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const isShortLandscape = useIsShortLandscape();
  const isTextScaled = useWindowDimensions().fontScale > 1;
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, !isTextScaled && styles.equalTab, isShortLandscape && styles.inlineTab]}
      testID={`tab-${tab.routeName}`}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon icon={tab.icon} tone={tone} />
      <Text variant="caption" tone={tone} align="center" maxFontSizeMultiplier={1.15}>
        {i18n._(tab.label)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];

  const selectTab = (routeName: string): void => {
    if (routeName !== selectedRoute?.name) return navigation.navigate(routeName);
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ReadOnlyNotice />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.routeName}
            tab={tab}
            isSelected={tab.routeName === selectedRoute?.name}
            onPress={() => selectTab(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
    ...Platform.select({ web: { order: 1 } }),
  },
  tabs: { ...COLUMN_STYLE, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACE.xs,
  },
  // A scaled label may need more than an equal share of the width.
  equalTab: { flexBasis: 0 },
  inlineTab: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: SPACE.sm, paddingTop: 0 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 40,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
