import type { Region, Run } from './sample';

/** Path coordinates are whole tenths of a pixel, since Hermes writes fractions slowly. */
export const UNITS_PER_PIXEL = 10;

/** SVG path data for runs, measured from the region's top left corner and cut at its edges. */
export function pathOf(runs: Run[], { left, bottom, top, pixelX, pixelY }: Region): string {
  const perX = UNITS_PER_PIXEL / pixelX;
  const perY = UNITS_PER_PIXEL / pixelY;
  const parts: string[] = [];
  for (const { xs, ys } of runs) {
    /** The point on a step of the run that is nearest to its end `i` and inside the region. */
    const point = (i: number, other: number): string => {
      const y = ys[i] > top ? top : ys[i] < bottom ? bottom : ys[i];
      const x =
        y === ys[i]
          ? xs[i]
          : xs[other] + ((xs[i] - xs[other]) * (y - ys[other])) / (ys[i] - ys[other]);
      return `${Math.round((x - left) * perX)} ${Math.round((top - y) * perY)}`;
    };
    if (xs.length === 1 && ys[0] <= top && ys[0] >= bottom) parts.push(`M${point(0, 0)}h1`);
    let isDown = false;
    for (let i = 1; i < xs.length; i++) {
      if ((ys[i] > top && ys[i - 1] > top) || (ys[i] < bottom && ys[i - 1] < bottom)) continue;
      if (!isDown) parts.push(`M${point(i - 1, i)}`);
      parts.push(`L${point(i, i - 1)}`);
      isDown = ys[i] <= top && ys[i] >= bottom;
    }
  }
  return parts.join('');
}
