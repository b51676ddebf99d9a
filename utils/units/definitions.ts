/** Every unit by its exact definition, in the SI unit of its category (for data, the byte). */
import * as Q from '@/utils/rational';
import type { Rational } from '@/utils/rational';

/** A value v of this unit is (v + offset) × factor of the base unit. */
export interface Unit {
  symbol: string;
  factor: Rational;
  offset?: Rational;
}

type Term = Rational | string;

const exact = (term: Term): Rational => (typeof term === 'string' ? Q.parse(term) : term);
const product = (...terms: Term[]): Rational => terms.map(exact).reduce(Q.mul);
const per = (term: Term): Rational => Q.reciprocal(exact(term));
const unit = (symbol: string, ...terms: Term[]): Unit => ({ symbol, factor: product(...terms) });

const INCH = exact('0.0254');
const FOOT = product('12', INCH);
const YARD = product('3', FOOT);
const MILE = product('1760', YARD);
const NAUTICAL_MILE = '1852';
const POUND = exact('0.45359237');
const POUND_FORCE = product(POUND, '9.80665');
const US_GALLON = product('231', Q.pow(INCH, 3));
const IMPERIAL_GALLON = '0.00454609';
const HOUR = '3600';
const DAY = product('24', HOUR);
const JULIAN_YEAR = product('365.25', DAY);
const ATMOSPHERE = '101325';
/** The pressure under a metre of mercury, at its conventional density and standard gravity. */
const MERCURY = product('13595.1', '9.80665');
const KIBI = exact('1024');

export const CATEGORIES = {
  length: {
    nanometre: unit('nm', '1e-9'),
    micrometre: unit('µm', '1e-6'),
    millimetre: unit('mm', '1e-3'),
    centimetre: unit('cm', '1e-2'),
    metre: unit('m', '1'),
    kilometre: unit('km', '1e3'),
    inch: unit('in', INCH),
    foot: unit('ft', FOOT),
    yard: unit('yd', YARD),
    mile: unit('mi', MILE),
    nauticalMile: unit('nmi', NAUTICAL_MILE),
    astronomicalUnit: unit('au', '149597870700'),
    lightYear: unit('ly', '299792458', JULIAN_YEAR),
  },
  mass: {
    microgram: unit('µg', '1e-9'),
    milligram: unit('mg', '1e-6'),
    gram: unit('g', '1e-3'),
    kilogram: unit('kg', '1'),
    quintal: unit('q', '100'),
    tonne: unit('t', '1e3'),
    carat: unit('ct', '2e-4'),
    ounce: unit('oz', POUND, '1/16'),
    troyOunce: unit('oz t', POUND, '480/7000'),
    pound: unit('lb', POUND),
    stone: unit('st', POUND, '14'),
    shortTon: unit('US ton', POUND, '2000'),
    longTon: unit('imp ton', POUND, '2240'),
  },
  temperature: {
    celsius: { ...unit('°C', '1'), offset: exact('273.15') },
    fahrenheit: { ...unit('°F', '5/9'), offset: exact('459.67') },
    kelvin: unit('K', '1'),
    rankine: unit('°R', '5/9'),
  },
  area: {
    squareMillimetre: unit('mm²', '1e-6'),
    squareCentimetre: unit('cm²', '1e-4'),
    squareMetre: unit('m²', '1'),
    hectare: unit('ha', '1e4'),
    squareKilometre: unit('km²', '1e6'),
    squareInch: unit('in²', INCH, INCH),
    squareFoot: unit('ft²', FOOT, FOOT),
    squareYard: unit('yd²', YARD, YARD),
    acre: unit('ac', '4840', YARD, YARD),
    squareMile: unit('mi²', MILE, MILE),
  },
  volume: {
    millilitre: unit('mL', '1e-6'),
    centilitre: unit('cL', '1e-5'),
    litre: unit('L', '1e-3'),
    cubicCentimetre: unit('cm³', '1e-6'),
    cubicMetre: unit('m³', '1'),
    cubicInch: unit('in³', Q.pow(INCH, 3)),
    cubicFoot: unit('ft³', Q.pow(FOOT, 3)),
    usTeaspoon: unit('US tsp', US_GALLON, '1/768'),
    usTablespoon: unit('US tbsp', US_GALLON, '1/256'),
    usFluidOunce: unit('US fl oz', US_GALLON, '1/128'),
    usCup: unit('US cup', US_GALLON, '1/16'),
    usPint: unit('US pt', US_GALLON, '1/8'),
    usQuart: unit('US qt', US_GALLON, '1/4'),
    usGallon: unit('US gal', US_GALLON),
    imperialFluidOunce: unit('imp fl oz', IMPERIAL_GALLON, '1/160'),
    imperialPint: unit('imp pt', IMPERIAL_GALLON, '1/8'),
    imperialQuart: unit('imp qt', IMPERIAL_GALLON, '1/4'),
    imperialGallon: unit('imp gal', IMPERIAL_GALLON),
    oilBarrel: unit('bbl', US_GALLON, '42'),
  },
  speed: {
    metrePerSecond: unit('m/s', '1'),
    kilometrePerHour: unit('km/h', '1e3', per(HOUR)),
    footPerSecond: unit('ft/s', FOOT),
    milePerHour: unit('mph', MILE, per(HOUR)),
    knot: unit('kn', NAUTICAL_MILE, per(HOUR)),
  },
  time: {
    nanosecond: unit('ns', '1e-9'),
    microsecond: unit('µs', '1e-6'),
    millisecond: unit('ms', '1e-3'),
    second: unit('s', '1'),
    minute: unit('min', '60'),
    hour: unit('h', HOUR),
    day: unit('d', DAY),
    week: unit('wk', '7', DAY),
    month: unit('mo', JULIAN_YEAR, '1/12'),
    year: unit('yr', JULIAN_YEAR),
  },
  data: {
    bit: unit('bit', '1/8'),
    kilobit: unit('kbit', '1e3', '1/8'),
    megabit: unit('Mbit', '1e6', '1/8'),
    gigabit: unit('Gbit', '1e9', '1/8'),
    byte: unit('B', '1'),
    kilobyte: unit('kB', '1e3'),
    megabyte: unit('MB', '1e6'),
    gigabyte: unit('GB', '1e9'),
    terabyte: unit('TB', '1e12'),
    petabyte: unit('PB', '1e15'),
    kibibyte: unit('KiB', KIBI),
    mebibyte: unit('MiB', Q.pow(KIBI, 2)),
    gibibyte: unit('GiB', Q.pow(KIBI, 3)),
    tebibyte: unit('TiB', Q.pow(KIBI, 4)),
    pebibyte: unit('PiB', Q.pow(KIBI, 5)),
  },
  energy: {
    joule: unit('J', '1'),
    kilojoule: unit('kJ', '1e3'),
    megajoule: unit('MJ', '1e6'),
    calorie: unit('cal', '4.184'),
    kilocalorie: unit('kcal', '4184'),
    wattHour: unit('Wh', HOUR),
    kilowattHour: unit('kWh', '1e3', HOUR),
    electronvolt: unit('eV', '1.602176634e-19'),
    britishThermalUnit: unit('Btu', '1055.05585262'),
    footPound: unit('ft·lbf', FOOT, POUND_FORCE),
  },
  pressure: {
    pascal: unit('Pa', '1'),
    hectopascal: unit('hPa', '100'),
    kilopascal: unit('kPa', '1e3'),
    megapascal: unit('MPa', '1e6'),
    millibar: unit('mbar', '100'),
    bar: unit('bar', '1e5'),
    atmosphere: unit('atm', ATMOSPHERE),
    torr: unit('Torr', ATMOSPHERE, '1/760'),
    millimetreOfMercury: unit('mmHg', '1e-3', MERCURY),
    inchOfMercury: unit('inHg', INCH, MERCURY),
    poundPerSquareInch: unit('psi', POUND_FORCE, per(INCH), per(INCH)),
  },
} satisfies Record<string, Record<string, Unit>>;

export type Category = keyof typeof CATEGORIES;
export type UnitId<C extends Category = Category> = { [K in C]: keyof (typeof CATEGORIES)[K] }[C];

export const UNITS: Record<string, Unit> = Object.assign({}, ...Object.values(CATEGORIES));
