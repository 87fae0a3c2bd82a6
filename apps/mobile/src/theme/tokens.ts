/** Every colour, size and radius of the app. Tailwind reads this file too, so it imports nothing. */

const palette = {
  white: '#FFFFFF',
  grey50: '#F3F4F5',
  grey75: '#F2F2F4',
  grey100: '#E4E5E8',
  grey200: '#D3D5DA',
  grey400: '#A9ABB1',
  grey600: '#5B5E64',
  grey650: '#4B4E55',
  grey700: '#3A3C41',
  grey800: '#2A2B2F',
  grey850: '#1F2023',
  grey900: '#1A1A1A',
  grey950: '#161719',
  green50: '#EAF6EF',
  green300: '#72D3A2',
  green400: '#4FC48A',
  green600: '#147D4F',
  green700: '#0E6540',
  green900: '#12301F',
  green950: '#08210F',
  red50: '#FDEEEB',
  red400: '#FF7A62',
  red600: '#C6331F',
  red900: '#3A1B15',
  amber50: '#FFF5DF',
  amber400: '#F0BE5A',
  amber700: '#8A5A00',
  amber900: '#352A10',
  shade: '#00000080',
};

const light = {
  page: palette.white,
  raised: palette.white,
  sunken: palette.grey50,
  hairline: palette.grey100,
  ink: palette.grey900,
  'soft-ink': palette.grey600,
  guide: palette.grey200,
  accent: palette.green600,
  'accent-pressed': palette.green700,
  'accent-tint': palette.green50,
  'on-accent': palette.white,
  bar: palette.green600,
  'on-bar': palette.white,
  wrong: palette.red600,
  'wrong-tint': palette.red50,
  fading: palette.amber700,
  'fading-tint': palette.amber50,
  knob: palette.white,
  veil: palette.shade,
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

const dark: Colors = {
  page: palette.grey950,
  raised: palette.grey850,
  sunken: palette.grey800,
  hairline: palette.grey700,
  ink: palette.grey75,
  'soft-ink': palette.grey400,
  guide: palette.grey650,
  accent: palette.green400,
  'accent-pressed': palette.green300,
  'accent-tint': palette.green900,
  'on-accent': palette.green950,
  bar: palette.green900,
  'on-bar': palette.grey75,
  wrong: palette.red400,
  'wrong-tint': palette.red900,
  fading: palette.amber400,
  'fading-tint': palette.amber900,
  knob: palette.white,
  veil: palette.shade,
};

export const roles = { light, dark };

/** Each weight is a family of its own, named as its file is: that works on both platforms. */
export const fonts = {
  regular: 'PretendardJP-Regular',
  semibold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
};

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  headline: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  japanese: { fontFamily: fonts.regular, fontSize: 19, lineHeight: 26 },
  prose: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  furigana: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 12 },
};

export type TypeStyle = keyof typeof typeScale;

/** Keyed as Tailwind counts, in fours: `p-4` is the gutter of 16, `gap-5` the 20 between sections. */
export const space = {
  0: 0,
  0.5: 2,
  1: 4,
  2: 8,
  3: 12,
  4: 16,
  5: 20,
  6: 24,
  8: 32,
  10: 40,
  12: 48,
};

export const radii = { slot: 4, field: 8, button: 12, card: 16, sheet: 24, full: 9999 };

export const sizes = {
  /** The least that a finger is asked to hit. */
  target: 44,
  button: 52,
  row: 56,
  meter: 6,
  line: typeScale.japanese.lineHeight,
  /** The widest that content grows on a tablet. */
  readable: 680,
  sheet: 520,
  canvas: 640,
  /** The least width of a cell in a grid of characters. */
  tile: 76,
  /** The narrowest that text is squeezed before its neighbours wrap below it. */
  column: 120,
};

export const iconSizes = { small: 18, regular: 20, large: 24, hero: 32 };

export const glyphSizes = { inline: 32, row: 40, tile: 44, thumbnail: 64, page: 144 };

export const motion = {
  pressScale: 0.97,
  glimpseMs: 50,
  quickMs: 120,
  calmMs: 260,
  verdictMs: 1200,
  doubleTapMs: 400,
};

/** In the units of a character's box, which is 109 wide. */
export const lineWidths = { ink: 4, glyph: 4.8, underlay: 9, rule: 0.35 };

/** A stroke's number and the dot where it starts, in the same units. */
export const guideMarks = { number: 5, numberOnPage: 7, dot: 2.8, fadedOpacity: 0.4 };

export const pitchPicture = { beat: 30, height: 30, high: 6, low: 22, dot: 3.5, line: 1.5 };
