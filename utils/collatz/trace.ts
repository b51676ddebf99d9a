import type { CollatzPoint } from '@/types/collatz';

/** A trace has at most twice this many points, and three more. */
export const MAX_STRETCHES = 1000;

interface Stretch {
  low: CollatzPoint;
  high: CollatzPoint;
}

const join = (a: Stretch, b: Stretch): Stretch => ({
  low: b.low.log10 < a.low.log10 ? b.low : a.low,
  high: b.high.log10 > a.high.log10 ? b.high : a.high,
});

/** The outline of a run in bounded memory: when the stretches run out, neighbours are joined. */
export class Trace {
  private stretches: Stretch[] = [];
  private width = 2;

  /** Takes every step in order, from 0. */
  add(point: CollatzPoint): void {
    if (point.step === this.width * MAX_STRETCHES) {
      const narrow = this.stretches;
      this.stretches = narrow.flatMap((stretch, i) => (i % 2 ? join(narrow[i - 1], stretch) : []));
      this.width *= 2;
    }
    const stretch = (this.stretches[Math.floor(point.step / this.width)] ??= {
      low: point,
      high: point,
    });
    if (point.log10 <= stretch.low.log10) stretch.low = point;
    else if (point.log10 > stretch.high.log10) stretch.high = point;
  }

  /** In order of steps, with the given points among them. */
  points(...kept: CollatzPoint[]): CollatzPoint[] {
    const extremes = this.stretches.flatMap(({ low, high }) => [low, high]);
    return [...new Set([...kept, ...extremes])].sort((a, b) => a.step - b.step);
  }
}
