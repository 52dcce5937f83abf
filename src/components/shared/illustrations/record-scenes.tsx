import { G, Path, Rect } from 'react-native-svg';

import { GlyphBadge, palette, Stroke } from './parts';

/** Illustrations of calendars, requests, files and reports. */
export const recordScenes = {
  calendar: (
    <>
      <G transform="rotate(-7 94 94)">
        <Rect x={40} y={42} width={110} height={106} rx={15} fill={palette.body} />
        <Path d="M40 70V57q0-15 15-15h80q15 0 15 15v13z" fill={palette.raised} />
        <Stroke d="M68 34v16M122 34v16" color={palette.accent} width={9} />
        <Stroke d="M60 90h8M90 90h8M120 90h8M60 109h8M90 109h8M60 128h8M90 128h8" width={9} />
      </G>
      <GlyphBadge glyph="clock" tone="violet" />
    </>
  ),
  approvals: (
    <>
      <G transform="rotate(-8 97 92)">
        <Rect x={52} y={30} width={90} height={122} rx={14} fill={palette.body} />
        <Rect x={78} y={22} width={40} height={19} rx={7} fill={palette.accent} />
        <Stroke d="M70 69h54M70 91h42M70 113h28" />
      </G>
      <GlyphBadge glyph="check" tone="success" />
    </>
  ),
  import: (
    <>
      <G transform="rotate(-8 95 92)">
        <Path d="M63 30h47l31 31v79q0 14-14 14H63q-14 0-14-14V44q0-14 14-14z" fill={palette.body} />
        <Path d="M110 30l31 31h-21q-10 0-10-10z" fill={palette.accent} />
        <Stroke d="M67 82h12M94 82h28M67 104h12M94 104h28M67 126h12M94 126h14" />
      </G>
      <GlyphBadge glyph="upload" tone="info" />
    </>
  ),
  reports: (
    <G transform="rotate(-6 100 96)">
      <Rect x={38} y={42} width={124} height={108} rx={15} fill={palette.body} />
      <Stroke d="M58 62h34" />
      <Rect x={54} y={110} width={17} height={24} rx={5} fill={palette.detail} />
      <Rect x={79} y={88} width={17} height={46} rx={5} fill={palette.detail} />
      <Rect x={104} y={99} width={17} height={35} rx={5} fill={palette.detail} />
      <Rect x={129} y={66} width={17} height={68} rx={5} fill={palette.accent} />
    </G>
  ),
};
