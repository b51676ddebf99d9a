/** Exact linear algebra. Sizes that do not suit an operation throw `dimensionMismatch`. */
export * from './cells';
export { determinant, inverse, rank, rref } from './eliminate';
export { minorDigits, productDigits } from './estimate';
export { add, bracketed, multiply, subtract, transpose, type Matrix } from './matrix';
