import type { AngleUnit, Locale, Recipe, ShownValue, ValuePart } from './value';

/** Text from an expression or number field, with what is needed to read it. */
export interface TypedExpression {
  text: string;
  locale: Locale;
  angle: AngleUnit;
  ans?: Recipe;
}

export interface CalculatorJobs {
  evaluate: {
    input: TypedExpression & {
      places: number;
      /** A larger estimate ends in `needsConfirmation`. Left out once the user has confirmed. */
      maxDigits?: number;
    };
    partial: never;
    /** `reading` shows how the text was read, in its own locale, where that could surprise. */
    output: ShownValue & { reading?: string };
  };
  digits: {
    input: { recipe: Recipe; part: ValuePart; places: number; start: number; count: number };
    partial: never;
    output: string;
  };
}
