// Limbs to character codes, most significant first.

/** "000" to "999", four bytes apart, filled on first use. */
const TRIPLES = memory.data(4004, 16);
const CODES = memory.data<u8>([48, 49, 50, 51, 52, 53, 54, 55, 56, 57, 65, 66, 67, 68, 69, 70]);

/** Five digits a limb. */
export function printDecimal(out: usize, limbs: usize, count: usize): void {
  if (load<u32>(TRIPLES) === 0) {
    for (let n: u32 = 0; n < 1000; n++) {
      store<u32>(n * 4, 0x303030 + n / 100 + (((n / 10) % 10) << 8) + ((n % 10) << 16), TRIPLES);
    }
  }
  for (let p = limbs + count * 4; p > limbs; p -= 4, out += 5) {
    const limb = load<u32>(p - 4);
    const high = limb / 100;
    store<u32>(out, load<u32>(high * 4, TRIPLES));
    store<u16>(out, load<u16>((limb - high * 100) * 4, TRIPLES + 1), 3);
  }
}

/** A digit for every `width` bits, three limbs at a time. */
export function printBits(out: usize, limbs: usize, count: usize, width: u32): void {
  const step = u64(width);
  const mask: u32 = (1 << width) - 1;
  const digits = usize(48 / width);
  for (let p = limbs + count * 4; p > limbs; p -= 12, out += digits) {
    let bits = (u64(load<u32>(p - 4)) << 32) | ((load<u32>(p - 8) << 16) | load<u32>(p - 12));
    for (let at = out + digits; at > out; at -= 4, bits >>= 4 * step) {
      const low = u32(bits);
      store<u8>(at - 1, load<u8>(low & mask, CODES));
      store<u8>(at - 2, load<u8>((low >> width) & mask, CODES));
      store<u8>(at - 3, load<u8>((low >> (2 * width)) & mask, CODES));
      store<u8>(at - 4, load<u8>((low >> (3 * width)) & mask, CODES));
    }
  }
}
