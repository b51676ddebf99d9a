import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

import * as B from './ball';
import type { Ball } from './ball';
import { foldTree } from './fold-tree';
import { checkSize } from './size';

export type Compute = (inputs: Ball[], precision: number) => Ball;

/** Settles the default 50 places of most values at the first try. */
const FIRST_PRECISION = 72;
/** A search for a difference ends at this many digits, plus so many for each digit of `span`. */
const SEARCH_DIGITS = 2000;
const SEARCH_DIGITS_PER_SPAN = 4;
const MAX_SPAN_OF_TINY = 25_000;

/** A way to enclose one real number at any precision. It remembers its best ball. */
export class Formula {
  private ball = B.UNBOUNDED;
  private precision = 0;

  constructor(
    private readonly inputs: readonly Formula[],
    private readonly compute: Compute,
    /** Digits that `compute` loses, which the inputs must therefore have in addition. */
    private readonly lostDigits = 0,
    /** The most digits that any value in the formula has: how far cancellation may plausibly go. */
    private span = 0,
  ) {}

  static of(x: Rational): Formula {
    const compute: Compute = (_, precision) =>
      Q.isInteger(x)
        ? B.trim(B.exact(x.num), precision)
        : B.div(B.exact(x.num), B.exact(x.den), precision);
    return new Formula([], compute, 0, Q.height(x));
  }

  enclose(wanted = FIRST_PRECISION): Ball {
    return foldTree<[Formula, number], Ball>(
      [this, wanted],
      ([formula, precision]) =>
        formula.precision >= precision
          ? []
          : formula.inputs.map((input) => [input, precision + formula.lostDigits]),
      ([formula, precision], balls) => formula.update(balls, precision),
    );
  }

  private update(balls: Ball[], precision: number): Ball {
    if (this.precision >= precision) return B.trim(this.ball, precision);
    const ball = balls.every(B.isBounded) ? this.compute(balls, precision) : B.UNBOUNDED;
    const size = B.excludesZero(ball) ? B.size(ball) : 0;
    const spans = this.inputs.map((input) => input.span);
    this.span = Math.max(this.span, size, Math.min(-size, MAX_SPAN_OF_TINY), ...spans);
    this.ball = ball;
    this.precision = precision;
    return ball;
  }

  /**
   * Raises the precision until `decide` answers, which should take an error below 10^-places.
   * Throws `undetermined` when it still does not, as for the sign of a zero in disguise.
   */
  refine<T>(places: number, decide: (ball: Ball, precision: number) => T | undefined): T {
    for (let precision = Math.max(this.precision, FIRST_PRECISION); ;) {
      const ball = this.enclose(precision);
      const answer = decide(ball, precision);
      if (answer !== undefined) return answer;
      const limit = SEARCH_DIGITS + places + Math.ceil(SEARCH_DIGITS_PER_SPAN * this.span);
      if (precision >= limit) throw new CalcError('undetermined');
      const missing = B.excludesZero(ball) ? Math.ceil(ball.error + places) : -1;
      precision = missing >= 0 ? precision + missing + 20 : Math.min(2 * precision, limit);
      checkSize(precision - places);
    }
  }

  /** floor(x · 10^places), or with `nearest` the integer nearest to x · 10^places. */
  toScaled(places: number, nearest: boolean): Integer {
    return this.refine(places, (ball, precision) => {
      if (ball.error > -places) return undefined;
      if (B.excludesZero(ball) && B.upperSize(ball) < -places - 1) {
        return nearest || Z.sign(ball.mid) > 0 ? 0n : -1n;
      }
      const exp = Math.floor(Math.max(ball.error - 2, -places - precision));
      const { mid, error } = B.rescale(ball, exp);
      const radius = Z.fromNumber(Math.ceil(10 ** (error - exp)) + 1);
      const dropped = -places - exp;
      const middle = nearest ? Z.add(mid, Z.shiftDecimal(5n, dropped - 1)) : mid;
      const low = Z.shiftDecimal(Z.sub(middle, radius), -dropped);
      return Z.equals(low, Z.shiftDecimal(Z.add(middle, radius), -dropped)) ? low : undefined;
    });
  }
}
