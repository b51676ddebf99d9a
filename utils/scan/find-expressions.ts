import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { parse } from '@/utils/expression';
import { foldCharacters } from '@/utils/expression/characters';

import { tidy } from './tidy';

export interface ScannedExpression {
  /** As the recogniser gave it. */
  read: string;
  /** With the usual misreads mended. */
  text: string;
}

const ENDS_OPEN = /[-−+*×÷/^(]$/;
/** Not a minus, which may as well start an expression of its own. */
const STARTS_OPEN = /^[+*×÷/^)]|^x ?\d[\d., ]*$/i;
/** What numbers an exercise: `1)`, `1. `, `a)`, `(a)` or `a.`. */
const LABEL = /^(?:\d{1,2}(?:\)|\. )|\(?[a-z]\)|[a-z]\.) ?/i;
const ARITHMETIC = /[\d)] ?[-−+*×÷/^] ?[\d(]/;

/** Joins a line to the one before only across an operator, so two numbers never become one. */
function joinContinued(lines: string[]): string[] {
  const joined: string[] = [];
  for (const line of lines) {
    const last = joined.length - 1;
    const continues = last >= 0 && (ENDS_OPEN.test(joined[last]) || STARTS_OPEN.test(line));
    if (continues) joined[last] += ` ${line}`;
    else joined.push(line);
  }
  return joined;
}

function isValid(text: string, locale: Locale): boolean {
  try {
    parse(text, locale);
    return true;
  } catch (error) {
    if (error instanceof CalcError) return false;
    throw error;
  }
}

function mend(read: string, locale: Locale): string {
  const text = tidy(read);
  return isValid(text, locale) ? text : text.replace(LABEL, '');
}

/** 2 for a calculation, 1 for arithmetic that needs mending by hand or a bare number, 0 for prose. */
function rankOf(text: string, locale: Locale): number {
  if (!/\d/.test(text)) return 0;
  if (isValid(text, locale)) return /^[\d., ]+$/.test(text) ? 1 : 2;
  const digits = text.replace(/\D/g, '').length;
  return ARITHMETIC.test(text) || 2 * digits >= text.length ? 1 : 0;
}

/** The lines of a photo that hold an expression: valid calculations first, then in page order. */
export function findExpressions(lines: string[], locale: Locale): ScannedExpression[] {
  const plain = lines.map((line) => foldCharacters(line).trim()).filter(Boolean);
  return [...new Set(joinContinued(plain))]
    .map((read) => ({ read, text: mend(read, locale) }))
    .map((expression) => ({ expression, rank: rankOf(expression.text, locale) }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .map(({ expression }) => expression);
}
