import fc from 'fast-check';

import { FUNCTIONS } from '@/utils/expression';

import { compile } from './compile';
import { UNARY } from './operations';
import { pathOf, UNITS_PER_PIXEL } from './path';
import { sample } from './sample';
import { stretch } from './span';
import { homeView, regionOf } from './view';

const SIZE = { width: 360, height: 300 };
const HOME = regionOf(homeView(SIZE), SIZE);
const { PI } = Math;

const curveOf = (text) => compile(text, 'en', () => {});
const runsOf = (text, region = HOME) => sample(curveOf(text), region);

const span = fc.integer({ min: -600, max: 600 }).map((power) => 10 ** (power / 100));
const offset = fc.integer({ min: -500, max: 500 }).map((share) => share / 1000);

/** Any zoom of either axis, with (x, y) somewhere in view. */
const regionAround = (x, y) =>
  fc
    .tuple(span, span, offset, offset)
    .map(([spanX, spanY, right, up]) =>
      regionOf({ x: x + right * spanX, y: y + up * spanY, spanX, spanY }, SIZE),
    );

const only =
  (...breaks) =>
  (from, to) =>
    breaks.some((x) => from < x && x < to);
const every = (period, first, except?) => (from, to) => {
  const k = Math.floor((from - first) / period) + 1;
  const margin = 4e-16 * Math.abs(to);
  return [k, k + 1]
    .map((i) => first + i * period)
    .some((x) => from + margin < x && x < to - margin && x !== except);
};

// Each has a point to look at, and says whether a stretch holds one of its breaks.
test.each([
  ['tan(x)', PI / 2, every(PI, PI / 2)],
  ['tan(x)', 1e5, every(PI, PI / 2)],
  ['1/x', 0, only(0)],
  ['1e-9/(x-0.3)', 0.3, only(0.3)],
  ['(x+3)/(x-2)', 2, only(2)],
  ['1/(x^2-2x+1)', 1, only(1)],
  ['1/(x^2-2)', Math.SQRT2, only(Math.SQRT2, -Math.SQRT2)],
  ['1/(1+sin(x))', -PI / 2, every(2 * PI, -PI / 2)],
  ['1/cos(x)', PI / 2, every(PI, PI / 2)],
  ['(x-1)^-2', 1, only(1)],
  ['ln(abs(x-1))', 1, only(1)],
  ['x*floor(x)', 1, every(1, 0, 0)],
  ['ceil(x)/1e6', 3, every(1, 0)],
  ['round(x)', 0.5, every(1, 0.5)],
  ['x mod 3', -3, every(3, 0)],
  ['abs(x-1)/(x-1)', 1, only(1)],
  ['atan(1/(x-1))', 1, only(1)],
  ['sqrt((x-5)^2-1e-14)', 5, only(5)],
  ['asin(1.000001sin(x))', PI / 2, every(PI, PI / 2)],
])('no line of %s crosses a break near %d, at any zoom and pan', (text, x, holdsBreak) => {
  const curve = curveOf(text);
  fc.assert(
    fc.property(regionAround(x, 0), (region) =>
      sample(curve, region).every(({ xs }) => !holdsBreak(xs[0], xs.at(-1))),
    ),
    { numRuns: 150 },
  );
});

test.each([
  'atan(1e9x)',
  'cbrt(x)',
  'x^(1/9)',
  '1e12x',
  'x/sqrt(x*x+1e-12)',
  '1/(1+exp(-1e6x))',
  'abs(x)',
  'sin(1000x)',
  '1/(x^2-2x+1.0001)',
  'sqrt(1-sin(x)^2)',
])('the continuous %s is joined wherever it is in view', (text) => {
  const curve = curveOf(text);
  fc.assert(
    fc.property(regionAround(0, 0), (region) => {
      const runs = sample(curve, region);
      const isOutside = (y) => y > region.top || y < region.bottom;
      const inner = [
        ...runs.slice(1).map(({ ys }) => ys[0]),
        ...runs.slice(0, -1).map(({ ys }) => ys.at(-1)),
      ];
      return inner.every(isOutside);
    }),
    { numRuns: 100 },
  );
});

test('whatever is in view is drawn', () => {
  const texts = [
    'tan(x)',
    'x*floor(x)',
    'sqrt(x)',
    'x^x',
    'x^(2/3)',
    'acos(x/5)',
    'x mod -2',
    'exp(exp(x))',
  ];
  for (const text of texts) {
    const runs = runsOf(text);
    const { at } = curveOf(text);
    for (let x = -9.987; x < 10; x += 0.1) {
      const isDrawn = runs.some(({ xs }) => xs[0] <= x && x <= xs.at(-1));
      if (Math.abs(at(x)) < 8 || Number.isNaN(at(x)))
        expect([text, x, isDrawn]).toEqual([text, x, !Number.isNaN(at(x))]);
    }
  }
});

test('lines run up to their breaks, and off the screen at a pole', () => {
  const [root] = runsOf('sqrt(x-1/3)');
  expect(root.ys[0]).toBeLessThan(HOME.pixelY / 2);
  expect(runsOf('log(x-1/3)')[0].ys[0]).toBeLessThan(-10);
  const [left, right] = runsOf('1/(x-1/3)');
  expect([left.ys.at(-1) < HOME.bottom, right.ys[0] > HOME.top]).toEqual([true, true]);
});

test.each([
  ['(1-cos(x))/x^2', 0, 0.5],
  ['(x^2-1)/(x-1)', 1, 2],
  ['(x-sin(x))/x^3', 0, 1 / 6],
])('rounding noise beside the hole of %s is not drawn', (text, hole, limit) => {
  const near = runsOf(text).flatMap(({ xs, ys }) =>
    ys.filter((_, i) => Math.abs(xs[i] - hole) < 0.01),
  );
  expect(near.length).toBeGreaterThan(1);
  expect(Math.max(...near.map((y) => Math.abs(y - limit)))).toBeLessThan(HOME.pixelY);
});

test.each([60, 100, 113, 125, 226, 1000, 12_345])(
  '5sin(%dx), faster than the pixels, fills its band and is not drawn as a slower wave',
  (frequency) => {
    const [{ xs, ys }] = runsOf(`5sin(${frequency}x)`);
    for (let x = -10; x < 10; x += HOME.pixelX) {
      const near = ys.filter((_, i) => Math.abs(xs[i] - x) < 2 * HOME.pixelX);
      expect(Math.max(...near) - Math.min(...near)).toBeGreaterThan(9);
    }
  },
);

test('a peak about a pixel wide reaches its height wherever it falls', () => {
  for (let centre = 100; centre < 112; centre++) {
    const [{ ys }] = runsOf(`5/(1+1000(x-${centre}/100)^2)`);
    expect(Math.max(...ys)).toBeGreaterThan(4.9);
  }
});

test('breaks too many to find leave a dot in every pixel', () => {
  const region = regionOf({ x: 0, y: 0, spanX: 1e5, spanY: 1e5 }, SIZE);
  const runs = runsOf('floor(x)', region);
  expect(runs.length).toBeGreaterThan((region.right - region.left) / region.pixelX);
  expect(runs.every(({ xs }) => xs.length === 1)).toBe(true);
});

test('a path is cut at the edges of its region', () => {
  const region = {
    left: 0,
    right: 4,
    bottom: 0,
    top: 2,
    pixelX: UNITS_PER_PIXEL / 100,
    pixelY: UNITS_PER_PIXEL,
  };
  const runs = [
    { xs: [0, 1, 2, 3], ys: [1, 3, 4, -4] },
    { xs: [4], ys: [1] },
  ];
  expect(pathOf(runs, region)).toBe('M0 1L50 0M225 0L250 2M400 1h1');
});

test('an overflow far out does not hide the rest of a curve', () => {
  const region = regionOf({ x: 0, y: 0, spanX: 1e4, spanY: 4 }, SIZE);
  const [{ xs }] = runsOf('sqrt(exp(x)/(1+exp(x)))', region);
  expect([xs[0] <= region.left, Math.round(xs.at(-1) / 100)]).toEqual([true, 7]);
});

const { formula } = fc.letrec((tie) => ({
  formula: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('x', 'x', 'x-1', '2x+0.3'),
    fc
      .tuple(
        fc.constantFrom(...Object.keys(UNARY).filter((name) => name in FUNCTIONS), '-', '1/', '2^'),
        tie('formula'),
      )
      .map(([name, inner]) => `${name}(${inner})`),
    fc
      .tuple(tie('formula'), fc.constantFrom('^2', '^3', '^-1', '^0', '^(1/3)', '^1.5', '/7'))
      .map(([inner, suffix]) => `(${inner})${suffix}`),
    fc
      .tuple(tie('formula'), fc.constantFrom('+', '-', '*', '/', '^', 'mod'), tie('formula'))
      .map(([left, operator, right]) => `(${left})${operator}(${right})`),
  ),
}));

test('for any formula, the verdict on a stretch holds at the points inside it', () => {
  const check = (text, start, width) => {
    const { at, over } = curveOf(text);
    const from = 20 * start + 1e-7 * PI;
    const verdict = over(stretch(from, from + width));
    const ys = [0, 0.13, 0.5, 0.77, 1].map((share) => at(from + share * width));
    if (typeof verdict === 'string') return verdict === 'suspect' || ys.every(Number.isNaN);
    const margin = 1e-9 * (1 + Math.abs(verdict.low) + Math.abs(verdict.high));
    return (
      margin === Infinity ||
      ys.every((y) => verdict.low - margin <= y && y <= verdict.high + margin)
    );
  };
  fc.assert(fc.property(formula, offset, span, check), { numRuns: 3000 });
});
