export { exchangeKeys, generateGroup, givesKeyAway } from './diffie-hellman';
export { euclidTable, type EuclidRow } from './euclid';
export { powerTrace } from './power-trace';
export type { PrimeSearch } from './random-prime';
export { crtPower } from './rsa-crt';
export {
  BREAKABLE_PRIME_BITS,
  breakKey,
  buildKey,
  carmichael,
  generateKey,
  type RsaKey,
} from './rsa-key';
export { keyProblems, MAX_OWN_BITS } from './rsa-validate';
export {
  blockBits,
  blockDigits,
  blocksToText,
  bytesToBlocks,
  MAX_BLOCKS,
  MAX_TEXT_BYTES,
  splitBlockList,
  utf8,
} from './text-blocks';
