/**
 * A Collatz run in two parts. While the value is long it jumps, and only counts the c triplings
 * and h halvings: the value is then start·3^c/2^h to 30 digits, which is all that a chart needs.
 * That also finds the step of the peak for certain, since within a million steps two such ratios
 * differ by at least 6 parts in 10^8. Once the value is short it goes step by step.
 */
import type { CollatzPath, CollatzPoint } from '@/types/collatz';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import type { Integer } from '@/utils/integer';
import { spend, withProgress } from '@/utils/meter';

import { jump } from './jump';
import { Trace } from './trace';

export const MAX_STEPS = 1_000_000;

/** Values jump while they are longer than this, and no jump takes them below half of it. */
const SHORT_BITS = 256;
/** A trace holds the digits of values that fit a line. */
const SHOWN_DIGITS = 26;
const STEP_COST = 2000;
/** What a typical run takes for each digit of its start; only the progress bar relies on it. */
const STEPS_PER_DIGIT = 24;
const LOG_2 = Math.log10(2);
const LOG_3 = Math.log10(3);

/** floor(start · 3^triplings / 2^halvings) + offset */
export interface PeakFormula {
  triplings: number;
  halvings: number;
  offset: Integer;
}

export interface CollatzRun extends CollatzPath {
  peak: Integer;
  /** For a peak that was jumped over. It is short however long the start is. */
  peakFormula?: PeakFormula;
}

const roughBits = (n: Integer): number => Math.floor(Z.log10(n) / LOG_2);

function pointAt(step: number, n: Integer): CollatzPoint {
  const log10 = Z.log10(n);
  return log10 < SHOWN_DIGITS ? { step, log10, digits: Z.toString(n) } : { step, log10 };
}

const scaled = (n: Integer, triplings: number, halvings: number): Integer =>
  Z.shiftBinary(Z.mul(n, Z.pow(3n, triplings)), -halvings);

class Walk {
  private readonly trace = new Trace();
  private readonly first: CollatzPoint;
  private last: CollatzPoint;
  private top: CollatzPoint;
  private triplings = 0;
  /** log10 of the peak over the start, and the triplings that led to it. */
  private topRise = 0;
  private topTriplings = 0;
  private progress = 0;

  constructor(
    private readonly start: Integer,
    private readonly limit: number,
    private readonly report: (fraction: number) => void,
  ) {
    this.first = this.last = this.top = pointAt(0, start);
    this.trace.add(this.first);
  }

  run(): CollatzRun {
    const standIn = this.standIn();
    let n = Z.workingInBase(2, () => this.jumpWhileLong(standIn));
    let peakFormula = this.top.step > 0 ? this.formulaOfTop(standIn) : undefined;
    let peak = peakFormula
      ? Z.add(scaled(this.start, peakFormula.triplings, peakFormula.halvings), peakFormula.offset)
      : this.start;
    while (n && n !== 1n && this.last.step < this.limit) {
      spend(STEP_COST);
      n = Z.isEven(n) ? Z.div(n, 2n) : Z.add(Z.mul(n, 3n), 1n);
      this.trace.add((this.last = pointAt(this.last.step + 1, n)));
      if (Z.compare(n, peak) > 0) [peak, peakFormula, this.top] = [n, undefined, this.last];
    }
    const { first, top, last } = this;
    const trace = this.trace.points(first, top, last);
    return { steps: last.step, reachedOne: n === 1n, peak, peakStep: top.step, peakFormula, trace };
  }

  /** The start, or a shorter number with the same low bits that stays long until the limit. */
  private standIn(): Integer {
    const bits = this.limit + 2 * SHORT_BITS;
    if (roughBits(this.start) <= bits) return this.start;
    const power = Z.pow(2n, bits);
    return Z.add(Z.mod(this.start, power), power);
  }

  /** The first short value, or nothing if the limit comes first. */
  private jumpWhileLong(from: Integer): Integer | undefined {
    const watch = (isOdd: boolean): boolean => (!isOdd || this.count(1)) && this.count(0);
    let n: Integer | undefined = from;
    while (n && roughBits(n) > SHORT_BITS) {
      n = jump(n, roughBits(n) - SHORT_BITS / 2, watch)?.value;
    }
    return n;
  }

  /** Counts a tripling or a halving, unless the limit has been reached. */
  private count(triplings: 0 | 1): boolean {
    if (this.last.step === this.limit) return false;
    const step = this.last.step + 1;
    this.triplings += triplings;
    const rise = this.triplings * LOG_3 - (step - this.triplings) * LOG_2;
    const log10 = this.first.log10 + rise;
    this.trace.add((this.last = { step, log10 }));
    if (rise > this.topRise) {
      this.top = this.last;
      this.topRise = rise;
      this.topTriplings = this.triplings;
    }
    if (step % 1024 === 0) {
      const expected = Math.min(this.limit, step + STEPS_PER_DIGIT * log10);
      this.report((this.progress = Math.max(this.progress, step / expected)));
    }
    return true;
  }

  /** A peak is twice the end of an odd move, and its offset depends on the low bits alone. */
  private formulaOfTop(standIn: Integer): PeakFormula {
    const triplings = this.topTriplings;
    const halvings = this.top.step - triplings;
    const offset = Z.workingInBase(2, () => {
      const { value } = jump(standIn, halvings + 1, () => true)!;
      return Z.sub(Z.mul(value, 2n), scaled(standIn, triplings, halvings));
    });
    return { triplings, halvings, offset };
  }
}

/** Follows n → n/2 or 3n + 1 until it reaches 1 or has taken `limit` steps. */
export function collatz(start: Integer, limit = MAX_STEPS): CollatzRun {
  if (Z.sign(start) < 1) throw new CalcError('startBelowOne');
  return withProgress((report) => new Walk(start, limit, report).run());
}
