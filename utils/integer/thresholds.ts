/** Where one method hands over to the next. `npm run bench -- thresholds` measures them. */
export const thresholds = {
  /** Bits of the largest bigint when there are kernels. `npm run bench -- small` shows its effect. */
  bigintBits: 3200,
  /** Limbs of the shorter factor from which the transform beats the schoolbook product. */
  fftLimbs: 150,
  /** The same, for factors whose transforms serve several products. */
  sharedFftLimbs: 48,
  /** Limbs of both quotient and divisor from which Newton's method beats long division. */
  newtonLimbs: 400,
  /** Limbs of a square root up to which it is found digit by digit. */
  rootLimbs: 800,
  /** Limbs up to which a half-gcd is left to the Lehmer kernel. */
  lehmerLimbs: 640,
};
