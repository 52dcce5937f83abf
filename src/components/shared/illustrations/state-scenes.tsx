import { Circle, G, Path, Rect } from 'react-native-svg';

import { GlyphBadge, palette, Stroke } from './parts';

/** Illustrations of the states that any list can be in. */
export const stateScenes = {
  noMatches: (
    <>
      <G transform="rotate(-8 90 90)">
        <Rect x={44} y={32} width={90} height={116} rx={14} fill={palette.body} />
        <Stroke d="M62 58h52M62 80h28M62 102h16" />
      </G>
      <Stroke d="M143 132l18 19" color={palette.accent} width={12} />
      <Circle
        cx={122}
        cy={109}
        r={29}
        fill={palette.shade}
        stroke={palette.accent}
        strokeWidth={8}
      />
      <Stroke d="M107 108a15 15 0 0 1 13-14" width={5} />
    </>
  ),
  offline: (
    <>
      <Path d="M60 132a29 29 0 0 1-4-58 42 42 0 0 1 81-4 31 31 0 0 1 0 62z" fill={palette.body} />
      <Stroke d="M70 86a37 37 0 0 1 52 0M82 100a20 20 0 0 1 28 0" />
      <Circle cx={96} cy={114} r={5} fill={palette.detail} />
      <GlyphBadge glyph="cross" tone="accent" />
    </>
  ),
  error: (
    <>
      <Rect x={40} y={100} width={112} height={46} rx={13} fill={palette.body} />
      <Circle cx={61} cy={123} r={6} fill={palette.detail} />
      <Stroke d="M82 123h26" />
      <G transform="rotate(-9 96 66)">
        <Rect x={40} y={41} width={112} height={46} rx={13} fill={palette.body} />
        <Circle cx={61} cy={64} r={6} fill={palette.accent} />
        <Stroke d="M82 64h48" />
      </G>
      <GlyphBadge glyph="alert" tone="danger" />
    </>
  ),
};
