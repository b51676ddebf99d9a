import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';

import { parse } from './parser';
import { localizeExpression } from './transcript';

/** The text with another language's marks, or undefined if it cannot be read. */
export function translateExpression(text: string, from: Locale, to: Locale): string | undefined {
  try {
    return localizeExpression(parse(text, from).expression, to);
  } catch (error) {
    if (error instanceof CalcError) return undefined;
    throw error;
  }
}
