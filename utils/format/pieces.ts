import type { Base, DigitsPreview, Locale, ValuePart, ValueSummary } from '@/types/value';

import { MARKS } from './digits';

/** A way to write a value out in full. */
export type Form = Base | 'fraction' | 'numerator' | 'denominator' | 'decimal';

/** Text that is at hand, or a run of digits that only the engine has. */
export type Piece = string | { part: ValuePart; length: number };

/** A value written out: ungrouped, unsigned pieces, and the digits before the point if it has one. */
export interface Written {
  negative: boolean;
  pieces: Piece[];
  base: Base;
  point?: number;
}

function run(part: ValuePart, digits: DigitsPreview): Piece {
  return digits.tail ? { part, length: digits.count } : digits.head;
}

export function lengthOf(pieces: readonly Piece[]): number {
  return pieces.reduce((sum, piece) => sum + piece.length, 0);
}

/** The forms in which all of a value's digits can be browsed. */
export function formsOf(summary: ValueSummary): Form[] {
  if (summary.kind === 'integer') return [10, 16, 2, 8];
  return summary.kind === 'fraction' ? ['decimal', 'numerator', 'denominator'] : ['decimal'];
}

/** A form that the value does not have gives its decimal. */
export function writeOut(summary: ValueSummary, form: Form): Written {
  const { negative } = summary;
  if (summary.kind === 'integer') {
    const base = typeof form === 'number' ? form : 10;
    return { negative, base, pieces: [run(base, summary.digits[base])] };
  }
  if (summary.kind === 'fraction') {
    const above = run('numerator', summary.numerator);
    const below = run('denominator', summary.denominator);
    if (form === 'fraction') return { negative, base: 10, pieces: [above, '/', below] };
    if (form === 'numerator') return { negative, base: 10, pieces: [above] };
    if (form === 'denominator') return { negative: false, base: 10, pieces: [below] };
  }
  const { whole, fraction } = summary.decimal;
  const pieces = [run('whole', whole), fraction];
  return { negative, base: 10, pieces, point: fraction ? whole.count : undefined };
}

/**
 * The text to copy, with its sign. The decimal mark is the locale's, since an Italian reader,
 * this app included, would take the point in 1.125 for grouping.
 */
export function rawPieces({ negative, pieces, point }: Written, locale: Locale): Piece[] {
  const [first, ...rest] = pieces;
  return [negative ? '-' : '', first, point === undefined ? '' : MARKS[locale].decimal, ...rest];
}
