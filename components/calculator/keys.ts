import type { IconName } from '@/components/ui';
import type { calculator } from '@/services/i18n/locales/en/calculator';
import type { Locale } from '@/types/value';
import { MARKS } from '@/utils/format';

type NamedKey = keyof typeof calculator.keys;
type DigitKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'A' | 'B' | 'C' | 'D' | 'E' | 'F';

export type KeyId = NamedKey | DigitKey;
export type KeyTone = 'digit' | 'operator' | 'function' | 'accent';

export interface KeyFace {
  label: string;
  icon?: IconName;
  /** What the key puts in the field; absent for "=", clear and backspace. */
  text?: string;
  tone: KeyTone;
}

const operator = (label: string, text = label): KeyFace => ({ label, text, tone: 'operator' });
const symbol = (label: string, text = label): KeyFace => ({ label, text, tone: 'function' });

const FACES: Partial<Record<KeyId, KeyFace>> = {
  equals: { label: '=', tone: 'accent' },
  clear: { label: 'AC', tone: 'operator' },
  backspace: { label: '⌫', icon: 'backspace-outline', tone: 'operator' },
  plus: operator('+'),
  minus: operator('−'),
  times: operator('×'),
  divide: operator('÷'),
  power: symbol('^'),
  factorial: symbol('!'),
  mod: symbol('mod', ' mod '),
  open: symbol('('),
  close: symbol(')'),
  ans: symbol('ans'),
  sqrt: symbol('√', '√('),
  pi: symbol('π'),
  e: symbol('e'),
  hexPrefix: symbol('0x'),
  octalPrefix: symbol('0o'),
  binaryPrefix: symbol('0b'),
};

export const isDigitKey = (id: KeyId): id is DigitKey => /^[\dA-F]$/.test(id);

export function faceOf(id: KeyId, locale: Locale): KeyFace {
  if (isDigitKey(id)) return { label: id, text: id, tone: 'digit' };
  if (id === 'point') return { ...symbol(MARKS[locale].decimal), tone: 'digit' };
  // Outside an argument list a bare comma could group digits; with its space it never does.
  if (id === 'separator') return locale === 'it' ? symbol(';', '; ') : symbol(',', ', ');
  return FACES[id] ?? symbol(id, `${id}(`);
}

export type KeyRows = readonly (readonly KeyId[])[];
export type KeyPage = 'digits' | 'functions' | 'integers' | 'hex';

/** Beneath the row of tabs, clear and backspace. */
export const PORTRAIT_PAGES: Record<KeyPage, KeyRows> = {
  digits: [
    ['open', 'close', '7', '8', '9', 'divide'],
    ['power', 'factorial', '4', '5', '6', 'times'],
    ['sqrt', 'mod', '1', '2', '3', 'minus'],
    ['separator', 'ans', '0', 'point', 'equals', 'plus'],
  ],
  functions: [
    ['sin', 'cos', 'tan', 'pi'],
    ['asin', 'acos', 'atan', 'e'],
    ['ln', 'log', 'exp', 'cbrt'],
    ['abs', 'floor', 'ceil', 'round'],
  ],
  integers: [
    ['gcd', 'lcm', 'isqrt'],
    ['powmod', 'invmod', 'totient'],
    ['isprime', 'nextprime', 'binomial'],
    ['fib', 'catalan', 'bell'],
  ],
  hex: [
    ['A', 'B', '7', '8', '9', 'divide'],
    ['C', 'D', '4', '5', '6', 'times'],
    ['E', 'F', '1', '2', '3', 'minus'],
    ['hexPrefix', 'binaryPrefix', 'octalPrefix', '0', 'equals', 'plus'],
  ],
};

export const LANDSCAPE_DIGITS: KeyRows = [
  ['open', 'close', 'clear', 'backspace'],
  ['power', 'factorial', 'mod', 'ans'],
  ['7', '8', '9', 'divide'],
  ['4', '5', '6', 'times'],
  ['1', '2', '3', 'minus'],
  ['0', 'point', 'equals', 'plus'],
];

/** Beside the digits, beneath the row of tabs. */
export const LANDSCAPE_PAGES: Record<Exclude<KeyPage, 'digits'>, KeyRows> = {
  functions: [
    ['sin', 'cos', 'tan'],
    ['asin', 'acos', 'atan'],
    ['ln', 'log', 'exp'],
    ['sqrt', 'cbrt', 'abs'],
    ['pi', 'e', 'round'],
  ],
  integers: [
    ['gcd', 'lcm', 'isqrt'],
    ['powmod', 'invmod', 'totient'],
    ['isprime', 'nextprime', 'binomial'],
    ['fib', 'catalan', 'bell'],
    ['floor', 'ceil', 'separator'],
  ],
  hex: [
    ['A', 'B', 'C'],
    ['D', 'E', 'F'],
    ['hexPrefix', 'octalPrefix', 'binaryPrefix'],
  ],
};
