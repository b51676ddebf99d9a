/**
 * A right-angle floating-point transform, seen as a tree of remainders (Bernstein, "Multidigit
 * multiplication for mathematicians"; Crandall and Fagin, "Discrete weighted transforms").
 *
 * A real polynomial of degree below 4V is known from its remainder modulo X^2V − i. Since
 * X^2n − t² = (X^n − t)(X^n + t), that remainder splits in two, again and again: for example
 * a + bX modulo X² − t² becomes a + bt and a − bt. Splitting stops at leaves of 3 to 5 points,
 * which are multiplied directly, so V can be 3, 4 or 5 times a power of two.
 */
import { spend } from '@/utils/meter';

import { POINT_BYTES, type Workspace } from '../runtime';

/** Nodes up to this size fit the first-level cache, and are transformed level by level. */
const CACHED_BYTES = 24 * 1024;
const LEAVES_A_CALL = 4096;

/** V = points = leaf · 2^depth */
export interface Plan {
  readonly points: number;
  readonly leaf: number;
  readonly depth: number;
}

/** The shortest transform that holds `coefficients` coefficients. */
export function planFor(coefficients: number): Plan {
  let depth = 1;
  while (20 << depth < coefficients) depth++;
  const leaf = Math.max(3, Math.ceil(coefficients / (4 << depth)));
  return { points: leaf << depth, leaf, depth };
}

function forwardNode(
  space: Workspace,
  at: number,
  bytes: number,
  node: number,
  leaf: number,
): void {
  const { kernels, twiddles } = space;
  if (bytes > CACHED_BYTES) {
    const quarter = bytes / 4;
    spend(quarter);
    kernels.forward4(twiddles, at, quarter, node, 1);
    for (let i = 0; i < 4; i++) forwardNode(space, at + i * quarter, quarter, node * 4 + i, leaf);
    return;
  }
  for (let count = 1; bytes > leaf * POINT_BYTES * count; count *= 4) {
    kernels.forward4(twiddles, at, bytes / count / 4, node * count, count);
  }
}

function inverseNode(
  space: Workspace,
  at: number,
  bytes: number,
  node: number,
  leaf: number,
): void {
  const { kernels, twiddles } = space;
  if (bytes > CACHED_BYTES) {
    const quarter = bytes / 4;
    for (let i = 0; i < 4; i++) inverseNode(space, at + i * quarter, quarter, node * 4 + i, leaf);
    spend(quarter);
    kernels.inverse4(twiddles, at, quarter, node, 1);
    return;
  }
  for (let quarter = leaf * POINT_BYTES; quarter < bytes; quarter *= 4) {
    const count = bytes / quarter / 4;
    kernels.inverse4(twiddles, at, quarter, node * count, count);
  }
}

export function forward(space: Workspace, { points, leaf, depth }: Plan, at: number): void {
  const bytes = points * POINT_BYTES;
  if (depth % 2 === 0) return forwardNode(space, at, bytes, 1, leaf);
  space.kernels.forward2(space.twiddles, at, bytes / 2);
  forwardNode(space, at, bytes / 2, 2, leaf);
  forwardNode(space, at + bytes / 2, bytes / 2, 3, leaf);
}

/** Undoes `forward`, but for a factor of 2^depth. */
export function inverse(space: Workspace, { points, leaf, depth }: Plan, at: number): void {
  const bytes = points * POINT_BYTES;
  if (depth % 2 === 0) return inverseNode(space, at, bytes, 1, leaf);
  inverseNode(space, at, bytes / 2, 2, leaf);
  inverseNode(space, at + bytes / 2, bytes / 2, 3, leaf);
  space.kernels.inverse2(space.twiddles, at, bytes / 2);
}

/** Sets `out` to the transform of the product of `a` and `b`, or adds that to it. */
export function multiplyPoints(
  { kernels, twiddles }: Workspace,
  { leaf, depth }: Plan,
  [out, a, b]: [out: number, a: number, b: number],
  accumulate: boolean,
): void {
  const leaves = 1 << depth;
  const count = Math.min(leaves, LEAVES_A_CALL);
  for (let first = 0; first < leaves; first += count) {
    const at = first * leaf * POINT_BYTES;
    spend(count * leaf * 30);
    const node = leaves + first;
    kernels.multiplyLeaves(twiddles, out + at, a + at, b + at, leaf, node, count, +accumulate);
  }
}
