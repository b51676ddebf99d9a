import type { TypedExpression } from './calculator-jobs';

export type ConverterErrorCode = 'belowAbsoluteZero' | 'otherCurrency' | 'valueTooLong';

export interface RateTable {
  base: 'EUR';
  /** The day for which the rates were set, as YYYY-MM-DD. */
  date: string;
  /** What one euro buys, as a positive decimal, by ISO 4217 code. The euro is among them. */
  rates: Record<string, string>;
  fetchedAt: string;
}

export interface RateSource {
  /** Rejects unless the whole table is sound. */
  fetch(): Promise<RateTable>;
}

/** A number as programs write it: `2.54` or `1.602176634e-19`. */
export interface Figure {
  raw: string;
  rounded: boolean;
}

/** The value as it was read, and what it comes to. */
export interface Conversion {
  value: Figure;
  result: Figure;
}

/** `from` and `to` are two units of a category, or two currency codes. */
export interface ConversionRequest {
  value: TypedExpression;
  from: string;
  to: string;
}

export interface ConverterJobs {
  convertUnit: { input: ConversionRequest; partial: never; output: Conversion };
  convertCurrency: {
    input: ConversionRequest & Pick<RateTable, 'rates'>;
    partial: never;
    output: Conversion;
  };
}
