/** A typed array with a buffer of its own takes ten times as long to make as a view does. */
const SLAB_LIMBS = 16_384;
const MAX_POOLED_LIMBS = SLAB_LIMBS / 8;

let slab = new ArrayBuffer(0);
let used = SLAB_LIMBS;

/** `count` zero limbs. Short arrays share a buffer, which is never reused. */
export function newLimbs(count: number): Int32Array {
  if (count > MAX_POOLED_LIMBS) return new Int32Array(count);
  if (used + count >= SLAB_LIMBS) {
    slab = new ArrayBuffer(SLAB_LIMBS * 4);
    used = 0;
  }
  const limbs = new Int32Array(slab, used * 4, count);
  used += count;
  return limbs;
}
