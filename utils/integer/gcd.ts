import { CalcError } from '@/utils/errors';
import { spend, withProgress } from '@/utils/meter';

import { abs, compare, div, mod, mul } from './arithmetic';
import { fromLarge, log10, toLarge, workingInBase, type Integer } from './integer';
import { reduce, type Pair } from './large/gcd-half';
import { hasKernels } from './runtime';

/** Below this, Euclid on bigints is done before the kernel's operands are ready. */
const KERNEL_FROM = 1n << 128n;

/** For a ≥ b ≥ 0: the gcd g and, if asked, some u with u·b ≡ g modulo a. */
function euclid(a: Integer, b: Integer, cofactor: boolean): [g: Integer, u: Integer] {
  if (typeof a === 'bigint' && typeof b === 'bigint' && (b < KERNEL_FROM || !hasKernels())) {
    return euclidSmall(a, b, cofactor);
  }
  const run = (): [Integer, Integer] => {
    const columns: Pair[] = [[toLarge(a), toLarge(b)]];
    if (cofactor) columns.push([toLarge(0n), toLarge(1n)]);
    const [[g], carried] = withProgress((report) => reduce(columns, 0, report));
    return [fromLarge(g), cofactor ? fromLarge(carried[0]) : 0n];
  };
  // A bigint gives its bits in linear time.
  return typeof a === 'bigint' ? workingInBase(2, run) : run();
}

function euclidSmall(a: bigint, b: bigint, cofactor: boolean): [g: bigint, u: bigint] {
  if (b >= KERNEL_FROM) spend(log10(b) * (100 + log10(a)));
  let u = 0n;
  let v = 1n;
  while (b !== 0n) {
    if (cofactor) [u, v] = [v, u - (a / b) * v];
    const rest = a % b;
    a = b;
    b = rest;
  }
  return [a, u];
}

export function gcd(a: Integer, b: Integer): Integer {
  const x = abs(a);
  const y = abs(b);
  if (x === 1n || y === 1n) return 1n;
  const [long, short] = compare(x, y) < 0 ? [y, x] : [x, y];
  return short === 0n ? long : euclid(short, mod(long, short), false)[0];
}

export function lcm(a: Integer, b: Integer): Integer {
  return a === 0n || b === 0n ? 0n : abs(mul(div(a, gcd(a, b)), b));
}

/** The inverse of a, reduced as `mod` would. Throws `noInverse` or `divisionByZero`. */
export function invMod(a: Integer, modulus: Integer): Integer {
  const size = abs(modulus);
  const [divisor, inverse] = euclid(size, mod(a, size), true);
  if (divisor !== 1n) throw new CalcError('noInverse');
  return mod(inverse, modulus);
}
