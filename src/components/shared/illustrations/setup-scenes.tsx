import { G, Rect } from 'react-native-svg';

import { GlyphBadge, palette, Stroke } from './parts';

/** Illustrations of what an administrator sets up. */
export const setupScenes = {
  sites: (
    <>
      <Rect x={106} y={72} width={46} height={84} rx={8} fill={palette.shade} />
      <Rect x={48} y={44} width={72} height={112} rx={8} fill={palette.body} />
      <Rect x={42} y={28} width={84} height={12} rx={6} fill={palette.accent} />
      <Stroke d="M66 66h9M93 66h9M66 86h9M93 86h9M66 106h9M93 106h9" />
      <Stroke d="M132 90h7" color={palette.raised} />
      <Rect x={73} y={126} width={22} height={30} rx={5} fill={palette.raised} />
      <GlyphBadge glyph="plus" tone="info" />
    </>
  ),
  cards: (
    <>
      <G transform="rotate(8 104 76)">
        <Rect x={52} y={42} width={104} height={68} rx={12} fill={palette.shade} />
      </G>
      <G transform="rotate(-10 92 102)">
        <Rect x={34} y={66} width={116} height={74} rx={12} fill={palette.body} />
        <Rect x={48} y={82} width={24} height={18} rx={5} fill={palette.accent} />
        <Stroke d="M52 122h44M88 91h42" />
      </G>
      <GlyphBadge glyph="check" tone="success" />
    </>
  ),
};
