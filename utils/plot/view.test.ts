import fc from 'fast-check';

import { labelled, ticksOf } from './ticks';
import { snapped, stepped } from './trace';
import { homeView, MAX_SPAN, MIN_SPAN, panned, regionOf, scalesOf, zoomed } from './view';

const SIZE = { width: 400, height: 300 };
const HOME = homeView(SIZE);

const move = fc.tuple(
  fc.constantFrom('both', 'x', 'y'),
  fc.integer({ min: -80, max: 80 }).map((power) => 10 ** (power / 10)),
  fc.integer({ min: -900, max: 900 }),
  fc.integer({ min: -900, max: 900 }),
);
const anyView = fc
  .array(move)
  .map((moves) =>
    moves.reduce(
      (view, [axes, factor, x, y]) => panned(zoomed(view, SIZE, axes, factor), SIZE, x, y),
      HOME,
    ),
  );

test('after any gestures the spans are within limits, and the region covers the view', () => {
  fc.assert(
    fc.property(anyView, (view) => {
      const { left, right, bottom, top } = regionOf(view, SIZE);
      const { x, y } = scalesOf(view, SIZE);
      expect(Math.min(view.spanX, view.spanY)).toBeGreaterThanOrEqual(MIN_SPAN);
      expect(Math.max(view.spanX, view.spanY)).toBeLessThanOrEqual(MAX_SPAN);
      expect(Math.max(x(left), y(top), 400 - x(right), 300 - y(bottom))).toBeLessThan(-2);
    }),
  );
});

test('labels never overlap, and tracing always steps to a short number', () => {
  fc.assert(
    fc.property(anyView, (view) => {
      const room = (label) => 8 * label.length;
      const ticks = labelled(
        ticksOf({ scale: scalesOf(view, SIZE).x, write: String }),
        room,
        () => true,
      );
      expect(ticks.slice(1).every(({ at, label }, i) => at - ticks[i].at > room(label) - 1)).toBe(
        true,
      );
      const centre = stepped(view, undefined, 1);
      const next = stepped(view, centre, 1);
      expect(next).toBeGreaterThan(centre);
      expect(Number(next.toPrecision(15))).toBe(next);
    }),
  );
});

test('a small phone has two labels across at every zoom, to tell the scale', () => {
  const size = { width: 326, height: 256 };
  const write = (value) => value.toLocaleString('en', { maximumFractionDigits: 7 });
  const room = (label) => 7.2 * label.length + 12;
  const fits = ({ at, label }) => at > room(label) / 2 && at + room(label) / 2 < size.width - 15;
  for (let spanX = MAX_SPAN; spanX >= MIN_SPAN; spanX /= 1.1) {
    const ticks = ticksOf({ scale: scalesOf({ ...HOME, spanX }, size).x, write });
    expect(labelled(ticks, room, fits).length).toBeGreaterThanOrEqual(2);
  }
});

test('the point under the fingers stays there', () => {
  const before = scalesOf(HOME, SIZE);
  const after = scalesOf(panned(zoomed(HOME, SIZE, 'both', 3, { x: 50, y: 70 }), SIZE, 5, 8), SIZE);
  expect(after.x(before.x.invert(50))).toBeCloseTo(55);
  expect(after.y(before.y.invert(70))).toBeCloseTo(78);
});

test('each axis reaches both limits by itself', () => {
  expect(zoomed(HOME, SIZE, 'x', 1e9)).toEqual({ ...HOME, spanX: MIN_SPAN });
  expect(zoomed(HOME, SIZE, 'y', 1e-9)).toEqual({ ...HOME, spanY: MAX_SPAN });
});

test('a tap snaps to a tenth, and steps go by halves', () => {
  expect(snapped(HOME, 0.31)).toBe(0.3);
  expect([stepped(HOME, 0.3, 1), stepped(HOME, 0.5, 1), stepped(HOME, 0.3, -1)]).toEqual([
    0.5, 1, 0,
  ]);
});
