import fc from 'fast-check';

import { layOut, PADDING } from './layout';

const text = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'0123456789,. +𝑥'), minLength: 1, maxLength, size: 'max' });
const bare = (value) => value.replace(/\s/g, '');

test('every character is drawn inside a widget of any allowed size', () => {
  const width = fc.integer({ min: 148, max: 700 });
  const height = fc.integer({ min: 110, max: 400 });
  fc.assert(
    fc.property(text(60), text(40), width, height, (expression, resultPreview, across, down) => {
      const layout = layOut({ expression, resultPreview, note: 'cut', spoken: '' }, across, down);
      expect(bare(layout.expression.text)).toBe(bare(expression));
      expect(bare(layout.result.text)).toBe(bare(resultPreview));
      let used = 0;
      for (const block of [layout.expression, layout.result]) {
        const lines = block.text.split('\n');
        const longest = Math.max(...lines.map((line) => Array.from(line).length));
        expect(longest * block.size * 0.6).toBeLessThanOrEqual(across - 2 * PADDING);
        used += lines.length * block.size * 1.32;
      }
      expect(used).toBeLessThan(down - 2 * PADDING - 18);
    }),
  );
});

test('a short result shrinks to stay on one line', () => {
  const snapshot = { expression: '1234×5678', resultPreview: '= 7,006,652', note: '', spoken: '' };
  expect(layOut(snapshot, 148, 148).result).toEqual({ text: '= 7,006,652', lines: 1, size: 18 });
});
