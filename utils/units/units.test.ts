import fc from 'fast-check';

import * as Q from '@/utils/rational';

import { canMean, CATEGORIES, convertUnit, measureFigure, moneyFigure, UNITS } from '.';

const shown = ({ raw, rounded }) => (rounded ? `~${raw}` : raw);

/** One of each unit in its category's base unit, as tables of conversion factors print it. */
const PUBLISHED = {
  metre: `nanometre 1e-9, micrometre 1e-6, millimetre 0.001, centimetre 0.01, kilometre 1000,
    inch 0.0254, foot 0.3048, yard 0.9144, mile 1609.344, nauticalMile 1852,
    astronomicalUnit 149597870700, lightYear 9460730472580800`,
  kilogram: `microgram 1e-9, milligram 1e-6, gram 0.001, quintal 100, tonne 1000, carat 0.0002,
    ounce 0.028349523125, troyOunce 0.0311034768, pound 0.45359237, stone 6.35029318,
    shortTon 907.18474, longTon 1016.0469088`,
  kelvin: 'celsius 274.15, fahrenheit ~255.927777778, rankine ~0.555555555556',
  squareMetre: `squareMillimetre 1e-6, squareCentimetre 1e-4, hectare 1e4, squareKilometre 1e6,
    squareInch 0.00064516, squareFoot 0.09290304, squareYard 0.83612736, acre 4046.8564224,
    squareMile 2589988.110336`,
  litre: `millilitre 0.001, centilitre 0.01, cubicCentimetre 0.001, cubicMetre 1000,
    cubicInch 0.016387064, cubicFoot 28.316846592, usTeaspoon 0.00492892159375,
    usTablespoon 0.01478676478125, usFluidOunce 0.0295735295625, usCup 0.2365882365,
    usPint 0.473176473, usQuart 0.946352946, usGallon 3.785411784, imperialFluidOunce 0.0284130625,
    imperialPint 0.56826125, imperialQuart 1.1365225, imperialGallon 4.54609,
    oilBarrel 158.987294928`,
  kilometrePerHour: 'metrePerSecond 3.6, footPerSecond 1.09728, milePerHour 1.609344, knot 1.852',
  second: `nanosecond 1e-9, microsecond 1e-6, millisecond 0.001, minute 60, hour 3600, day 86400,
    week 604800, month 2629800, year 31557600`,
  byte: `bit 0.125, kilobit 125, megabit 125000, gigabit 125000000, kilobyte 1e3, megabyte 1e6,
    gigabyte 1e9, terabyte 1e12, petabyte 1e15, kibibyte 1024, mebibyte 1048576,
    gibibyte 1073741824, tebibyte 1099511627776, pebibyte 1125899906842624`,
  joule: `kilojoule 1e3, megajoule 1e6, calorie 4.184, kilocalorie 4184, wattHour 3600,
    kilowattHour 3.6e6, electronvolt 1.602176634e-19, britishThermalUnit 1055.05585262,
    footPound 1.3558179483314004`,
  pascal: `hectopascal 100, kilopascal 1e3, megapascal 1e6, millibar 100, bar 1e5,
    atmosphere 101325, torr ~133.322368421, millimetreOfMercury 133.322387415,
    inchOfMercury 3386.388640341, poundPerSquareInch ~6894.75729317`,
};
const FACTORS = Object.entries(PUBLISHED).flatMap(([base, list]) =>
  list.split(',').map((entry) => [...entry.trim().split(' '), base]),
);

test.each(FACTORS)('1 %s is %s %s', (unit, value, base) => {
  const result = convertUnit(Q.ONE, unit, base);
  if (value.startsWith('~')) expect(shown(measureFigure(result))).toBe(value);
  else expect(result).toEqual(Q.parse(value));
});

test('every unit is checked above, and belongs to one category', () => {
  const checked = [...Object.keys(PUBLISHED), ...FACTORS.map(([unit]) => unit)];
  expect(Object.values(CATEGORIES).flatMap(Object.keys).sort()).toEqual(checked.sort());
  expect(new Set(Object.values(UNITS).map(({ symbol }) => symbol)).size).toBe(checked.length);
});

test.each([
  ['100', 'celsius', 'fahrenheit', '212'],
  ['-40', 'fahrenheit', 'celsius', '-40'],
  ['98.6', 'fahrenheit', 'celsius', '37'],
  ['-459.67', 'fahrenheit', 'kelvin', '0'],
  ['0', 'rankine', 'celsius', '-273.15'],
  ['-3', 'foot', 'yard', '-1'],
])('%s %s in %s is %s', (value, from, to, result) => {
  expect(convertUnit(Q.parse(value), from, to)).toEqual(Q.parse(result));
});

test.each([
  ['-273.1500000000000000001', 'celsius'],
  ['-459.68', 'fahrenheit'],
  ['-1e-50', 'kelvin'],
  ['-1', 'rankine'],
])('%s %s is below absolute zero', (value, unit) => {
  expect(() => convertUnit(Q.parse(value), unit, unit)).toThrow('belowAbsoluteZero');
});

test.each([
  ['0', '0', '0.00'],
  ['100', '100', '100.00'],
  ['-2.54', '-2.54', '-2.54'],
  ['2/3', '~0.666666666667', '~0.67'],
  ['0.125', '0.125', '~0.12'],
  ['0.135', '0.135', '~0.14'],
  ['0.05', '0.05', '0.05'],
  ['1/17500', '~0.0000571428571429', '~0.0000571'],
  ['1e-7', '1e-7', '1e-7'],
  ['-1/3000000000', '~-3.33333333333e-10', '~-3.33e-10'],
  ['1e-5000', '1e-5000', '1e-5000'],
  ['1e20', '100000000000000000000', '100000000000000000000.00'],
  ['1e21', '1e21', '1e21'],
  ['10000000000000000/3', '~3333333333333333', '~3333333333333333.33'],
  [`1.${'0'.repeat(40)}1`, '~1.00000000000', '~1.00'],
  [`0.${'9'.repeat(40)}`, '~1.00000000000', '~1.00'],
  ['0.09999', '0.09999', '~0.100'],
  [`-${'9'.repeat(40)}`, '~-1.00000000000e40', '~-1.00000000000e40'],
])('%s is shown as %s, and as money %s', (value, measure, money) => {
  const x = Q.parse(value);
  expect([shown(measureFigure(x)), shown(moneyFigure(x))]).toEqual([measure, money]);
});

test('a figure is the value or is marked, and then is right to 12 digits', () => {
  const term = fc.bigInt({ min: 1n, max: 10n ** 35n });
  fc.assert(
    fc.property(
      term,
      fc.oneof(term, fc.constant(1n)),
      fc.integer({ min: -60, max: 60 }),
      (num, den, power) => {
        const x = Q.mul(Q.of(num, den), Q.parse(`1e${power}`));
        const { raw, rounded } = measureFigure(x);
        const error = Q.abs(Q.div(Q.sub(Q.parse(raw), x), x));
        expect(rounded).toBe(!Q.isZero(error));
        expect(Q.toNumber(error)).toBeLessThanOrEqual(5e-12);
      },
    ),
  );
});

test.each([
  ['$', 'CAD', true],
  ['usd', 'USD', true],
  ['Euro', 'EUR', true],
  ['$', 'EUR', false],
  ['R$', 'USD', false],
  ['€', 'XAU', false],
])('%s can mean %s: %s', (sign, code, fits) => {
  expect(canMean(sign, code)).toBe(fits);
});
