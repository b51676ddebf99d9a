/**
 * Money and percentages as people write them. A sign at either end of the text is blanked, not
 * removed, so that an error's position still refers to the text as typed.
 */
import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { ANY_CURRENCY } from '@/utils/units/currency-signs';

import { foldCharacters } from './characters';
import { translateExpression } from './translate';

const LONGEST_CURRENCY = 8;

const LEADING = new RegExp(`^(\\s*(?:[-−+]\\s*)?)(${ANY_CURRENCY})(?![a-z])`, 'i');
const TRAILING = new RegExp(`(?:${ANY_CURRENCY})$`, 'i');

/** One group of three after the decimal mark, which the other language reads as thousands. */
const THOUSANDS_ELSEWHERE: Record<Locale, RegExp> = {
  en: /^[-−+]?\s*[1-9]\d{0,2}\.\d{3}$/,
  it: /^[-−+]?\s*[1-9]\d{0,2},\d{3}$/,
};

/** An amount's expression, and the currency signs or codes that stood at its ends. */
export function splitCurrency(typed: string): { text: string; signs: string[] } {
  const signs: string[] = [];
  const text = foldCharacters(typed)
    .trimEnd()
    .replace(LEADING, (_, before: string, sign: string) => {
      signs.push(sign);
      return before + ' '.repeat(sign.length);
    });
  const last = TRAILING.exec(text.slice(-LONGEST_CURRENCY))?.[0];
  return last ? { text: text.slice(0, -last.length), signs: [...signs, last] } : { text, signs };
}

/** The expression in an amount of money. Throws `ambiguousAmount`, as for 10.000 in English. */
export function amountText(typed: string, locale: Locale): string {
  const { text } = splitCurrency(typed);
  if (THOUSANDS_ELSEWHERE[locale].test(text.trim())) throw new CalcError('ambiguousAmount');
  return text;
}

/** The expression in a percentage, which may end in its sign. */
export const percentText = (typed: string): string =>
  foldCharacters(typed).trimEnd().replace(/%$/, '');

/** A field's text with another language's marks. A sign or unit around its number stays. */
export function translateQuantity(text: string, from: Locale, to: Locale): string {
  if (from === to) return text;
  return (
    translateExpression(text, from, to) ??
    text.replace(/[.,]?\d(.*\d)?/, (number) => translateExpression(number, from, to) ?? number)
  );
}
