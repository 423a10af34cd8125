import type { LucideProps } from 'lucide-react-native';
import { type ComponentType, memo, type ReactElement } from 'react';

import type { Tone } from './text';
import { useTheme } from './theme';

export type Glyph = ComponentType<LucideProps>;

export interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package's root bundles every icon. */
  readonly icon: Glyph;
  readonly tone?: Tone;
  readonly size?: number;
  readonly isFilled?: boolean;
  /** Mirrors an arrow or chevron in an RTL layout. */
  readonly isDirectional?: boolean;
}

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }], flexShrink: 0 };
const UPRIGHT_STYLE = { flexShrink: 0 };

export const Icon = memo(function Icon({
  icon: GlyphComponent,
  tone = 'muted',
  size = 22,
  isFilled = false,
  isDirectional = false,
}: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  return (
    <GlyphComponent
      size={size}
      color={colors[tone]}
      fill={isFilled ? colors[tone] : 'none'}
      strokeWidth={1.6}
      style={isDirectional && isRtl ? MIRRORED_STYLE : UPRIGHT_STYLE}
      aria-hidden
    />
  );
});
