/**
 * Lissom's design tokens. She uses the app at arm's length or from the floor, so type is
 * large, targets are generous, and one colour means "do this". See LOOK.md.
 */
const light = {
  primary: '#1F6F66',
  primarySoft: '#E1F0EC',
  /** Streaks and "get ready". Never an action. */
  accent: '#A8552F',
  danger: '#A82A22',
  dangerSoft: '#FBE9E6',
  /** Text on primary, accent and danger. */
  onFill: '#FFFFFF',
  ground: '#FAF8F4',
  surface: '#FFFFFF',
  /** Behind the figure. */
  stage: '#F6F0E6',
  /** Tags, and the unfilled part of a ring or bar. */
  muted: '#ECE8E0',
  divider: '#E4DFD5',
  /** The edge of a field or an unchosen control: 3:1 against ground and surface. */
  outline: '#848C89',
  text: '#1E2827',
  textSecondary: '#56615F',
  scrim: 'rgba(14, 22, 21, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  primary: '#7FD1C3',
  primarySoft: '#1E3B37',
  accent: '#F0A67E',
  danger: '#FFA59B',
  dangerSoft: '#42221F',
  onFill: '#0D211E',
  ground: '#121817',
  surface: '#1D2524',
  stage: '#3A4543',
  muted: '#2C3634',
  divider: '#303A38',
  outline: '#7D8986',
  text: '#F1EFE9',
  textSecondary: '#B4BEBB',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The Player in bed, whatever the system's scheme: near black, dim and with little blue. */
const night: Colors = {
  primary: '#A8875F',
  primarySoft: '#1C150E',
  accent: '#B07C5C',
  danger: '#C4756B',
  dangerSoft: '#20100E',
  onFill: '#050403',
  ground: '#050403',
  surface: '#100D0A',
  stage: '#14110E',
  muted: '#211B15',
  divider: '#211B15',
  outline: '#6E6358',
  text: '#B3A696',
  textSecondary: '#928677',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const palettes = { light, dark, night };
export type Scheme = keyof typeof palettes;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const corners = { sm: 10, md: 16, lg: 22, pill: 999 } as const;

/** Any target suits a thumb; the main action can be hit mid-stretch. */
export const targetSize = { min: 48, main: 64 } as const;

/** On a tablet, lines stay short enough to read. */
export const COLUMN_WIDTH = 640;

/** The centred, padded column that a screen's content stands in. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  paddingHorizontal: spacing.xl,
} as const;

/** Body text is 29 pt at this scale, the largest that every layout holds. */
export const MAX_TEXT_SCALE = 1.6;

export const cardShadow = '0 1px 3px rgba(30, 40, 39, 0.1)';

/** One family a weight: Android picks a font by its file name. */
export const fonts = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const typography = {
  /** The Player's count in its far view, read across a room. */
  farCount: { fontFamily: fonts.bold, fontSize: 144, lineHeight: 144 },
  /** The Player's count, read from two metres. */
  count: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 52 },
  /** A tab's title. */
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  action: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 25 },
  emphasis: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  /** Tags and tab names. Nothing is smaller. */
  small: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
} as const;

export type TextPreset = keyof typeof typography;

/**
 * We scale text ourselves, in place of `allowFontScaling`, so that it and the layouts that
 * make room for it follow one number on every platform.
 */
export function typeStyle(
  preset: TextPreset,
  scale: number
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { fontFamily, fontSize, lineHeight } = typography[preset];
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
