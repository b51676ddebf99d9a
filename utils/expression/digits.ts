/** The digits of a value, as the screen and the `calc` script ask for them. */
import type { Base, DecimalPreview, DigitsPreview, ValuePart, ValueSummary } from '@/types/value';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend } from '@/utils/meter';
import * as Q from '@/utils/rational';
import { isExact, requireExact, requireInteger, type Value } from '@/utils/real';

/** Digits from each end in a summary. */
const EDGE = 64;
const DIGIT_COST = 40;

interface Decimal {
  places: number;
  /** The value · 10^places, rounded. */
  scaled: Integer;
  /** The magnitude before the point. */
  whole: Integer;
  rounded: boolean;
}

/** Scrolling asks for window after window of one decimal, which took a long division or series. */
const decimals = new WeakMap<Value, Decimal>();

function decimalOf(value: Value, places: number): Decimal {
  const kept = decimals.get(value);
  if (kept?.places === places) return kept;
  const { scaled, rounded } = isExact(value)
    ? Q.toScaled(value, places)
    : { scaled: value.formula.toScaled(places, true), rounded: true };
  const decimal = { places, scaled, rounded, whole: Z.shiftDecimal(Z.abs(scaled), -places) };
  decimals.set(value, decimal);
  return decimal;
}

const preview = (x: Integer, base: Base = 10): DigitsPreview => Z.previewDigits(x, base, EDGE);

/** A rounded decimal keeps all its places; one that ends sooner has no trailing zeros. */
function previewDecimal({ places, scaled, whole, rounded }: Decimal): DecimalPreview {
  const start = Math.max(Z.digitCount(scaled) - places, 0);
  const digits = places === 0 ? '' : Z.digitWindow(scaled, 10, start, places).padStart(places, '0');
  return { whole: preview(whole), fraction: rounded ? digits : digits.replace(/0+$/, ''), rounded };
}

export function summarize(value: Value, places: number): ValueSummary {
  if (!isExact(value)) {
    const decimal = decimalOf(value, places);
    const negative = Z.sign(decimal.scaled) < 0;
    return { kind: 'approximation', negative, decimal: previewDecimal(decimal) };
  }
  spend(DIGIT_COST * Q.height(value));
  const { num, den } = value;
  const negative = Q.sign(value) < 0;
  if (Q.isInteger(value)) {
    const digits = {
      10: preview(num),
      16: preview(num, 16),
      8: preview(num, 8),
      2: preview(num, 2),
    };
    return { kind: 'integer', negative, digits };
  }
  const decimal = previewDecimal(decimalOf(value, places));
  return {
    kind: 'fraction',
    negative,
    numerator: preview(num),
    denominator: preview(den),
    decimal,
  };
}

/** `count` digits of a part of the value from offset `start`, where 0 is the most significant. */
export function digitWindow(
  value: Value,
  part: ValuePart,
  places: number,
  start: number,
  count: number,
): string {
  if (typeof part === 'number') return Z.digitWindow(requireInteger(value), part, start, count);
  if (part === 'whole') return Z.digitWindow(decimalOf(value, places).whole, 10, start, count);
  const { num, den } = requireExact(value);
  return Z.digitWindow(part === 'numerator' ? num : den, 10, start, count);
}

/** All the digits of an integer in `base`; otherwise `p/q` or a rounded decimal, in base 10. */
export function rawText(value: Value, base: Base, places: number): string {
  if (!isExact(value)) return Q.scaledToString(decimalOf(value, places).scaled, places);
  return Q.isInteger(value) ? Z.toString(value.num, base) : Q.toString(value);
}
