import fc from 'fast-check';

import { MAX_RANGE, positionAt, scrolledTo } from './scroll-map';

const ranges = fc.integer({ min: MAX_RANGE + 1, max: 400_000_000 });

test('short content scrolls as it is', () => {
  expect(positionAt(700, 1000)).toEqual({ top: 700, shift: 0 });
  expect(scrolledTo(900, { top: 0, shift: 0 }, 1000)).toEqual({ top: 900, shift: 0 });
});

test('dragging the scroll bar reaches both ends and the middle', () => {
  const range = 40_000_000;
  const offsetAt = (top) => top + scrolledTo(top, positionAt(range / 4, range), range).shift;
  expect([0, MAX_RANGE / 2, MAX_RANGE].map(offsetAt)).toEqual([0, range / 2, range]);
});

test('from anywhere, content moves with the finger all the way to either end', () => {
  fc.assert(
    fc.property(ranges, fc.nat(400_000_000), fc.constantFrom(-2999, 2999), (range, seed, step) => {
      let position = positionAt(seed % range, range);
      let offset = seed % range;
      const end = step < 0 ? 0 : range;
      while (offset !== end) {
        const top = Math.max(0, Math.min(MAX_RANGE, position.top + step));
        position = scrolledTo(top, position, range);
        offset = Math.max(0, Math.min(range, offset + step));
        if (position.top + position.shift !== offset) return false;
      }
      return true;
    }),
    { numRuns: 40 },
  );
});
