import type { ReactElement } from 'react';
import { type TextProps, unstable_createElement, type ViewProps } from 'react-native';

/**
 * For `.web` files only. Resolves styles and ARIA props as react-native-web's View and Text do, but
 * without the responder, the layout observer and the context providers that each of those mounts.
 */
export function createDomElement(
  tag: 'div' | 'span',
  props: TextProps | ViewProps,
  isRtl: boolean,
): ReactElement {
  return unstable_createElement(tag, props, { writingDirection: isRtl ? 'rtl' : 'ltr' });
}
