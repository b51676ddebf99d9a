/**
 * Turns a curve into unbroken runs of points. Two neighbouring points are joined only where
 * interval arithmetic has shown the function to be continuous between them, so no line crosses a
 * pole, a jump or a gap, and steepness alone breaks nothing. Suspect stretches are halved until
 * they are cleared or are far narrower than a pixel.
 */
import type { Curve } from './compile';
import { withPeaks } from './peaks';
import { stretch } from './span';

/** The part of the plane to be drawn, and the size of a pixel in it. */
export interface Region {
  left: number;
  right: number;
  bottom: number;
  top: number;
  pixelX: number;
  pixelY: number;
}

/** Points in order of x. A run of one point is a dot. */
export interface Run {
  xs: number[];
  ys: number[];
}

/** A stretch of x. An `unseen` one is undefined or out of the region throughout. */
interface Piece {
  from: number;
  to: number;
  kind: 'joined' | 'suspect' | 'unseen';
  halves?: Piece[];
}

/** Tests of stretches narrower than a pixel, shared evenly by all the suspects of a curve. */
const BUDGET = 2400;
const MAX_HALVINGS = 48;
/** In pixels. This near to a break, a run goes on only while it still visibly rises or falls. */
const NEAR_BREAK = 1 / 256;
const VISIBLE_RISE = 0.1;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

/**
 * About one x for each pixel, fixed in the plane so that a pan does not make the line shimmer. They
 * are unevenly spaced, or a fast wave would pass for a slow one.
 */
function columnsOf({ left, right, pixelX }: Region): number[] {
  const columns: number[] = [];
  for (let i = Math.floor(left / pixelX) - 1; i <= right / pixelX + 1; i++) {
    columns.push((i + (((i % 65_536) * GOLDEN) % 1) * 0.4) * pixelX);
  }
  return columns;
}

function judge(curve: Curve, { bottom, top }: Region, from: number, to: number): Piece['kind'] {
  const verdict = curve.over(stretch(from, to));
  if (typeof verdict === 'string') return verdict === 'suspect' ? verdict : 'unseen';
  if (verdict.low > top || verdict.high < bottom) return 'unseen';
  return Number.isFinite(verdict.high - verdict.low) ? 'joined' : 'suspect';
}

/** One piece for each pixel that is not unseen. Wide stretches are judged first, and most pass. */
function pixelsOf(curve: Curve, region: Region): Piece[] {
  const columns = columnsOf(region);
  const pieces: Piece[] = [];
  function split(first: number, last: number): void {
    const kind = judge(curve, region, columns[first], columns[last]);
    if (kind === 'suspect' && last - first > 1) {
      split(first, (first + last) >> 1);
      split((first + last) >> 1, last);
    } else if (kind !== 'unseen') {
      for (let i = first; i < last; i++)
        pieces.push({ from: columns[i], to: columns[i + 1], kind });
    }
  }
  split(0, columns.length - 1);
  return pieces;
}

/** Gives suspects their halves, a level at a time. */
function narrow(pieces: Piece[], curve: Curve, region: Region): void {
  let suspects = pieces.filter(({ kind }) => kind === 'suspect');
  let left = BUDGET;
  for (let level = 0; level < MAX_HALVINGS && 2 * suspects.length <= left; level++) {
    left -= 2 * suspects.length;
    const narrower: Piece[] = [];
    const half = (from: number, to: number): Piece => {
      const piece = { from, to, kind: judge(curve, region, from, to) };
      if (piece.kind === 'suspect') narrower.push(piece);
      return piece;
    };
    for (const piece of suspects) {
      const { from, to } = piece;
      const middle = (from + to) / 2;
      if (from < middle && middle < to) piece.halves = [half(from, middle), half(middle, to)];
    }
    suspects = narrower;
  }
}

/**
 * The index at which a run should end, going in `direction`. Beside a hole, as in (1 − cos x)/x²,
 * the last points are rounding noise; beside a pole they are what takes the line off the screen.
 */
function endOf({ xs, ys }: Run, direction: 1 | -1, { pixelX, pixelY }: Region): number {
  const end = direction > 0 ? xs.length - 1 : 0;
  let i = end;
  while (Math.abs(xs[end] - xs[i - direction]) < NEAR_BREAK * pixelX) i -= direction;
  while (i !== end && Math.abs(ys[i] - ys[i - direction]) > VISIBLE_RISE * pixelY) i += direction;
  return i;
}

export function sample(curve: Curve, region: Region): Run[] {
  const runs: Run[] = [];
  let run: Run = { xs: [], ys: [] };
  function extend(x: number): void {
    const y = curve.at(x);
    if (!Number.isFinite(y)) return;
    run.xs.push(x);
    run.ys.push(y);
  }
  let dotted = -Infinity;
  function draw({ from, to, kind, halves }: Piece): void {
    if (halves) return halves.forEach(draw);
    if (kind === 'unseen') return;
    if (kind === 'suspect') {
      // Where breaks are too many to find, as in floor(x) from afar, the curve is drawn in dots.
      if (to - from < NEAR_BREAK * region.pixelX || from - dotted < region.pixelX / 2) return;
      dotted = from;
    }
    if (from !== run.xs[run.xs.length - 1]) {
      runs.push((run = { xs: [], ys: [] }));
      extend(from);
    }
    if (kind === 'joined') extend(to);
  }
  const pieces = pixelsOf(curve, region);
  narrow(pieces, curve, region);
  pieces.forEach(draw);
  return runs.flatMap((whole) => {
    const [from, to] = [endOf(whole, -1, region), endOf(whole, 1, region) + 1];
    const kept = { xs: whole.xs.slice(from, to), ys: whole.ys.slice(from, to) };
    return from < to ? withPeaks(kept, curve, region) : [];
  });
}
