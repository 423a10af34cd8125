import glyphPaths from '@assets/generated/glyphs.json';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Tone } from './text';
import { useTheme } from './theme';

/** To add one, list it in scripts/glyphs/lucide-names.ts. */
export type Glyph = keyof typeof glyphPaths;

export interface IconProps {
  readonly icon: Glyph;
  readonly tone?: Tone;
  readonly size?: number;
  readonly isFilled?: boolean;
  /** Mirrors an arrow or chevron in an RTL layout. */
  readonly isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  icon,
  tone = 'muted',
  size = 22,
  isFilled = false,
  isDirectional = false,
}: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={isDirectional && isRtl ? styles.mirrored : styles.upright}
      aria-hidden
    >
      <Path
        d={glyphPaths[icon]}
        fill={isFilled ? colors[tone] : 'none'}
        stroke={colors[tone]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  upright: { flexShrink: 0 },
  mirrored: { flexShrink: 0, transform: [{ scaleX: -1 }] },
});
