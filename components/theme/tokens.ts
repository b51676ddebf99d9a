/** The design tokens of LOOK.md. */

const light = {
  background: '#EDF3FA',
  surface: '#FBFDFF',
  raised: '#D3E3F5',
  text: '#0B2A52',
  muted: '#3F5D85',
  line: '#5F84B3',
  hairline: '#BCD0E8',
  danger: '#B3261E',
  success: '#14663F',
  pressed: '#BCD0E8',
  scrim: '#0B2A5299',
};

const dark: typeof light = {
  background: '#0A2140',
  surface: '#10305A',
  raised: '#1B4577',
  text: '#F1F7FF',
  muted: '#AECBEC',
  line: '#5E9BCF',
  hairline: '#28517F',
  danger: '#FFB0A3',
  success: '#8FE3B6',
  pressed: '#28517F',
  scrim: '#020B18CC',
};

export const palettes = { light, dark };

/** The colours offered for the accent, and given to tags. */
export const swatches = {
  amber: '#FFB534',
  orange: '#FF7A33',
  red: '#E5484D',
  pink: '#F27DB8',
  violet: '#9B7BF5',
  blue: '#3D9BFF',
  teal: '#22C3C3',
  green: '#5CC76B',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const size = {
  line: 1,
  radius: 2,
  icon: 22,
  control: 44,
  key: 48,
  content: 760,
} as const;

export const fonts = {
  mono: 'JetBrainsMono_NoLigatures',
  condensed: 'BarlowCondensed_600SemiBold',
  prose: 'Barlow_400Regular',
  strong: 'Barlow_600SemiBold',
} as const;

/** The width of every character of the monospaced face, as a share of its size. */
export const MONO_ADVANCE = 0.6;

export const typeScale = {
  hero: { face: 'mono', size: 34, line: 44 },
  numberLarge: { face: 'mono', size: 24, line: 32 },
  number: { face: 'mono', size: 17, line: 24 },
  numberSmall: { face: 'mono', size: 14, line: 20 },
  title: { face: 'condensed', size: 26, line: 32 },
  heading: { face: 'condensed', size: 18, line: 24 },
  label: { face: 'condensed', size: 15, line: 20 },
  body: { face: 'prose', size: 17, line: 24 },
  strong: { face: 'strong', size: 17, line: 24 },
  small: { face: 'prose', size: 15, line: 21 },
} as const;

export type TextVariant = keyof typeof typeScale;
