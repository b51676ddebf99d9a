/**
 * Real numbers: exact where they are known to be rational, and otherwise refinable to any number
 * of right digits. Use as `import * as R from '@/utils/real'`. Each operation checks its domain
 * and its size before it works.
 */
export {
  abs,
  add,
  cbrt,
  ceil,
  checkMagnitude,
  floor,
  mod,
  mul,
  neg,
  reciprocal,
  requireInteger,
  round,
  sqrt,
} from './arithmetic';
export { foldTree } from './fold-tree';
export { e, exp, ln, log, pow } from './logarithms';
export { checkSize, digitsOf, withDigitLimit } from './size';
export { acos, asin, atan, cos, pi, sin, tan } from './trigonometry';
export { isExact, requireExact, type Value } from './value';
