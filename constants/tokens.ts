import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  canvas: '#EFEEEC',
  surface: '#FFFFFF',
  fill: '#F5F4F2',
  divider: '#E6E4E1',
  /** The border of an unchecked control, at 3:1 against `surface`. */
  outline: '#8F8C88',
  handle: '#CFCCC8',
  text: '#1A1A1A',
  textSecondary: '#666666',
  primary: '#D24000',
  onPrimary: '#FFFFFF',
  primaryTint: '#FFF1E8',
  primaryText: '#B33600',
  successTint: '#E8F5E9',
  successText: '#256D2A',
  warningTint: '#FFF3E0',
  warningText: '#7A4100',
  errorTint: '#FFEBEE',
  errorText: '#B3261E',
  inverseSurface: '#1A1A1A',
  inverseText: '#F5F3F0',
  inversePrimary: '#FFB380',
  /** For the logo and illustrations, never under text. */
  brand: '#FF6B00',
  mintTint: '#E3F1E4',
  yellowTint: '#FFF0C9',
  pinkTint: '#FFE0E0',
  peachTint: '#FFE2D1',
  blueTint: '#E1EEF8',
  pressed: 'rgba(26, 26, 26, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.52)',
  transparent: 'rgba(0, 0, 0, 0)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: '#0E0E0E',
  surface: '#1E1D1C',
  fill: '#2C2A28',
  divider: '#383532',
  outline: '#85807A',
  handle: '#57534E',
  text: '#F5F3F0',
  textSecondary: '#ABA6A0',
  primary: '#FF7A1F',
  onPrimary: '#1A1A1A',
  primaryTint: '#3A2314',
  primaryText: '#FFB380',
  successTint: '#1C3020',
  successText: '#81C784',
  warningTint: '#3A2A10',
  warningText: '#FFCC80',
  errorTint: '#3D1A18',
  errorText: '#FF9A92',
  inverseSurface: '#F5F3F0',
  inverseText: '#1A1A1A',
  inversePrimary: '#B33600',
  brand: '#FF6B00',
  mintTint: '#233527',
  yellowTint: '#3D3318',
  pinkTint: '#402628',
  peachTint: '#422A1B',
  blueTint: '#1F303D',
  pressed: 'rgba(245, 243, 240, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  transparent: 'rgba(0, 0, 0, 0)',
};

/** The background and foreground of a tag, banner or icon circle. */
export const TONES = {
  neutral: { background: 'fill', foreground: 'textSecondary' },
  primary: { background: 'primaryTint', foreground: 'primaryText' },
  success: { background: 'successTint', foreground: 'successText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  error: { background: 'errorTint', foreground: 'errorText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = {
  block: 28,
  photo: 20,
  control: 16,
  thumbnail: 12,
  tag: 8,
  pill: 999,
} as const;

export const SIZES = { button: 56, field: 48, touchTarget: 44, chip: 38 } as const;

export const DURATIONS_MS = { fast: 150, medium: 220, slow: 300 } as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  bar: '0 -4px 16px rgba(0, 0, 0, 0.07)',
  floating: '0 2px 10px rgba(0, 0, 0, 0.18)',
} as const;

/** Each weight is its own family, so a style sets `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

const { medium, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Four tab labels fit a 320-point screen up to this text scale. */
export const MAX_TAB_LABEL_SCALE = 1.3;
