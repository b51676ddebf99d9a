// Between limbs and the arrays of doubles that the schoolbook kernels work on.
import type { Workspace } from '../runtime';
import { large, type Large, type Radix } from './large';

/** The zeros that the kernels need on either side of an array. */
export const MARGIN = 16;

export function writeCoefficients(space: Workspace, { limbs }: Large, factor = 1): number {
  const staged = space.allocate(limbs.length * 4);
  const at = space.zeros(limbs.length, MARGIN);
  space.write(staged, limbs);
  space.ints[staged / 4 + limbs.length] = 0;
  space.kernels.widen(at, staged, limbs.length, factor);
  return at;
}

/** The signed number that fits `count` limbs, from its coefficients, `step` bytes apart. */
export function readCoefficients(
  space: Workspace,
  at: number,
  count: number,
  radix: Radix,
  step = 8,
): Large {
  const quarter = Math.ceil(count / 4);
  const staged = space.allocate(quarter * 16);
  const negative = space.kernels.carry(staged, at, quarter, step, quarter * step, radix);
  return large(radix, space.read(staged, count), negative !== 0);
}
