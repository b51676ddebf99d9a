export { factorize, totient, type PartialFactorization, type PrimePower } from './factor';
export {
  DEFAULT_ROUNDS,
  isProbablePrime,
  MAX_ROUNDS,
  PROVED_BELOW,
  testPrimality,
} from './primality';
export { nextPrime, searchPrime, type Fate } from './prime-search';
export { randomBetween, randomBits, type Random } from './random';
export { safePrime } from './safe-prime';
export { sieveLimit } from './sieve';
export { TRIAL_DIVISION_LIMIT } from './small-primes';
