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

/** Round values along an axis. */
export function ticksOf({ scale, write, whole }: Axis): Tick[] {
  const [from, to] = scale.range();
  return scale
    .ticks(Math.max(2, Math.abs(to - from) / SPACING))
    .filter((value) => !whole || Number.isInteger(value))
    .map((value) => ({ value, at: scale(value), label: write(value) }));
}

/**
 * Every nth tick, so that each label has the `room` that it asks, and only those that `fit`. They
 * count from zero, unless that leaves fewer than the two labels which it takes to tell the scale.
 */
export function labelled(
  ticks: Tick[],
  room: (label: string) => number,
  fits: (tick: Tick) => boolean,
): Tick[] {
  const inside = ticks.filter(fits);
  if (inside.length < 2) return inside;
  const [first, second] = ticks;
  const step = Number((second.value - first.value).toPrecision(1));
  const widest = Math.max(...ticks.map(({ label }) => room(label)));
  const every = Math.ceil(widest / Math.abs(second.at - first.at));
  const choices = Array.from({ length: every }, (_, start) =>
    inside.filter(({ value }) => (Math.round(value / step) - start) % every === 0),
  );
  return choices.find(({ length }) => length >= 2) ?? choices.flat().slice(0, 1);
}
