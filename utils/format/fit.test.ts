import fc from 'fast-check';

import { fitDecimal, fitDigits, fitFraction, textWidth, wrapLines } from './fit';

const en = { locale: 'en', groupDigits: true };

function preview(digits) {
  return digits.length > 80
    ? { count: digits.length, head: digits.slice(0, 40), tail: digits.slice(-40) }
    : { count: digits.length, head: digits, tail: '' };
}

test('a cut number starts and ends as the whole one does, marks included, and fits', () => {
  const numbers = fc.nat(600).chain((bits) => fc.bigInt(0n, 1n << BigInt(bits)));
  const bases = fc.constantFrom(2, 8, 10, 16);
  fc.assert(
    fc.property(
      numbers,
      bases,
      fc.boolean(),
      fc.integer({ min: 8, max: 120 }),
      (n, base, groupDigits, width) => {
        const digits = n.toString(base).toUpperCase();
        const groups = new RegExp(`\\B(?=(.{${base === 2 || base === 16 ? 4 : 3}})+$)`, 'g');
        const whole = groupDigits ? digits.replace(groups, base === 10 ? ',' : ' ') : digits;
        const text = fitDigits(preview(digits), base, { ...en, groupDigits }, width);
        const [head, tail] = text.split('…');
        expect(textWidth(text)).toBeLessThanOrEqual(width);
        if (tail === undefined) return void expect(text).toBe(whole);
        expect([whole.slice(0, head.length), whole.slice(-tail.length)]).toEqual([head, tail]);
        expect(head.length + tail.length).toBeLessThan(whole.length);
      },
    ),
    { numRuns: 1000 },
  );
});

test('places are cut off, not rounded again', () => {
  const decimal = { whole: preview('0'), fraction: '6'.repeat(49) + '7', rounded: true };
  expect(fitDecimal(decimal, { ...en, locale: 'it' }, 10)).toBe('0,6666666…');
  expect(fitDecimal(decimal, en, 52)).toBe(`0.${decimal.fraction}`);
});

test('a long whole part keeps its point and a few places', () => {
  const decimal = { whole: preview('123'.repeat(50)), fraction: '456789', rounded: false };
  expect(fitDecimal(decimal, en, 24)).toBe('123,123…123,123,123.456…');
});

test('a short term of a fraction leaves its room to the other', () => {
  const long = preview('123'.repeat(50));
  expect(fitFraction(preview('1'), long, en, 22)).toBe('1/123,123,123…123,123');
  expect(fitFraction(long, preview('7'), en, 22)).toBe('123,123,123…123,123/7');
});

test('lines break between groups', () => {
  expect(wrapLines('18,446,744,073,709,551,616', 13)).toEqual([
    '18,446,744,',
    '073,709,551,',
    '616',
  ]);
  expect(wrapLines('FFFF 0000 ABCD', 10)).toEqual(['FFFF 0000', 'ABCD']);
  expect(wrapLines('123,456/789,012', 10)).toEqual(['123,456/', '789,012']);
  expect(wrapLines('123,456…789,012', 10)).toEqual(['123,456…', '789,012']);
});
