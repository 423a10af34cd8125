import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { type FocusEffect, runWhileFocused } from './run-while-focused';

/** Like expo-router's `useFocusEffect`, which renders each screen twice before it is painted. */
export function useEffectWhileFocused(effect: FocusEffect): void {
  const navigation = useNavigation();
  useEffect(() => runWhileFocused(navigation, effect), [navigation, effect]);
}
