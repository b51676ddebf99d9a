/**
 * Money and percentages as people write them. A sign at either end of the text is blanked, not
 * removed, so that an error's position still refers to the text as typed.
 */
import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';

import { foldCharacters } from './characters';

const CODES =
  'AUD|BGN|BRL|CAD|CHF|CNY|CZK|DKK|EUR|GBP|HKD|HUF|IDR|ILS|INR|ISK|JPY|KRW|MXN|MYR|NOK|NZD|PHP|' +
  'PLN|RON|SEK|SGD|THB|TRY|USD|ZAR';
const WORDS = 'euros?|dollar[soi]?|pounds?|sterlin[ae]|yen|zł|kč|kr|lei|ft|rp|rm';
/** Not the cent sign: 50¢ is not 50. */
const SYMBOLS = '(?:US|CA|AU|NZ|HK|MX|[ACRS])?\\$|(?:CN|JP)?[¥￥]|[£￡฿\u20a0-\u20bf]';
const CURRENCY = `${SYMBOLS}|${WORDS}|${CODES}`;
const LONGEST_CURRENCY = 8;

const LEADING = new RegExp(`^(\\s*(?:[-−+]\\s*)?)(${CURRENCY})(?![a-z])`, 'i');
const TRAILING = new RegExp(`(?:${CURRENCY})$`, 'i');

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
