import fc from 'fast-check';

import { CalcError, NeedsConfirmation } from '@/utils/errors';
import { withMeter } from '@/utils/meter';

import { evaluate, FUNCTIONS, localizeExpression, parse, rawText } from './index';

const MAX_UNITS = 3e7;
const MAX_DIGITS = 10_000;
const OVER_CAP = 'over the cap';

/** The digits, or an error's code. The caps on work and digits bound time and memory. */
function outcomeOf(text, locale) {
  let left = MAX_UNITS;
  let seed = 0;
  const spend = (units) => {
    if (!((left -= units) > 0)) throw new NeedsConfirmation(0);
  };
  const random = (bytes) => bytes.forEach((_, i) => (bytes[i] = seed = (seed * 75 + 74) % 65_537));
  const context = { angle: 'deg', random, maxDigits: MAX_DIGITS };
  try {
    return withMeter({ spend, progress() {} }, () =>
      rawText(evaluate(parse(text, locale).tree, context), 10, 20),
    );
  } catch (error) {
    if (error instanceof NeedsConfirmation) return OVER_CAP;
    if (!(error instanceof CalcError) || error.failure.code === 'internal') throw error;
    expect(error.failure.position ?? 0).toBeLessThanOrEqual(text.length);
    return error.failure.code;
  }
}

/** A value must also survive being stored, and shown again in either language. */
function expectValueOrKnownError(text, locale) {
  const outcome = outcomeOf(text, locale);
  if (/^[a-z]/.test(outcome)) return;
  expect(outcome).toMatch(/^-?\d+([/.]\d+)?$/);
  const stored = parse(text, locale).expression;
  for (const shown of ['en', 'it']) {
    expect([outcome, OVER_CAP]).toContain(outcomeOf(localizeExpression(stored, shown), shown));
  }
}

const CALLS = Object.keys(FUNCTIONS).map((name) => `${name}(`);
const digit = fc.constantFrom(...'0123456789');
const piece = fc.oneof(
  { arbitrary: digit, weight: 8 },
  { arbitrary: fc.constantFrom(...'+-*/^!().,; ', 'mod'), weight: 5 },
  fc.constantFrom(..."√∛π²⁻½−×÷%x='_\n\u00a0\u200b１[]😀e", '0x', '0b', 'ans', '\ud83d'),
  fc.constantFrom(...CALLS),
);
const phrase = (maxLength) => fc.string({ unit: piece, maxLength });
const opener = fc.constantFrom('(', '-', '√', '2^', '1+(', '1/(1+', 'pi*(', ...CALLS);

test.each([
  ['the language’s own pieces', phrase(12), 4000],
  ['any Unicode', fc.string({ unit: fc.oneof(digit, fc.string({ unit: 'binary' })) }), 500],
  [
    'long input',
    fc.tuple(phrase(4), fc.nat(20_000)).map(([part, count]) => `1${part.repeat(count)}`),
    80,
  ],
  [
    'deep input',
    fc
      .tuple(opener, opener, fc.nat(700), digit)
      .map(([outer, inner, depth, core]) => (outer + inner).repeat(depth) + core),
    80,
  ],
])('%s gives a value or a known error', (_, texts, numRuns) => {
  fc.assert(fc.property(texts, fc.constantFrom('en', 'it'), expectValueOrKnownError), { numRuns });
});
