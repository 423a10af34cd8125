import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme';

/** `label` is the accessible name, and says what is being waited for. */
export function Spinner({ label }: { readonly label: string }): ReactElement {
  return <ActivityIndicator accessible aria-label={label} color={useTheme().colors.accent} />;
}
