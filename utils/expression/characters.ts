/** Pasted look-alikes, each under the character that the scanner knows. */
const LOOK_ALIKES: Record<string, string> = {
  ' ': '\t\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u202f\u205f\u3000',
  // Like a line break, an invisible mark may fall anywhere in a number and does not group it.
  '\n': '\r\v\f\u0085\u2028\u2029\u00ad\u061c\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\u2061\u2066\u2067\u2068\u2069\ufeff',
  '-': '\u2010\u2011\u2012\u2013\u2014\u02d7\u2796\ufe63',
  '+': '\u2795\ufe62',
  '*': '\u2217\u204e\u2062',
  '×': '\u2715\u2716\u2a09\u2a2f',
  '·': '\u22c5\u2219\u2022',
  '/': '\u2215\u2044',
  '÷': '\u2797',
  ':': '\u2236',
  '^': '\u02c6',
  "'": '\u2018\u2019\u02bc',
  e: '\u212f',
  π: '\u03a0',
};

const PLAIN = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([plain, others]) =>
    others.split('').map((other) => [other, plain] as const),
  ),
);
const FULL_WIDTH_OFFSET = 0xfee0;
const FOLDABLE = new RegExp(`[${Object.values(LOOK_ALIKES).join('')}\uff01-\uff5e]`, 'g');

const BEYOND_ASCII = /[^ -~]/;

const fold = (found: string): string =>
  PLAIN.get(found) ?? String.fromCharCode(found.charCodeAt(0) - FULL_WIDTH_OFFSET);

/** Replaces look-alikes one for one, so that positions still refer to the text as typed. */
export const foldCharacters = (text: string): string =>
  BEYOND_ASCII.test(text) ? text.replace(FOLDABLE, fold) : text;

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export const VULGAR_FRACTIONS: Partial<Record<string, readonly [number, number]>> = {
  '½': [1, 2],
  '⅓': [1, 3],
  '⅔': [2, 3],
  '¼': [1, 4],
  '¾': [3, 4],
  '⅕': [1, 5],
  '⅖': [2, 5],
  '⅗': [3, 5],
  '⅘': [4, 5],
  '⅙': [1, 6],
  '⅚': [5, 6],
  '⅐': [1, 7],
  '⅛': [1, 8],
  '⅜': [3, 8],
  '⅝': [5, 8],
  '⅞': [7, 8],
  '⅑': [1, 9],
  '⅒': [1, 10],
};

/** −1 past the end, where a read would make the JIT give up its fast code. */
export const codeAt = (text: string, index: number): number =>
  index < text.length ? text.charCodeAt(index) : -1;

export const isDigitAt = (text: string, index: number): boolean =>
  (codeAt(text, index) - 48) >>> 0 < 10;

export const isLetterAt = (text: string, index: number): boolean =>
  ((codeAt(text, index) | 32) - 97) >>> 0 < 26;

/** Where a match of the sticky `pattern` at `start` ends, or `start` when there is none. */
export function skip(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex : start;
}
