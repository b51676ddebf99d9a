import type { ErrorCode } from '@/types/errors';

export const errors = {
  tooLarge: 'Result too large for this device',
  needsWebAssembly:
    'Numbers this large need WebAssembly, which is off on this device. Lockdown Mode turns it off.',
  internal: 'Something went wrong in the calculator. Try again.',
  divisionByZero: 'Division by zero',
  noInverse: 'No modular inverse: the number and the modulus share a factor',
  outOfDomain: 'Not defined for this value',
  emptyExpression: 'Enter a number or an expression',
  unexpectedToken: 'Unexpected token at position {{position}}',
  unexpectedEnd: 'The expression is unfinished at position {{position}}',
  unmatchedBracket: 'The bracket at position {{position}} has no match',
  missingOperator: 'An operator is missing at position {{position}}',
  unknownName: 'Unknown name at position {{position}}',
  missingArguments: 'The function at position {{position}} needs parentheses, as in sqrt(2)',
  argumentCount:
    'The function at position {{position}} has the wrong number of arguments. Separate them with a comma.',
  percentSign: '“%” is ambiguous. Use mod for a remainder, or /100 for a percentage.',
  decimalComma:
    'The comma at position {{position}} does not group three digits. For decimals use a point, as in 1.9',
  malformedNumber: 'The number has a misplaced mark or digit at position {{position}}',
  ambiguousAmount:
    'These could be thousands or decimals. Write thousands as 10,000 and decimals as 10.00 or 10.0000',
  inputTooLong: 'The expression is longer than 12,000,000 characters',
  nestedTooDeep: 'The expression is nested more than 1,000 levels deep',
  answerChainTooLong: '“ans” rests on too many earlier results. Type its value to go on.',
  noAnswer: 'There is no previous result for “ans” yet',
  startBelowOne: 'The start value must be 1 or more',
  notInteger: 'A whole number is needed here',
  notExact: 'An exact number is needed here, such as 2, 0.5 or 1/3',
  undetermined:
    'The result cannot be determined: a value is too close to zero or to a whole number to tell',
  tooMuchWork: 'This would take too long. Try a smaller number.',
  indexOutOfRange: 'The index is outside the range of this sequence',
  dimensionMismatch: "Dimensions don't match",
  singularMatrix: 'Matrix is singular',
  entryTooLong: 'An entry can have up to 1,000 digits in its numerator and in its denominator',
  severalEntries: 'This looks like several entries. Put one in each cell.',
  amountOutOfRange: 'Enter an amount above 0, up to 10^18',
  fractionOfCent: 'Enter whole cents: two decimals at most',
  rateOutOfRange: 'Enter a rate from 0 to 100, such as 3.875',
  compoundsOutOfRange: 'Enter a whole number from 1 to 1,000,000',
  yearsOutOfRange: 'Enter more than 0 years, up to 100',
  monthsOutOfRange: 'Enter a whole number of months from 1 to 1,200',
  tooManyPlaces: 'Enter 30 decimals at most',
} satisfies Record<ErrorCode, string>;
