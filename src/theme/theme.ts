import { createTheme } from '@shopify/restyle';

const colors = {
  background: '#121212',
  card: '#1C1C1C',
  raised: '#262626',
  control: '#2C2C2E',
  border: '#333333',
  skeleton: '#3E3E42',
  muted: '#5A5A5E',
  outline: '#707075',

  textPrimary: '#FFFFFF',
  textSecondary: '#A1A1A6',
  textPlaceholder: '#8E8E93',
  onAccent: '#000000',

  accent: '#FFAD00',
  danger: '#FF6B52',
  success: '#3DD673',
  info: '#5AB0FF',
  violet: '#B49CFF',
  neutral: '#A1A1A6',

  // Each tone at 13% opacity, for fills.
  accentTint: '#FFAD0021',
  dangerTint: '#FF6B5221',
  successTint: '#3DD67321',
  infoTint: '#5AB0FF21',
  violetTint: '#B49CFF21',
  neutralTint: '#A1A1A621',

  // Each tone at 25% opacity, for the border of a tinted fill.
  accentBorder: '#FFAD0040',
  dangerBorder: '#FF6B5240',
  successBorder: '#3DD67340',
  infoBorder: '#5AB0FF40',
  violetBorder: '#B49CFF40',
  neutralBorder: '#A1A1A640',

  // Each tone lightened, for sentences on a tinted fill.
  accentLight: '#FFD670',
  dangerLight: '#FFB0A3',
  successLight: '#9BEBB7',
  infoLight: '#A9D5FF',
  violetLight: '#D6C9FF',
  neutralLight: '#DCDCE0',

  fire: '#D42A10',
  fireDeep: '#7A1203',

  scrim: '#00000040',
  backdrop: '#000000B3',
  backgroundClear: '#12121200',
  cardClear: '#1C1C1C00',
  tabBar: '#202022F0',
  highlight: '#FFFFFF12',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

export const theme = createTheme({
  colors,
  spacing: {
    none: 0,
    xxs: 2,
    xs: 4,
    s: 8,
    sm: 12,
    m: 16,
    l: 24,
    xl: 32,
    // Cancels the screen margin, so that a scrolling child reaches the screen's edges.
    bleed: -16,
  },
  borderRadii: { none: 0, xs: 4, s: 8, input: 14, card: 18, sheet: 28, pill: 999 },
  textVariants: {
    defaults: {
      fontFamily: 'Inter_400Regular',
      fontSize: 16,
      lineHeight: 22,
      letterSpacing: -0.2,
      color: 'textPrimary',
    },
    display: { fontFamily: 'Nunito_800ExtraBold', fontSize: 48, lineHeight: 58, letterSpacing: -1 },
    title: { fontFamily: 'Nunito_800ExtraBold', fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
    heading: {
      fontFamily: 'Nunito_800ExtraBold',
      fontSize: 22,
      lineHeight: 28,
      letterSpacing: -0.4,
    },
    subheading: { fontFamily: 'Nunito_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: 0 },
    rowTitle: { fontFamily: 'Nunito_700Bold', fontSize: 16, lineHeight: 22, letterSpacing: 0 },
    button: { fontFamily: 'Nunito_800ExtraBold', fontSize: 17, lineHeight: 22 },
    body: {},
    paragraph: { fontSize: 15, lineHeight: 22, color: 'textSecondary' },
    bodySmall: { fontSize: 14, lineHeight: 20 },
    label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
    labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
    caption: { fontSize: 13, lineHeight: 18, letterSpacing: -0.1, color: 'textSecondary' },
    tag: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
    micro: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14, color: 'textSecondary' },
  },
});

/** Below this window width, margins tighten. */
export const NARROW_WINDOW_WIDTH = 360;

/** Fixed dimensions in points. */
export const sizes = { touchTarget: 44, button: 54, input: 56 };

export type Theme = typeof theme;
export type Color = keyof Theme['colors'];

/** A status colour. Each has a `${tone}Tint` fill and a `${tone}Border`. */
export type Tone = 'accent' | 'danger' | 'success' | 'info' | 'violet' | 'neutral';
