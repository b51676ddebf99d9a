import { scaleLinear } from 'd3-scale';

import { CalcError } from '@/utils/errors';
import { isExact } from '@/utils/expression';
import type { Random } from '@/utils/number-theory';
import * as Q from '@/utils/rational';

import type { Compiled } from './compile';
import { briefly, exactValue } from './exact';
import type { View } from './view';

/** A function's value at the traced x. NaN is undefined, and ±Infinity is beyond a double. */
export interface Reading {
  y: number;
  exact: boolean;
}

const SIGNIFICANT_DIGITS = 10;
/** About how many places a tap can choose from across the view, and how many steps cross it. */
const TAP_PLACES = 200;
const STEPS = 40;
const UNDEFINED = ['divisionByZero', 'outOfDomain'];

/** Round values across the view and a little beyond. */
const roundValues = ({ x, spanX }: View, count: number): number[] =>
  scaleLinear([x - spanX, x + spanX], [0, 1]).ticks(2 * count);

/** The round x nearest to a tap. */
export function snapped(view: View, x: number): number {
  return roundValues(view, TAP_PLACES).reduce((best, next) =>
    Math.abs(next - x) < Math.abs(best - x) ? next : best,
  );
}

export const isInView = (view: View, x: number): boolean => Math.abs(x - view.x) <= view.spanX / 2;

/** The next round x on one side, or the centre if no x in view is being traced. */
export function stepped(view: View, from: number | undefined, direction: 1 | -1): number {
  if (from === undefined || !isInView(view, from)) return snapped(view, view.x);
  const beyond = roundValues(view, STEPS).filter((x) => (x - from) * direction > 0);
  return beyond[direction > 0 ? 0 : beyond.length - 1];
}

/**
 * The Calculator's answer for x as it is written, so sin(πx) is 0 at 1 and tan(πx) is undefined at
 * 0.5, which doubles would both miss. Where that is out of reach, the curve's own value.
 */
export function readingAt({ tree, at }: Compiled, x: number, random: Random): Reading {
  const rounded = (y: number): number => Number(y.toPrecision(SIGNIFICANT_DIGITS));
  try {
    const { value, near } = briefly(() => exactValue(tree, random, Q.parse(String(x))));
    const y = rounded(near);
    return {
      y,
      exact: isExact(value) && Number.isFinite(y) && Q.equals(value, Q.parse(String(y))),
    };
  } catch (error) {
    if (!(error instanceof CalcError)) throw error;
    return { y: UNDEFINED.includes(error.failure.code) ? NaN : rounded(at(x)), exact: false };
  }
}
