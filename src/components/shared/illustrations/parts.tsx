import { Circle, G, Path } from 'react-native-svg';

import { theme, type Tone } from '@/theme/theme';

/** The greys of an illustration from back to front, and its accent. */
export const palette = {
  backdrop: '#1F1F1F',
  shade: '#292929',
  body: '#363636',
  raised: '#454547',
  detail: '#5E5E62',
  accent: theme.colors.accent,
  glyph: theme.colors.background,
};

const GLYPH_PATHS = {
  check: 'M-12 1 -3 10 13 -9',
  plus: 'M-11 0H11M0 -11V11',
  minus: 'M-12 0H12',
  cross: 'M-9 -9 9 9M9 -9 -9 9',
  alert: 'M0 -13V2M0 13v.1',
  upload: 'M0 12V-11M-10 -2 0 -12 10 -2',
  clock: 'M-1 -13V1L9 8',
  arrow: 'M-12 0H11M2 -10 12 0 2 10',
};

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
}

/** A line with round ends. */
export function Stroke({ d, color = palette.detail, width = 7 }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The coloured disc at the lower right of an illustration. */
export function GlyphBadge({ glyph, tone }: { glyph: keyof typeof GLYPH_PATHS; tone: Tone }) {
  return (
    <G transform="translate(144 133)">
      <Circle r={27} fill={theme.colors[tone]} />
      <Stroke d={GLYPH_PATHS[glyph]} color={palette.glyph} />
    </G>
  );
}

interface FigureProps {
  x: number;
  y: number;
  scale: number;
  color: string;
}

/** A head and shoulders, with the neck at (`x`, `y`). */
export function Figure({ x, y, scale, color }: FigureProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Circle cy={-22} r={19} />
      <Path d="M-34 38a34 34 0 0 1 68 0q0 8-8 8h-52q-8 0-8-8z" />
    </G>
  );
}
