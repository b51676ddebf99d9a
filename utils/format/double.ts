import { formatNumber, MINUS, type NumberStyle } from './digits';

/** Raw decimal text that may have an exponent, as the locale writes it: 1,234.5 or −2.5e−7. */
export function formatScientific(raw: string, style: NumberStyle): string {
  const [mantissa, exponent] = raw.split('e');
  const written = formatNumber(mantissa, style);
  return exponent ? `${written}e${exponent.replace('+', '').replace('-', MINUS)}` : written;
}

/** A finite double in its shortest form. */
export const formatDouble = (value: number, style: NumberStyle): string =>
  formatScientific(String(value), style);

/** A number of any size above 1 from its logarithm, to four digits: 1.234 × 10^30102. */
export function formatFromLog10(log10: number, style: NumberStyle): string {
  const whole = Math.floor(log10);
  const [mantissa, carry] = (10 ** (log10 - whole)).toExponential(3).split('e');
  return `${formatNumber(mantissa, style)} × 10^${whole + Number(carry)}`;
}
