import fc from 'fast-check';
import { init } from 'gmp-wasm';

import { evaluate, isExact, parse, rawText } from '@/utils/expression';
import * as Z from '@/utils/integer';
import { withMeter } from '@/utils/meter';
import * as Q from '@/utils/rational';

import * as B from './ball';
import * as elementary from './elementary';

/** About 1,200 digits: far more than any case here shows and loses together. */
const BITS = 4000;
const NEAREST = 0;

let gmp;
let made = [];
beforeAll(async () => {
  gmp = (await init()).binding;
});
afterEach(() => {
  for (const x of made) gmp.mpfr_clear(x);
  made = [];
});

/** The result of one MPFR function. */
function mp(name, ...args) {
  const result = gmp.mpfr_t();
  gmp.mpfr_init2(result, BITS);
  gmp[`mpfr_${name}`](result, ...args, NEAREST);
  made.push(result);
  return result;
}

const decimal = (text) => mp('set_string', text, 10);

/** A term is an expression's text, and its value by MPFR given the radians in the angle unit. */
const number = (text) => ({ text: `(${text})`, oracle: () => decimal(text) });
const PI = { text: 'pi', oracle: () => mp('const_pi') };

const OPERATORS = { '+': 'add', '-': 'sub', '*': 'mul', '/': 'div', '^': 'pow' };
const join = (a, operator, b) => ({
  text: `(${a.text}${operator}${b.text})`,
  oracle: (unit) => mp(OPERATORS[operator], a.oracle(unit), b.oracle(unit)),
});

const call = (name, x) => ({
  text: `${name}(${x.text})`,
  oracle(unit) {
    if (['sin', 'cos', 'tan'].includes(name)) return mp(name, mp('mul', x.oracle(unit), unit));
    const y = mp({ ln: 'log', log: 'log10' }[name] ?? name, x.oracle(unit));
    return ['asin', 'acos', 'atan'].includes(name) ? mp('div', y, unit) : y;
  },
});

const valueOf = (text, angle = 'deg') => evaluate(parse(text, 'en').tree, { angle });

function expectAsMpfr({ text, oracle }, angle, places) {
  const unit = angle === 'deg' ? mp('div', PI.oracle(), decimal('180')) : decimal('1');
  const scaled = gmp.mpz_t();
  gmp.mpz_init(scaled);
  gmp.mpfr_get_z(scaled, mp('mul', oracle(unit), decimal(`1e${places}`)), NEAREST);
  const value = valueOf(text, angle);
  const shown = isExact(value) ? Q.toFixed(value, places) : rawText(value, 10, places);
  expect(String(BigInt(shown.replace('.', '')))).toBe(gmp.mpz_to_string(scaled, 10));
}

function check(terms) {
  const settings = [fc.constantFrom('deg', 'rad'), fc.constantFrom(1, 50, 50, 500)];
  fc.assert(fc.property(fc.noBias(terms), ...settings, expectAsMpfr), { numRuns: 20 });
}

/** Positive numbers from 10^(least − 1) to 10^most. The last digit keeps them off ties and poles. */
const sized = (least, most) =>
  fc
    .tuple(fc.bigInt({ min: 1n, max: 10n ** 25n }), fc.integer({ min: least, max: most }))
    .map(([digits, power]) => number(`0.${digits}7e${power}`));

const beside = (points, distances = sized(-150, -1)) =>
  fc
    .tuple(fc.constantFrom(...points), fc.constantFrom('+', '-'), distances)
    .map((parts) => join(...parts));

const ONE = number('1');
const signed = (sizes) => beside([number('0')], sizes);
const positive = fc.oneof(sized(-1, 3), sized(-200, 200), beside([ONE]));
const rightAngles = ['-3', '1', '2', '1000001']
  .map(number)
  .flatMap((count) => [number('90'), join(PI, '/', number('2'))].map((x) => join(count, '*', x)));
const angles = fc.oneof(signed(sized(-1, 3)), signed(sized(-200, 20)), beside(rightAngles));
const withinOne = signed(
  fc.oneof(
    sized(0, 0),
    sized(-100, 0),
    sized(-150, 0).map((gap) => join(ONE, '-', gap)),
  ),
);

const DOMAINS = {
  sqrt: positive,
  cbrt: signed(positive),
  exp: signed(fc.oneof(sized(0, 3), sized(-100, 0))),
  ln: positive,
  log: positive,
  sin: angles,
  cos: angles,
  tan: angles,
  asin: withinOne,
  acos: withinOne,
  atan: signed(positive),
};

describe.each(Object.entries(DOMAINS))('%s agrees with MPFR', (name, domain) => {
  test('across its domain', () => check(domain.map((x) => call(name, x))));

  test('in a difference quotient, where up to 200 digits cancel', () =>
    check(
      fc
        .tuple(sized(-3, -1), sized(-200, -5))
        .map(([x, h]) => join(join(call(name, join(x, '+', h)), '-', call(name, x)), '/', h)),
    ));
});

test('the sine of a huge irrational angle agrees with MPFR', () =>
  check(sized(30, 600).map((x) => call('sin', call('sqrt', x)))));

test('powers with rational and irrational exponents agree with MPFR', () => {
  const fraction = fc
    .tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 2, max: 12 }))
    .map(([num, den]) => join(number(`${num}`), '/', number(`${den}`)));
  const operand = fc.oneof(
    sized(-3, 1),
    sized(-3, 1).map((x) => join(x, '*', PI)),
  );
  check(fc.tuple(operand, fc.oneof(fraction, signed(operand))).map(([x, y]) => join(x, '^', y)));
});

test.each(['sin', 'cos'])('%s of every multiple of 15° agrees with MPFR', (name) => {
  for (let degrees = -375; degrees <= 375; degrees += 15) {
    const angle = number(`${degrees}`);
    expectAsMpfr(call(name, angle), 'deg', 50);
    expectAsMpfr(call(name, join(join(angle, '*', PI), '/', number('180'))), 'rad', 50);
  }
});

// Spare digits hide a bound that is a little too tight from every test above.
test.each([
  ['exp', elementary.exp],
  ['log', elementary.ln],
  ['atan', elementary.atan],
  ['sin', (x, digits) => elementary.sinCos(x, digits)[0]],
  ['cos', (x, digits) => elementary.sinCos(x, digits)[1]],
  ['cbrt', (x, digits) => B.root(x, 3, digits)],
  ['rec_sqrt', (x, digits) => B.pow(B.root(x, 2, digits), -1, digits)],
])('the ball for %s holds its value at both ends of the argument', (name, enclose) => {
  const balls = fc
    .tuple(fc.bigInt({ min: 1n, max: 10n ** 30n }), fc.integer({ min: -36, max: -27 }), fc.nat(40))
    .map(([mid, exp, rightDigits]) => ({ mid, exp, error: exp + 29 - rightDigits }));
  fc.assert(
    fc.property(fc.noBias(balls), fc.integer({ min: 5, max: 40 }), (x, digits) => {
      const y = enclose(x, digits);
      fc.pre(B.isBounded(y));
      const middle = ({ mid, exp }) => decimal(`${Z.toString(mid)}e${exp}`);
      for (const side of ['add', 'sub']) {
        const end = mp(side, middle(x), decimal(`1e${x.error}`));
        const miss = gmp.mpfr_get_d(mp('sub', mp(name, end), middle(y)), NEAREST);
        expect(Math.abs(miss)).toBeLessThanOrEqual(10 ** y.error);
      }
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['sin(-210)', '1/2'],
  ['cos(10^100*360+120)', '-1/2'],
  ['tan(135)', '-1'],
  ['acos(-1)', '180'],
  ['acos(-sqrt(3)/2)', '150'],
  ['sin(20)-cos(70)', '0'],
  ['sin(20)+sin(-20)', '0'],
  ['sin(200)/sin(160)', '-1'],
  ['floor(exp(-10^6))', '0'],
  ['floor(-exp(-10^6))', '-1'],
  ['ceil(exp(-10^6))', '1'],
  ['round(-exp(-10^6))', '0'],
])('%s is exactly %s', (text, expected) => {
  expect(rawText(valueOf(text), 10, 50)).toBe(expected);
});

test.each([
  ['sin(180-1e-2000)*1e2000', 'sin(1e-2000)*1e2000'],
  ['acos(1-1e-2000)*1e1000', 'asin(sqrt(2e-2000))*1e1000'],
])('%s takes no more than ten times the work of %s', (...texts) => {
  const [hard, easy] = texts.map((text) => {
    let work = 0;
    const meter = { spend: (units) => (work += units), progress: () => {} };
    return { digits: withMeter(meter, () => rawText(valueOf(text), 10, 50)), work };
  });
  expect(hard.digits).toBe(easy.digits);
  expect(hard.work).toBeLessThan(10 * easy.work);
});
