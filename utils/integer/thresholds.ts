/** Where one method hands over to the next. `npm run bench -- thresholds` measures them. */
export const thresholds = {
  /** Bits of the largest bigint when there are kernels: products of RSA-2048 values stay below. */
  bigintBits: 4200,
  /** Limbs of the shorter factor from which the transform beats the schoolbook product. */
  fftLimbs: 112,
  /** Limbs of both quotient and divisor from which Newton's method beats long division. */
  newtonLimbs: 400,
  /** Limbs up to which a half-gcd is left to the Lehmer kernel. */
  lehmerLimbs: 200,
  /** Limbs in a leaf of a radix conversion. */
  conversionLimbs: 128,
  /** Bits of a modulus from which Montgomery's method is faster in doubles; at most 432. */
  montgomeryDoubleBits: 400,
};
