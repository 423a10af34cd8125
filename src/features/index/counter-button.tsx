import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';

/** In a narrower window, a visible label would wrap the screen's title. */
const MIN_WIDTH_FOR_LABEL = 380;

export function CounterButton(): ReactElement {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const props = {
    icon: 'PrayerBeads',
    label: t({ message: 'Counter', context: 'free counter' }),
    onPress: () => router.navigate('/counter'),
  } as const;
  if (width / fontScale < MIN_WIDTH_FOR_LABEL) return <IconButton {...props} tone="accent" />;
  return <Button {...props} variant="plain" />;
}
