/**
 * Integers of any size. Use as `import * as Z from '@/utils/integer'`.
 *
 * A small Integer is a plain bigint, so `1n` is an Integer and `x === 0n` is a valid test.
 * Everything else goes through these functions. Long operations report to utils/meter.
 */
export * from './arithmetic';
export { binomial, doubleFactorial, factorial } from './factorial';
export { fibonacci } from './fibonacci';
export { gcd, invMod, lcm } from './gcd';
export {
  fromBigInt,
  fromNumber,
  installKernels,
  log10,
  MAX_DIGITS,
  toBigInt,
  toNumber,
  workingInBase,
  type Integer,
} from './integer';
export { powMod } from './power-mod';
export { previewDigits } from './preview';
export { primesUpTo, remainders } from './primes';
export { rhoWalk, type RhoWalk } from './rho-walk';
export { iroot, isqrt } from './roots';
export { shiftBinary, shiftDecimal } from './shift';
export * from './text';
