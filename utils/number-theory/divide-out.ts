import * as Z from '@/utils/integer';

interface ProductTree {
  product: Z.Integer;
  halves?: [ProductTree, ProductTree];
}

function productTree(values: Z.Integer[]): ProductTree {
  if (values.length === 1) return { product: values[0] };
  const half = values.length >> 1;
  const left = productTree(values.slice(0, half));
  const right = productTree(values.slice(half));
  return { product: Z.mul(left.product, right.product), halves: [left, right] };
}

function leavesDivide(n: Z.Integer, { product, halves }: ProductTree): boolean[] {
  const remainder = Z.mod(n, product);
  return halves ? halves.flatMap((half) => leavesDivide(remainder, half)) : [remainder === 0n];
}

/** Divides n once by each of `divisors` that goes into it, and says which did. */
function divideOnce(n: Z.Integer, divisors: Z.Integer[]): { rest: Z.Integer; went: boolean[] } {
  const went = divisors.length ? leavesDivide(n, productTree(divisors)) : [];
  return { rest: Z.div(n, Z.product(divisors.filter((_, i) => went[i]))), went };
}

/**
 * Divides n > 0 by each of the pairwise coprime `divisors` as often as it goes. All are taken
 * together and squared at each level, so 2^100000 and 10000! need a few dozen long divisions.
 */
export function divideOut(
  n: Z.Integer,
  divisors: Z.Integer[],
): { rest: Z.Integer; exponents: number[] } {
  const first = divideOnce(n, divisors);
  const active = divisors.filter((_, i) => first.went[i]);
  if (!active.length) return { rest: n, exponents: divisors.map(() => 0) };
  const squares = divideOut(
    first.rest,
    active.map((divisor) => Z.mul(divisor, divisor)),
  );
  const last = divideOnce(squares.rest, active);
  const counts = squares.exponents.map((pairs, i) => 1 + 2 * pairs + Number(last.went[i]));
  let next = 0;
  return { rest: last.rest, exponents: first.went.map((went) => (went ? counts[next++] : 0)) };
}
