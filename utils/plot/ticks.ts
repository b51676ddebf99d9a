import type { ScaleLinear } from 'd3-scale';

/** From values to pixels. */
export type Scale = ScaleLinear<number, number>;

export interface Tick {
  value: number;
  /** In pixels. */
  at: number;
  label: string;
}

export interface Axis {
  scale: Scale;
  write: (value: number) => string;
  /** Only whole numbers get a tick. */
  whole?: boolean;
}

/** The pixels that an axis would like for each tick. */
const SPACING = 56;

/** Round values along an axis, far enough apart for each label to have the `room` that it asks. */
export function ticksOf({ scale, write, whole }: Axis, room: (label: string) => number): Tick[] {
  const [from, to] = scale.range();
  for (let count = Math.max(2, Math.abs(to - from) / SPACING); ; count /= 1.5) {
    const ticks = scale
      .ticks(count)
      .filter((value) => !whole || Number.isInteger(value))
      .map((value) => ({ value, at: scale(value), label: write(value) }));
    if (ticks.length < 2) return ticks;
    const gap = Math.abs(ticks[1].at - ticks[0].at);
    if (ticks.every(({ label }) => room(label) <= gap)) return ticks;
  }
}
