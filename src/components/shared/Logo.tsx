import Svg, { Circle, Rect } from 'react-native-svg';

import { theme, type Color } from '@/theme/theme';

import { Box } from './Box';

interface LogoProps {
  size?: number;
  color?: Color;
}

/** The Lintel mark: a beam on two posts with a dot between them. */
export function Logo({ size = 64, color = 'accent' }: LogoProps) {
  return (
    <Box accessible role="img" aria-label="Lintel" width={size} height={size}>
      <Svg width={size} height={size} viewBox="0 0 64 64" fill={theme.colors[color]}>
        <Rect x={5} y={8} width={54} height={12} rx={4} />
        <Rect x={12} y={24} width={11} height={33} rx={4} />
        <Rect x={41} y={24} width={11} height={33} rx={4} />
        <Circle cx={32} cy={40} r={4} />
      </Svg>
    </Box>
  );
}
