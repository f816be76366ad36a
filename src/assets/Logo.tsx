import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../styles/theme';

interface LogoProps {
  size: number;
  color?: string;
}

/** A "b" whose stem is the next person in the queue. Same paths as logo.svg. */
export function Logo({ size, color = colors.primary }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M13 18v14a11 11 0 1 0 11-11"
        fill="none"
        stroke={color}
        strokeWidth={7.5}
        strokeLinecap="round"
      />
      <Circle cx={13} cy={6.5} r={5} fill={colors.accent} />
    </Svg>
  );
}
