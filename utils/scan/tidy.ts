/**
 * Mends the usual misreads of a photographed line. A line that already has a value keeps it. `l` and
 * `I` are left alone: they are as often a misread `!` or `/` as a `1`.
 */

/** A hexadecimal literal, any of whose zeros may have been read as the letter, or an octal one. */
const PREFIXED = /[0o]x[\da-fo]+|0o[0-7]+(?![\do]|[.,]\d)/iy;
/** Digits and the letter O, with the marks and the spaces that group them. */
const NUMERAL = /\.?[\do]+(?:[.,_'][\do]+| [\do]{3})*/iy;
const WORD = /[a-z]+/iy;

/** Before a sign only as in `3 x -4`, since `2x-1` and `2x - 1` are algebra. */
const TIMES = /x(?= ?(?:[\d(√π]|o[\d.,x])| [-−]\d)/iy;
/** A caret is read as quotation marks. */
const CARET = /([\d)] ?)["“”](?= ?[\d(])/g;
/** What exercises leave after "=" for the answer. */
const BLANK = ' =?_.…';

function matchAt(pattern: RegExp, text: string, start: number): string {
  pattern.lastIndex = start;
  return pattern.exec(text)?.[0] ?? '';
}

const withZeros = (text: string): string => text.replace(/o/gi, '0');

function withoutTrailingEquals(text: string): string {
  let end = text.length;
  while (end > 0 && BLANK.includes(text[end - 1])) end--;
  const equals = text.indexOf('=', end);
  return equals < 0 ? text : text.slice(0, equals).trimEnd();
}

/** Walks numbers and words whole, so that the x of `0x10` or `exp` and the o of `mod` stay. */
function mendNumbers(text: string): string {
  let mended = '';
  let afterOperand = false;
  while (mended.length < text.length) {
    const start = mended.length;
    const prefixed = matchAt(PREFIXED, text, start);
    const numeral = matchAt(NUMERAL, text, start);
    if (prefixed) {
      mended += `0${prefixed[1]}${withZeros(prefixed.slice(2))}`;
      afterOperand = true;
    } else if (/\d/.test(numeral)) {
      mended += withZeros(numeral);
      afterOperand = true;
    } else if (afterOperand && matchAt(TIMES, text, start)) {
      mended += '×';
      afterOperand = false;
    } else {
      const piece = matchAt(WORD, text, start) || text[start];
      mended += piece;
      if (piece !== ' ') afterOperand = ')!π'.includes(piece);
    }
  }
  return mended;
}

export function tidy(line: string): string {
  const bare = withoutTrailingEquals(line.replace(/\s+/g, ' ').trim());
  return mendNumbers(bare).replace(CARET, '$1^');
}
