import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/ui/text';

import { getCommentaryStyle, useScaledFontSize } from './passage-style';
import { useLocalization } from './use-localization';

/** Text that accompanies a passage and follows its size. */
export function Commentary({ style, ...props }: TextProps): ReactElement {
  const { language } = useLocalization();
  const sizeStyle = getCommentaryStyle(useScaledFontSize(), props.language ?? language);
  return (
    <Text
      tone="muted"
      align="natural"
      {...props}
      allowFontScaling={false}
      style={[sizeStyle, style]}
    />
  );
}
