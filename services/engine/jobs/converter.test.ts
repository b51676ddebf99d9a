import { runWithinBudget } from './run-within-budget';

const rates = { EUR: '1', USD: '1.0312', GBP: '0.84313', IDR: '16829.5' };

/** On the app's own thread, so every answer and refusal here comes at once. */
function convert(locale, text, from, to) {
  const input = { value: { text, locale, angle: 'deg' }, from, to, rates };
  const outcome = runWithinBudget(from in rates ? 'convertCurrency' : 'convertUnit', input);
  if (outcome.state === 'failed') return `${outcome.failure.field}: ${outcome.failure.code}`;
  const { raw, rounded } = outcome.output.result;
  return rounded ? `~${raw}` : raw;
}

test.each([
  ['en', '1,000.5', 'inch', 'centimetre', '2541.27'],
  ['it', '1.000,5', 'inch', 'centimetre', '2541.27'],
  ['en', '5+3/8', 'inch', 'millimetre', '136.525'],
  ['en', '−40', 'celsius', 'fahrenheit', '-40'],
  ['en', '1', 'electronvolt', 'kilowattHour', '4.45049065e-26'],
  ['en', '98.6°F', 'fahrenheit', 'celsius', '37'],
  ['it', '36,5° ', 'celsius', 'fahrenheit', '97.7'],
  ['en', '5½”', 'inch', 'centimetre', '13.97'],
  ['it', '1.500 m²', 'squareMetre', 'hectare', '0.15'],
  ['en', '90 km/h', 'kilometrePerHour', 'metrePerSecond', '25'],
  ['en', '0x1B', 'byte', 'bit', '216'],
  ['en', '0x1_1B', 'byte', 'bit', '2264'],
  ['en', '5 km', 'metre', 'foot', 'value: unknownName'],
  ['en', '20 °F', 'celsius', 'kelvin', 'value: unexpectedToken'],
  ['en', '-300', 'celsius', 'kelvin', 'value: belowAbsoluteZero'],
  ['en', '1,5', 'inch', 'foot', 'value: decimalComma'],
  ['en', 'pi', 'inch', 'foot', 'value: notExact'],
  ['en', '9^9^7', 'inch', 'foot', 'value: valueTooLong'],
  ['en', '100', 'EUR', 'USD', '103.12'],
  ['en', '$1,000.00', 'USD', 'GBP', '~817.62'],
  ['it', '1.000,00 €', 'EUR', 'USD', '1031.20'],
  ['en', '1', 'IDR', 'EUR', '~0.0000594'],
  ['en', '0', 'EUR', 'USD', '0.00'],
  ['en', '$100', 'EUR', 'USD', 'value: otherCurrency'],
  ['en', '100 GBP', 'USD', 'EUR', 'value: otherCurrency'],
  ['en', '10.000', 'EUR', 'USD', 'value: ambiguousAmount'],
])('%s: %s %s in %s gives %s', (locale, text, from, to, expected) => {
  expect(convert(locale, text, from, to)).toBe(expected);
});
