import { readDigits } from '@/services/engine';
import type { DecimalForm, HistoryEntry } from '@/types/history';
import type { DigitsPreview, ShownValue, ValuePart, ValueSummary } from '@/types/value';
import { ELLIPSIS } from '@/utils/format';

import { preview } from './schema';

export const MAX_STORED_DIGITS = 1_000_000;
/** Small enough that a request for the screen never waits long behind one. */
const CHUNK_DIGITS = 250_000;

type StoredResult = Pick<HistoryEntry, 'resultDecimal' | 'digitCount' | 'truncated' | 'decimal'>;

/** A run of digits and the mark before it. A run with no `part` is all in its `head`. */
interface Run {
  mark: string;
  digits: DigitsPreview;
  part?: ValuePart;
}

function runsOf(summary: ValueSummary): Run[] {
  const mark = summary.negative ? '-' : '';
  switch (summary.kind) {
    case 'integer':
      return [{ mark, digits: summary.digits[10], part: 10 }];
    case 'fraction':
      return [
        { mark, digits: summary.numerator, part: 'numerator' },
        { mark: '/', digits: summary.denominator, part: 'denominator' },
      ];
    case 'approximation': {
      const { whole, fraction } = summary.decimal;
      const places = { mark: '.', digits: { count: fraction.length, head: fraction, tail: '' } };
      return [{ mark, digits: whole, part: 'whole' }, ...(fraction ? [places] : [])];
    }
  }
}

function decimalForm(summary: ValueSummary): DecimalForm | undefined {
  if (summary.kind === 'integer') return undefined;
  const { whole, fraction, rounded } = summary.decimal;
  const rest = whole.tail ? ELLIPSIS : fraction && `.${fraction}`;
  return {
    preview: preview((summary.negative ? '-' : '') + whole.head + rest),
    wholeDigits: whole.count,
    rounded: rounded || summary.kind === 'approximation',
  };
}

/** The raw decimal text of a value, cut after MAX_STORED_DIGITS digits. */
export async function storedResult(value: ShownValue, places: number): Promise<StoredResult> {
  const runs = runsOf(value.summary);
  let text = '';
  let room = MAX_STORED_DIGITS;
  for (const { mark, digits, part } of runs) {
    const wanted = Math.min(digits.count, room);
    if (wanted === 0) break;
    room -= wanted;
    text += mark;
    if (!part || wanted <= digits.head.length) {
      text += digits.head.slice(0, wanted);
      continue;
    }
    for (let start = 0; start < wanted; start += CHUNK_DIGITS) {
      const count = Math.min(CHUNK_DIGITS, wanted - start);
      text += await readDigits(value.recipe, part, start, count, places);
    }
  }
  const digitCount = runs.reduce((sum, run) => sum + run.digits.count, 0);
  const truncated = digitCount > MAX_STORED_DIGITS;
  const resultDecimal = truncated ? text + ELLIPSIS : text;
  return { resultDecimal, digitCount, truncated, decimal: decimalForm(value.summary) };
}
