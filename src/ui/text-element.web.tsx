import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { createDomElement } from './create-dom-element';
import { useTheme } from './theme';

function omitNativeProps(props: TextProps): TextProps {
  const { accessibilityLanguage, allowFontScaling, maxFontSizeMultiplier, ...domProps } = props;
  return domProps;
}

export function InlineElement(props: TextProps): ReactElement {
  return createDomElement('span', omitNativeProps(props), useTheme().isRtl);
}

export function ParagraphElement({ numberOfLines, ...props }: TextProps): ReactElement {
  const { isRtl } = useTheme();
  if (numberOfLines !== undefined) return <Text {...props} numberOfLines={numberOfLines} />;
  const style = [styles.paragraph, props.style];
  return createDomElement('div', { ...omitNativeProps(props), style }, isRtl);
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
