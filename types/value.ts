export type Base = 2 | 8 | 10 | 16;
export type AngleUnit = 'deg' | 'rad';
export type Locale = 'en' | 'it';

/**
 * How to compute a value again, exactly, in any language and after any restart. It is also the
 * handle by which the screen asks the engine for digits.
 */
export interface Recipe {
  /** The expression in the language-independent form: English marks, no grouping. */
  expression: string;
  angle: AngleUnit;
  /** What `ans` stood for; present only when the expression uses it. */
  ans?: Recipe;
}

/** The digits of a magnitude. When they are few, `head` holds them all and `tail` is empty. */
export interface DigitsPreview {
  count: number;
  head: string;
  tail: string;
}

export interface DecimalPreview {
  whole: DigitsPreview;
  /** The digits after the point. */
  fraction: string;
  rounded: boolean;
}

/** All that the screen needs to show a value of any size. */
export type ValueSummary = { negative: boolean } & (
  | { kind: 'integer'; digits: Record<Base, DigitsPreview> }
  | {
      kind: 'fraction';
      numerator: DigitsPreview;
      denominator: DigitsPreview;
      decimal: DecimalPreview;
    }
  | { kind: 'approximation'; decimal: DecimalPreview }
);

/** A run of digits in a value: an integer's magnitude in a base, or a piece of a non-integer. */
export type ValuePart = Base | 'numerator' | 'denominator' | 'whole';

/** A value as the screen holds it; the digits of a huge one stay in the engine. */
export interface ShownValue {
  recipe: Recipe;
  summary: ValueSummary;
}
