// Short names for operations on pairs of doubles. The optimiser inlines them all.

export function add(a: v128, b: v128): v128 {
  return f64x2.add(a, b);
}

export function sub(a: v128, b: v128): v128 {
  return f64x2.sub(a, b);
}

export function mul(a: v128, b: v128): v128 {
  return f64x2.mul(a, b);
}

/** a·b + c·d */
export function dot(a: v128, b: v128, c: v128, d: v128): v128 {
  return f64x2.add(f64x2.mul(a, b), f64x2.mul(c, d));
}

/** a·b − c·d */
export function cross(a: v128, b: v128, c: v128, d: v128): v128 {
  return f64x2.sub(f64x2.mul(a, b), f64x2.mul(c, d));
}

export function swap(a: v128): v128 {
  return v128.shuffle<f64>(a, a, 1, 0);
}

/** The 32-bit integer at `at`, as a double in both lanes. */
export function splatLimb(at: usize): v128 {
  return f64x2.convert_low_i32x4_s(v128.load32_splat(at));
}

/** The two 32-bit integers at `at`, as doubles. */
export function twoLimbs(at: usize): v128 {
  return f64x2.convert_low_i32x4_s(v128.load64_zero(at));
}
