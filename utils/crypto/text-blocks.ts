/**
 * Text as numbers below n. Its UTF-8 bytes are read in blocks as big-endian numbers: "Hi" is
 * 48 69, which is 18537. A number cannot show a leading zero byte, so such a byte makes a block
 * of its own. When n is too small for even one byte, each byte is cut into equal pieces.
 */
import * as Z from '@/utils/integer';

export const MAX_TEXT_BYTES = 500;
/** What that text makes under the smallest key. */
export const MAX_BLOCKS = 4 * MAX_TEXT_BYTES;

/** The bits in a full block: whole bytes where n allows, else 4 or 2. For n ≥ 4. */
export function blockBits(n: Z.Integer): number {
  const room = Z.bitLength(n) - 1;
  if (room >= 8) return room - (room % 8);
  return room >= 4 ? 4 : 2;
}

export const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export function bytesToBlocks(bytes: Uint8Array, n: Z.Integer): Z.Integer[] {
  const bits = blockBits(n);
  const blocks: Z.Integer[] = [];
  if (bits < 8) {
    for (const byte of bytes) {
      for (let shift = 8 - bits; shift >= 0; shift -= bits) {
        blocks.push(Z.fromNumber((byte >> shift) % 2 ** bits));
      }
    }
    return blocks;
  }
  for (let at = 0; at < bytes.length;) {
    const size = bytes[at] === 0 ? 1 : bits / 8;
    blocks.push(Z.fromBytes(bytes.subarray(at, at + size)));
    at += size;
  }
  return blocks;
}

/** The bytes of one block in hexadecimal, or the bits of a piece of a byte. */
export function blockDigits(block: Z.Integer, bits: number): string {
  if (bits < 8) return Z.toString(block, 2).padStart(bits, '0');
  const hex = Z.toString(block, 16);
  return hex.length % 2 ? `0${hex}` : hex;
}

/** Nothing when the blocks do not spell UTF-8 text. */
export function blocksToText(blocks: Z.Integer[], n: Z.Integer): string | undefined {
  const bits = blockBits(n);
  const digits = blocks.map((block) => blockDigits(block, bits)).join('');
  if (bits < 8 && (digits.length !== blocks.length * bits || digits.length % 8)) return undefined;
  const hex =
    bits < 8 ? digits.replace(/.{4}/g, (nibble) => parseInt(nibble, 2).toString(16)) : digits;
  try {
    // The one strict UTF-8 decoder that every engine has: Hermes lacks TextDecoder.
    return decodeURIComponent(hex.replace(/../g, '%$&'));
  } catch {
    return undefined;
  }
}

/** The numbers in a typed list. A comma before exactly three digits groups; any other separates. */
export function splitBlockList(list: string): { text: string; offset: number }[] {
  const spaced = list.replace(/[;[\]]|,(?!\d{3}(?!\d))/g, ' ');
  return Array.from(spaced.matchAll(/\S+/g), ({ 0: text, index }) => ({ text, offset: index }));
}
