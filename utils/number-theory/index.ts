export { factorize, totient, type PartialFactorization, type PrimePower } from './factor';
export {
  DEFAULT_ROUNDS,
  isProbablePrime,
  MAX_ROUNDS,
  PROVED_BELOW,
  testPrimality,
} from './primality';
export { nextPrime, searchPrime, sieveLimit, type Fate } from './prime-search';
export { randomBetween, randomBits, type Random } from './random';
export { TRIAL_DIVISION_LIMIT } from './small-primes';
