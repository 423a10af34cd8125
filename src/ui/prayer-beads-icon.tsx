import type { LucideProps } from 'lucide-react-native';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const RADIUS = 7.5;
const BEAD_COUNT = 12;
// A zero-length dash with a round cap draws one bead.
const BEAD_PATTERN = [0.01, (2 * Math.PI * RADIUS) / BEAD_COUNT - 0.01];

/** A misbaha on Lucide's 24-point grid, since Lucide has none. */
export function PrayerBeads({ size, color, ...props }: LucideProps): ReactElement {
  return (
    <Svg
      {...props}
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={color}
      strokeLinecap="round"
    >
      <Circle cx={12} cy={9.5} r={RADIUS} strokeWidth={2.9} strokeDasharray={BEAD_PATTERN} />
      <Path d="M12 17v6M12 19.5 10 22.5M12 19.5l2 3" />
    </Svg>
  );
}
