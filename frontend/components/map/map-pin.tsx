import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAP_COLORS } from '@/constants/map-colors';
import { useTheme } from '@/contexts/theme';

export const PIN_HEIGHT = 36;

/** Twice as high as the pin, so that centring it on a point puts the pin's tip there. */
export function MapPin(): ReactNode {
  const { destination, pinOutline } = MAP_COLORS[useTheme().scheme];
  return (
    <Svg width={28} height={2 * PIN_HEIGHT}>
      <Path
        d="M14,36C9,28 1,23 1,14a13,13 0 0 1 26,0C27,23 19,28 14,36Z"
        fill={destination}
        stroke={pinOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={14} r={4.5} fill={pinOutline} />
    </Svg>
  );
}
