import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScrollAnchorProps } from './scroll-anchor-props';

/** On a phone, the page's `maintainVisibleContentPosition` keeps this view still. */
export function ScrollAnchor({ style, children }: ScrollAnchorProps): ReactElement {
  return <View style={style}>{children}</View>;
}
