import fc from 'fast-check';

import { planRows, rowOf, rowStart, writeRow } from './rows';

function rows(written, style, width) {
  const plan = planRows({ negative: false, base: 10, ...written }, style, width);
  const digits = written.pieces.join('');
  const texts = Array.from({ length: plan.rowCount }, (_, row) =>
    writeRow(plan, row, digits.slice(rowStart(plan, row), rowStart(plan, row + 1))).trimEnd(),
  );
  return { plan, texts };
}

test('groups line up from the units digit, with the sign and the point in place', () => {
  const written = { negative: true, pieces: ['1234', '5678901'], point: 4 };
  expect(rows(written, { locale: 'it', groupDigits: true }, 13).texts).toEqual([
    '  −1 234,567',
    ' 890 1',
  ]);
});

test('rows hold every digit once, within the width, and each is found in its row', () => {
  const digits = fc.stringMatching(/^[0-7]{1,200}$/, { size: 'large' });
  fc.assert(
    fc.property(
      digits,
      fc.constantFrom(8, 16),
      fc.boolean(),
      fc.integer({ min: 7, max: 80 }),
      (all, base, groupDigits, width) => {
        const { plan, texts } = rows({ base, pieces: [all] }, { locale: 'en', groupDigits }, width);
        expect(texts.join('').replaceAll(' ', '')).toBe(all);
        expect(texts.filter((text) => text.length > width || !text)).toEqual([]);
        for (let offset = 0; offset < all.length; offset += 7) {
          const row = rowOf(plan, offset);
          expect(texts[row].replaceAll(' ', '')[offset - rowStart(plan, row)]).toBe(all[offset]);
        }
      },
    ),
  );
});
