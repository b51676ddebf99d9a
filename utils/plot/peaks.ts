/**
 * One point for each pixel cuts a narrow peak short, and draws a wave that is faster than the pixels
 * as a slower one. Both show as sharp bends, so a step beside such a bend is searched for more.
 */
import type { Curve } from './compile';
import type { Region, Run } from './sample';

const PROBES = 8;
/** In pixels. */
const VISIBLE = 0.5;

/** The run with the highest and lowest point of each step that goes visibly past its two ends. */
export function withPeaks({ xs, ys }: Run, { at }: Curve, { pixelX, pixelY }: Region): Run {
  const margin = VISIBLE * pixelY;
  const run: Run = { xs: [], ys: [] };

  function bendsAt(i: number): boolean {
    const share = (xs[i] - xs[i - 1]) / (xs[i + 1] - xs[i - 1]);
    return Math.abs(ys[i - 1] + share * (ys[i + 1] - ys[i - 1]) - ys[i]) > margin;
  }

  function peaksAfter(i: number): number[] {
    let low = Math.min(ys[i], ys[i + 1]) - margin;
    let high = Math.max(ys[i], ys[i + 1]) + margin;
    let lowest = NaN;
    let highest = NaN;
    for (let probe = 1; probe <= PROBES; probe++) {
      const x = xs[i] + ((xs[i + 1] - xs[i]) * probe) / (PROBES + 1);
      const y = at(x);
      if (y < low) [low, lowest] = [y, x];
      if (y > high) [high, highest] = [y, x];
    }
    return [lowest, highest].filter(Number.isFinite).sort((a, b) => a - b);
  }

  for (let i = 0; i < xs.length; i++) {
    run.xs.push(xs[i]);
    run.ys.push(ys[i]);
    if (xs[i + 1] - xs[i] > VISIBLE * pixelX && (bendsAt(i) || bendsAt(i + 1))) {
      const peaks = peaksAfter(i);
      run.xs.push(...peaks);
      run.ys.push(...peaks.map(at));
    }
  }
  return run;
}
