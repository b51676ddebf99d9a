import { Platform } from 'react-native';

import { BLACK, inkOn, mix, readableOn, WHITE } from './color';
import { fonts, MONO_ADVANCE, palettes, typeScale, type TextVariant } from './tokens';

export type Scheme = keyof typeof palettes;

export type Colors = (typeof palettes)[Scheme] & {
  /** The accent as a fill, with `onAccent` for what stands on it. */
  accent: string;
  accentPressed: string;
  onAccent: string;
  /** The accent as text or a line. */
  accentInk: string;
};

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  type: Record<TextVariant, TypeStyle>;
  /** How much the user has enlarged text. Text follows by itself; boxes sized to fit it use this. */
  fontScale: number;
  /** The width of one character of a monospaced variant, at the user's text size. */
  advance(variant: TextVariant): number;
}

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  export interface DefaultTheme extends Theme {}
}

/** A text style at `magnification` times its size in the type scale. */
export function typeStyle(variant: TextVariant, magnification: number): TypeStyle {
  const { face, size: points, line } = typeScale[variant];
  const fallback = face === 'mono' ? 'monospace' : 'sans-serif';
  return {
    fontFamily: Platform.OS === 'web' ? `${fonts[face]}, ${fallback}` : fonts[face],
    fontSize: points * magnification,
    lineHeight: line * magnification,
    ...(face === 'condensed' && { letterSpacing: 0.6, textTransform: 'uppercase' }),
  };
}

export function createTheme(scheme: Scheme, accent: string, fontScale = 1): Theme {
  const palette = palettes[scheme];
  const onAccent = inkOn(accent);
  // Phones enlarge text themselves. Browsers leave sizes in pixels alone.
  const magnification = Platform.OS === 'web' ? fontScale : 1;
  const variants = Object.keys(typeScale) as TextVariant[];
  return {
    scheme,
    colors: {
      ...palette,
      accent,
      onAccent,
      accentPressed: mix(accent, onAccent === BLACK ? WHITE : BLACK, 0.35),
      accentInk: readableOn(accent, [palette.background, palette.surface, palette.raised]),
    },
    type: Object.fromEntries(
      variants.map((variant) => [variant, typeStyle(variant, magnification)]),
    ) as Theme['type'],
    fontScale,
    advance: (variant) => typeScale[variant].size * fontScale * MONO_ADVANCE,
  };
}
