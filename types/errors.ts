import type { CollatzErrorCode } from './collatz';
import type { DiffieHellmanErrorCode } from './diffie-hellman';
import type { GrapherErrorCode } from './grapher';
import type { ConverterErrorCode } from './converter';
import type { NumberTheoryErrorCode } from './number-theory';

/** Why a calculation failed. Only the screen turns a code into words. */
export type EngineErrorCode =
  /** Above the hard limit, out of memory, or the engine died. */
  | 'tooLarge'
  /** The value needs the kernels and this runtime has no WebAssembly. */
  | 'needsWebAssembly'
  /** `ans` rests on too many earlier results, and cannot be written out in their place. */
  | 'answerChainTooLong'
  /** A fault in the app, not in the input. */
  | 'internal';

export type ArithmeticErrorCode = 'divisionByZero' | 'noInverse' | 'outOfDomain';

export type ExpressionErrorCode =
  | 'emptyExpression'
  | 'unexpectedToken'
  /** The text stops where an operand is due, as it does while typing. */
  | 'unexpectedEnd'
  | 'unmatchedBracket'
  | 'missingOperator'
  | 'unknownName'
  | 'missingArguments'
  | 'argumentCount'
  | 'percentSign'
  | 'decimalComma'
  | 'malformedNumber'
  /** Money that is thousands in one language and has three decimals in the other. */
  | 'ambiguousAmount'
  | 'inputTooLong'
  | 'nestedTooDeep'
  | 'noAnswer'
  | 'notInteger'
  | 'notExact'
  /** No affordable precision settles the result, as in `1/(sin(1)^2+cos(1)^2-1)`. */
  | 'undetermined'
  /** The result would fit, but finding it would take hours. */
  | 'tooMuchWork'
  | 'indexOutOfRange';

export type MatrixErrorCode =
  'dimensionMismatch' | 'singularMatrix' | 'entryTooLong' | 'severalEntries';

export type FinanceErrorCode =
  | 'amountOutOfRange'
  | 'fractionOfCent'
  | 'rateOutOfRange'
  | 'compoundsOutOfRange'
  | 'yearsOutOfRange'
  | 'monthsOutOfRange'
  | 'tooManyPlaces';

export type ErrorCode =
  | EngineErrorCode
  | ArithmeticErrorCode
  | ExpressionErrorCode
  | CollatzErrorCode
  | GrapherErrorCode
  | ConverterErrorCode
  | MatrixErrorCode
  | FinanceErrorCode
  | NumberTheoryErrorCode
  | DiffieHellmanErrorCode;

export interface Failure {
  code: ErrorCode;
  /** Offset in the text as typed, from 0. */
  position?: number;
  /** The input field at fault, for jobs that take several. */
  field?: string;
}
