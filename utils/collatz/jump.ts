/**
 * Many Collatz steps at once. Call a move one halving, with the 3n + 1 before it if n is odd. The
 * lowest k bits of n decide its next k moves, and if c of them are odd,
 *
 *   moves(a·2^k + b) = a·3^c + moves(b).
 *
 * So 11 = 2·4 + 3 follows 3 → 5 → 8, and lands on 2·9 + 8 = 26. Splitting k in half again and
 * again makes the work a few multiplications of each size, not a pass over n for each step.
 */
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend } from '@/utils/meter';

/** From below 2^32, this many moves stay below 2·3^32, which a double holds exactly. */
const LEAF_MOVES = 32;
const LEAF_COST = 6000;

/** Hears of each move in turn, and returns false to abandon the jump. */
export type Watcher = (isOdd: boolean) => boolean;

interface Landing {
  value: Integer;
  /** 3^c */
  power: Integer;
}

function inDoubles(n: number, moves: number, watch: Watcher): Landing | undefined {
  spend(LEAF_COST);
  let value = n;
  let power = 1;
  for (let move = 0; move < moves; move++) {
    const isOdd = (value & 1) === 1;
    if (!watch(isOdd)) return undefined;
    value = (isOdd ? 3 * value + 1 : value) / 2;
    if (isOdd) power *= 3;
  }
  return { value: Z.fromNumber(value), power: Z.fromNumber(power) };
}

function inHalves(n: Integer, moves: number, watch: Watcher): Landing | undefined {
  const first = jump(n, moves >> 1, watch);
  const second = first && jump(first.value, moves - (moves >> 1), watch);
  return second && { value: second.value, power: Z.mul(first.power, second.power) };
}

/** Call it within `Z.workingInBase(2, …)`, where taking bits off a number is linear. */
export function jump(n: Integer, moves: number, watch: Watcher): Landing | undefined {
  const high = Z.shiftBinary(n, -moves);
  const low = Z.sub(n, Z.shiftBinary(high, moves));
  const landing =
    moves <= LEAF_MOVES ? inDoubles(Z.toNumber(low), moves, watch) : inHalves(low, moves, watch);
  if (!landing) return undefined;
  return { value: Z.add(Z.mul(high, landing.power), landing.value), power: landing.power };
}
