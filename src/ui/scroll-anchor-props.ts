import type { RefObject } from 'react';
import type { ScrollView, ViewProps } from 'react-native';

export interface ScrollAnchorProps extends Pick<ViewProps, 'style' | 'children'> {
  readonly pageRef: RefObject<ScrollView | null>;
}
