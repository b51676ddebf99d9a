/**
 * Adds `sign` times `count` limbs, a multiple of four, and `carry` to those at `total`. Returns the
 * next carry, which is 0 or `sign`. To subtract is to add the complement and one.
 */
export function addLimbs(
  total: usize,
  limbs: usize,
  count: usize,
  sign: i32,
  carry: i32,
  radix: i32,
): i32 {
  const base = i32x4.splat(radix);
  const top = i32x4.splat(radix - 1);
  const flip = i32x4.splat(sign >> 31);
  const lift = v128.and(base, flip);
  // A lane is −1 where its limb carries.
  let carries = i32x4.splat((sign >> 31) - carry);
  const end = total + count * 4;
  do {
    const plain = i32x4.add(i32x4.add(v128.load(total), lift), v128.xor(v128.load(limbs), flip));
    const before = carries;
    let sum = plain;
    // A second turn is needed only where a carry runs on through a limb.
    do {
      carries = i32x4.gt_s(sum, top);
      sum = i32x4.sub(plain, v128.shuffle<i32>(before, carries, 3, 4, 5, 6));
    } while (v128.any_true(v128.xor(carries, i32x4.gt_s(sum, top))));
    v128.store(total, i32x4.sub(sum, v128.and(base, carries)));
    limbs += 16;
  } while ((total += 16) < end);
  return (sign >> 31) - i32x4.extract_lane(carries, 3);
}
