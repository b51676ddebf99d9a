const DOLLAR = '\\$|dollar[soi]?';

/** What may stand for a currency beside an amount, besides its code. Not ¢: 50¢ is not 50. */
const SIGNS: Record<string, string> = {
  AUD: `AU?\\$|${DOLLAR}`,
  BGN: 'лв',
  BRL: 'R\\$',
  CAD: `CA?\\$|${DOLLAR}`,
  CHF: 'fr',
  CNY: '(?:CN)?[¥￥]',
  CZK: 'kč',
  DKK: 'kr',
  EUR: '€|euros?',
  GBP: '[£￡]|pounds?|sterlin[ae]',
  HKD: `HK\\$|${DOLLAR}`,
  HUF: 'ft',
  IDR: 'rp',
  ILS: '₪',
  INR: '[₹₨]',
  ISK: 'kr',
  JPY: '(?:JP)?[¥￥]|yen',
  KRW: '₩',
  MXN: '(?:MX)?\\$',
  MYR: 'rm',
  NOK: 'kr',
  NZD: `NZ\\$|${DOLLAR}`,
  PHP: '₱',
  PLN: 'zł',
  RON: 'lei',
  SEK: 'kr',
  SGD: `S\\$|${DOLLAR}`,
  THB: '฿',
  TRY: '₺',
  USD: `US\\$|${DOLLAR}`,
  ZAR: 'rand',
};

/** A pattern for the code or a sign of any currency. */
export const ANY_CURRENCY = Object.entries(SIGNS).flat().join('|');

/** Whether a sign, word or code can mean this currency: `$` can mean CAD, and never EUR. */
export const canMean = (sign: string, code: string): boolean =>
  sign.toUpperCase() === code ||
  (code in SIGNS && new RegExp(`^(?:${SIGNS[code]})$`, 'i').test(sign));
