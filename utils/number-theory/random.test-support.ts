import type { Random } from './random';

/** The same bytes on every run and engine, by xorshift. */
export function seededRandom(seed = 0x2545f491): Random {
  let state = seed;
  return (bytes) => {
    for (let i = 0; i < bytes.length; i++) {
      state ^= state << 13;
      state ^= state >>> 17;
      state ^= state << 5;
      bytes[i] = state >>> 24;
    }
  };
}
