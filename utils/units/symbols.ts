import { foldCharacters } from '@/utils/expression/characters';

import { UNITS } from './definitions';

/** What people write for a unit besides its symbol. */
const MARKS: Record<string, string[] | undefined> = {
  inch: ['"', '”', '″'],
  foot: ["'", '′'],
  celsius: ['°', '℃', 'C'],
  fahrenheit: ['°', '℉', 'F'],
  litre: ['l'],
  centilitre: ['cl'],
  millilitre: ['ml'],
};

/** The expression in a value that may end in the symbol of its own unit, as 72 °F does. */
export function measureText(typed: string, unit: string): string {
  const text = foldCharacters(typed).trimEnd();
  const symbol = [UNITS[unit].symbol, ...(MARKS[unit] ?? [])].find((one) => text.endsWith(one));
  // The B of 0x1B is a digit, and the m of 5 km is part of another unit.
  if (!symbol || /0x/i.test(text)) return text;
  const rest = text.slice(0, -symbol.length);
  return /[a-zµ]$/i.test(rest) ? text : rest;
}
