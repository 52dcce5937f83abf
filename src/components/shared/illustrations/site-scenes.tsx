import { Circle, G, Path, Rect } from 'react-native-svg';

import { Figure, GlyphBadge, palette, Stroke } from './parts';

const occupants = (
  <>
    <Figure x={56} y={88} scale={0.78} color={palette.shade} />
    <Figure x={138} y={82} scale={0.78} color={palette.shade} />
    <Figure x={96} y={90} scale={1.2} color={palette.raised} />
    <Stroke d="M84 99 96 120 108 99" color={palette.shade} width={4} />
    <Rect x={87} y={117} width={18} height={22} rx={5} fill={palette.accent} />
  </>
);

/** Illustrations of doors, devices and the people who pass them. */
export const siteScenes = {
  alarms: (
    <>
      <G transform="rotate(-10 96 92)">
        <Circle cx={96} cy={136} r={13} fill={palette.accent} />
        <Rect x={89} y={28} width={14} height={20} rx={7} fill={palette.detail} />
        <Path
          d="M58 80a38 38 0 0 1 76 0c0 24 5 31 12 40q7 13-8 13H54q-15 0-8-13c7-9 12-16 12-40z"
          fill={palette.body}
        />
        <Stroke d="M74 82a22 22 0 0 1 16-23" />
      </G>
      <GlyphBadge glyph="check" tone="success" />
    </>
  ),
  events: (
    <>
      <Rect x={46} y={30} width={72} height={122} rx={16} fill={palette.body} />
      <Stroke d="M73 48h18" color={palette.accent} width={6} />
      <Stroke d="M68 80q6 9 0 18M80 73q10 16 0 32M92 66q14 23 0 46" width={6} />
      <G transform="rotate(-16 132 128)">
        <Rect x={92} y={102} width={80} height={52} rx={10} fill={palette.accent} />
        <Rect x={102} y={113} width={17} height={13} rx={4} fill={palette.glyph} />
        <Stroke d="M105 140h28M144 140h14" color={palette.glyph} width={5} />
      </G>
    </>
  ),
  occupants,
  people: (
    <>
      {occupants}
      <GlyphBadge glyph="plus" tone="info" />
    </>
  ),
  doors: (
    <>
      <Rect x={44} y={30} width={104} height={16} rx={6} fill={palette.accent} />
      <Rect x={56} y={52} width={80} height={104} rx={8} fill={palette.body} />
      <Rect x={70} y={66} width={52} height={30} rx={6} fill={palette.raised} />
      <Stroke d="M71 112h14" />
      <GlyphBadge glyph="plus" tone="info" />
    </>
  ),
  visitors: (
    <>
      <G transform="rotate(-8 94 96)">
        <Stroke d="M72 20 94 46 116 20" color={palette.raised} />
        <Rect x={52} y={48} width={84} height={110} rx={14} fill={palette.body} />
        <Rect x={80} y={39} width={28} height={18} rx={7} fill={palette.accent} />
        <Figure x={94} y={92} scale={0.56} color={palette.detail} />
        <Stroke d="M72 136h40" />
      </G>
      <GlyphBadge glyph="arrow" tone="violet" />
    </>
  ),
  devices: (
    <>
      <Stroke d="M96 84V62" />
      <Stroke d="M81 48a21 21 0 0 1 30 0M69 35a38 38 0 0 1 54 0" color={palette.accent} width={6} />
      <Rect x={36} y={84} width={120} height={56} rx={15} fill={palette.body} />
      <Circle cx={58} cy={112} r={6} fill={palette.accent} />
      <Circle cx={78} cy={112} r={6} fill={palette.detail} />
      <Circle cx={98} cy={112} r={6} fill={palette.detail} />
      <GlyphBadge glyph="plus" tone="info" />
    </>
  ),
  blocklist: (
    <>
      <G transform="rotate(-6 95 94)">
        <Path
          d="M90 29q5-2 10 0l39 14q7 3 7 10v38c0 32-20 54-47 67q-4 2-8 0c-27-13-47-35-47-67V53q0-7 7-10z"
          fill={palette.body}
        />
        <Figure x={95} y={86} scale={0.68} color={palette.detail} />
      </G>
      <GlyphBadge glyph="minus" tone="danger" />
    </>
  ),
};
