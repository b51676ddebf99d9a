// The host side of kernels/montgomery.ts: sizes, constants, and residues in and out.
import { isEven } from './arithmetic';
import { log10, toBigInt, type Integer } from './integer';
import { MARGIN } from './large/coefficients';
import { hasKernels, type Workspace } from './runtime';
import { bitLength } from './text';

const INTEGER_BITS = 29;
/** As many as the kernel unrolls. A longer modulus is faster in doubles. */
const INTEGER_DIGITS = 9;
/** The table for a modulus of up to this many bits fits a processor's fastest cache. */
const TABLE_BITS = 1600;
/** N stays below B^n / 16. */
const HEADROOM = 4;
/** With a table, N stays below B^(n − 1) / 256. */
const TABLE_HEADROOM = 32;
/** A modulus above 10^this is served better by the transform. */
const MAX_LOG = 6000;

/** A residue's memory, copied out of the workspace. */
export type Residue = Int32Array;

export function suitsMontgomery(modulus: Integer): boolean {
  return hasKernels() && !isEven(modulus) && log10(modulus) < MAX_LOG;
}

/** The widest balanced digits for which 2n products, each up to about (B/2)², stay below 2^53. */
function doubleDigitBits(bits: number): number {
  let width = 24;
  while ((bits / width + 2) * 2.01 * 4 ** (width - 1) >= 2 ** 53) width--;
  return width;
}

/** −1/n modulo 2^bits, by Newton's method. */
function negatedInverse(n: bigint, bits: number): bigint {
  let inverse = 1n;
  for (let known = 1; known < bits; known *= 2) {
    inverse = BigInt.asUintN(2 * known, inverse * (2n - BigInt.asUintN(2 * known, n) * inverse));
  }
  return BigInt.asIntN(bits, -inverse);
}

/** Arithmetic modulo one odd number. Runtimes with kernels have bigints long enough for it. */
export class Montgomery {
  readonly modulus: bigint;
  /** Meter units for one multiplication. */
  readonly cost: number;
  private readonly hasTable: boolean;
  private readonly width: number;
  private readonly count: number;
  private readonly constants: Residue[];

  constructor(modulus: Integer) {
    this.modulus = toBigInt(modulus);
    const length = bitLength(modulus);
    const inDoubles = length + HEADROOM > INTEGER_BITS * INTEGER_DIGITS;
    this.hasTable = inDoubles && length <= TABLE_BITS;
    const bits = length + (this.hasTable ? TABLE_HEADROOM : HEADROOM);
    this.width = inDoubles ? doubleDigitBits(bits) : INTEGER_BITS;
    this.count = inDoubles
      ? 2 * Math.ceil(bits / this.width / 2)
      : Math.max(2, Math.ceil(bits / this.width));
    this.cost = 30 + (this.count * this.count) / 4;
    const inverseDigits = inDoubles && !this.hasTable ? this.count : 1;
    const inverse = negatedInverse(this.modulus, this.width * inverseDigits);
    this.constants = [this.modulus, inverse].map((x) => this.digitsOf(x));
  }

  private view({ buffer }: Residue): BigInt64Array | Float64Array {
    return this.width === INTEGER_BITS ? new BigInt64Array(buffer) : new Float64Array(buffer);
  }

  /** The stored form of x itself, for |x| ≤ N. */
  digitsOf(x: bigint): Residue {
    const residue = new Int32Array(2 * this.count);
    const digits = this.view(residue);
    const step = BigInt(this.width);
    for (let i = 0; i < this.count; i++) {
      const digit = BigInt.asIntN(this.width, x);
      digits[i] = this.width === INTEGER_BITS ? digit : Number(digit);
      x = (x - digit) >> step;
    }
    return residue;
  }

  /** The stored form of x · B^n, which multiplication preserves. */
  enter(x: bigint): Residue {
    return this.digitsOf((x << BigInt(this.width * this.count)) % this.modulus);
  }

  /** The number that `residue` holds, in [0, N). */
  numberIn(residue: Residue): bigint {
    const step = BigInt(this.width);
    const digits = this.view(residue);
    let value = 0n;
    for (let i = this.count - 1; i >= 0; i--) value = (value << step) + BigInt(digits[i]);
    value %= this.modulus;
    return value < 0n ? value + this.modulus : value;
  }

  /** Makes this the kernel's modulus. */
  open(space: Workspace): void {
    const [modulus, inverse] = this.constants.map((digits) => this.place(space, digits));
    const spare = this.place(space);
    const work = space.zeros(3 * this.count + 24);
    const table = this.hasTable ? space.zeros((this.count + 1) * this.count) : 0;
    space.kernels.montgomerySetup(this.count, this.width, modulus, inverse, spare, work, table);
  }

  /** Allocates a residue, zero unless one is given. */
  place(space: Workspace, residue?: Residue): number {
    const at = space.zeros(this.count, MARGIN);
    if (residue) space.write(at, residue);
    return at;
  }

  take(space: Workspace, at: number): Residue {
    return space.ints.slice(at / 4, at / 4 + 2 * this.count);
  }
}
