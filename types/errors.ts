/** Why a calculation failed. Only the screen turns a code into words. */
export type EngineErrorCode =
  /** Above the hard limit, out of memory, or the engine died. */
  | 'tooLarge'
  /** The value needs the kernels and this runtime has no WebAssembly. */
  | 'needsWebAssembly'
  /** A fault in the app, not in the input. */
  | 'internal';

export type ArithmeticErrorCode = 'divisionByZero' | 'noInverse' | 'outOfDomain';

export type ExpressionErrorCode = 'unexpectedToken';

export type ErrorCode = EngineErrorCode | ArithmeticErrorCode | ExpressionErrorCode;

export interface Failure {
  code: ErrorCode;
  /** Offset in the text as typed, from 0. */
  position?: number;
  /** The input field at fault, for jobs that take several. */
  field?: string;
}
