import type { Digits } from '@/types/rsa';
import * as Z from '@/utils/integer';

function mapValues<Name extends string, From, To>(
  record: Record<Name, From>,
  convert: (value: From) => To,
): Record<Name, To> {
  const entries = Object.entries<From>(record).map(([name, value]) => [name, convert(value)]);
  return Object.fromEntries(entries) as Record<Name, To>;
}

export const toDigits = <Name extends string>(
  integers: Record<Name, Z.Integer>,
): Record<Name, Digits> => mapValues(integers, (x) => Z.toString(x));

export const toIntegers = <Name extends string>(
  digits: Record<Name, Digits>,
): Record<Name, Z.Integer> => mapValues(digits, (text) => Z.parse(text));
