// react-native-web's Text adds a responder, a layout observer and two context providers to every
// text. No text of this app needs them.
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, unstable_createElement } from 'react-native';

import { useTheme } from './theme';

function createDomElement(tag: 'div' | 'span', props: TextProps, isRtl: boolean): ReactElement {
  const { accessibilityLanguage, allowFontScaling, maxFontSizeMultiplier, ...domProps } = props;
  return unstable_createElement(tag, domProps, { writingDirection: isRtl ? 'rtl' : 'ltr' });
}

export function InlineElement(props: TextProps): ReactElement {
  return createDomElement('span', props, useTheme().isRtl);
}

export function ParagraphElement({ numberOfLines, ...props }: TextProps): ReactElement {
  const { isRtl } = useTheme();
  if (numberOfLines !== undefined) return <Text {...props} numberOfLines={numberOfLines} />;
  return createDomElement('div', { ...props, style: [styles.paragraph, props.style] }, isRtl);
}

const styles = StyleSheet.create({
  paragraph: {
    boxSizing: 'border-box',
    // These two undo the browser's styles for a heading.
    margin: 0,
    fontWeight: 'normal',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
});
