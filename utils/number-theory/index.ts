export { factorize, totient, type PartialFactorization, type PrimePower } from './factor';
export {
  DEFAULT_ROUNDS,
  isProbablePrime,
  PROVED_BELOW,
  testPrimality,
  type Primality,
} from './primality';
export { nextPrime, searchPrime, sieveLimit, type Fate } from './prime-search';
export { randomBetween, randomBits, type Random } from './random';
export { TRIAL_DIVISION_LIMIT } from './small-primes';
