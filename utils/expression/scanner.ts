import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import {
  codeAt,
  isDigitAt,
  isLetterAt,
  skip,
  SUPERSCRIPT_DIGITS,
  VULGAR_FRACTIONS,
} from './characters';
import { scanNumber } from './scan-number';
import { FUNCTIONS, operation, wholeNumber, type FunctionName, type SyntaxNode } from './syntax';
import type { Transcript } from './transcript';

type SymbolKind = '+' | '-' | '*' | '/' | '^' | 'mod' | '!' | '!!' | '√' | '∛' | '(' | ')' | ',';

export type Token = { start: number; end: number } & (
  | { kind: SymbolKind | 'end' }
  | { kind: 'number' | 'name' | 'superscript'; node: SyntaxNode }
  | { kind: 'function'; name: FunctionName }
);

const SPELLINGS: Partial<Record<SymbolKind, string>> = {
  '+': '+',
  '-': '-−',
  '*': '*×·',
  '/': '/÷:',
  '^': '^',
  '!': '!',
  '√': '√',
  '∛': '∛',
  '(': '([{',
  ')': ')]}',
  ',': ',;',
};
const SYMBOLS = new Map(
  Object.entries(SPELLINGS).flatMap(([kind, spellings]) =>
    spellings.split('').map((spelling) => [spelling, kind as SymbolKind] as const),
  ),
);

const SPACE = /[ \n]*/y;
const SUPERSCRIPT = new RegExp(`[⁺⁻]?[${SUPERSCRIPT_DIGITS}]+`, 'y');
/** What may follow an `x` that means times. Not a sign: `2x+1` is algebra, not 2 × (+1). */
const FACTOR_START = /[ \n]*[\da-z.,([{√π]/iy;
/** Longest first, since keys write names with nothing between them, as in `2pisin(`. */
const NAMES = [...Object.keys(FUNCTIONS), 'ans', 'mod', 'pi', 'e'].sort(
  (a, b) => b.length - a.length,
);
const NAMES_BY_INITIAL = Array.from({ length: 128 }, (_, code) =>
  NAMES.filter((name) => name.charCodeAt(0) === (code | 32)),
);

const TOKEN_COST = 150;

const fraction = ([top, bottom]: readonly [number, number], position: number): SyntaxNode =>
  operation('multiply', position, [
    wholeNumber(String(top), position),
    operation('reciprocal', position, [wholeNumber(String(bottom), position)]),
  ]);

const skipSpace = (text: string, start: number): number =>
  codeAt(text, start) >>> 0 <= 32 ? skip(SPACE, text, start) : start;

/** The name that starts at a letter, or else that letter, in lower case. */
function nameAt(text: string, start: number): string {
  for (const name of NAMES_BY_INITIAL[text.charCodeAt(start)]) {
    let i = 1;
    while (i < name.length && (codeAt(text, start + i) | 32) === name.charCodeAt(i)) i++;
    if (i === name.length) return name;
  }
  return text[start].toLowerCase();
}

/** Hands out the tokens of folded text one at a time, since a comma's meaning needs context. */
export class Scanner {
  private offset = 0;

  constructor(
    private readonly text: string,
    private readonly locale: Locale,
    private readonly variables: readonly string[],
    private readonly transcript: Transcript,
  ) {}

  next(afterOperand: boolean, inArguments: boolean): Token {
    spend(TOKEN_COST);
    const token = this.tokenAt(skipSpace(this.text, this.offset), afterOperand, inArguments);
    this.offset = token.end;
    return token;
  }

  private tokenAt(start: number, afterOperand: boolean, inArguments: boolean): Token {
    const { text } = this;
    if (start === text.length) return { kind: 'end', start, end: start };
    if (isDigitAt(text, start)) return this.number(start, inArguments);
    if (isLetterAt(text, start)) return this.word(start, afterOperand);
    const character = text[start];
    const end = start + 1;
    const isLeadingMark =
      character === '.' ||
      (character === ',' && !afterOperand && (this.locale === 'it' || !inArguments));
    if (isLeadingMark && isDigitAt(text, end)) return this.number(start, inArguments);
    const kind = SYMBOLS.get(character);
    if (kind) {
      if (character === ';') this.transcript.replace(start, end, ',');
      const isDoubled =
        codeAt(text, end) === codeAt(text, start) && (character === '*' || character === '!');
      return isDoubled
        ? { kind: kind === '!' ? '!!' : '^', start, end: end + 1 }
        : { kind, start, end };
    }
    if (character === 'π') return { kind: 'name', start, end, node: operation('pi', start, []) };
    if (character === '=' && skip(SPACE, text, end) === text.length) {
      this.transcript.replace(start, text.length, '');
      return { kind: 'end', start, end: text.length };
    }
    const vulgar = VULGAR_FRACTIONS[character];
    if (vulgar) return { kind: 'number', start, end, node: fraction(vulgar, start) };
    if (skip(SUPERSCRIPT, text, start) > start) return this.superscript(start);
    throw new CalcError(character === '%' ? 'percentSign' : 'unexpectedToken', { position: start });
  }

  private number(start: number, inArguments: boolean): Token {
    const { text, transcript } = this;
    const { node, end, plain, regrouped } = scanNumber(text, start, this.locale, inArguments);
    if (plain.length < end - start || plain !== node.digits) {
      transcript.replace(start, end, plain, regrouped);
    }
    const next = skipSpace(text, end);
    const vulgar = codeAt(text, next) > 127 && VULGAR_FRACTIONS[text[next]];
    if (!vulgar || plain !== node.digits) return { kind: 'number', start, end, node };
    transcript.parenthesize(start, next + 1);
    transcript.hint(next, '+');
    const mixed = operation('add', start, [node, fraction(vulgar, next)]);
    return { kind: 'number', start, end: next + 1, node: mixed };
  }

  private superscript(start: number): Token {
    const end = skip(SUPERSCRIPT, this.text, start);
    const digits = this.text
      .slice(start, end)
      .replace(/[⁺⁻]/, '')
      .replace(/./g, (digit) => String(SUPERSCRIPT_DIGITS.indexOf(digit)));
    const size = wholeNumber(digits, start);
    const node = this.text[start] === '⁻' ? operation('negate', start, [size]) : size;
    return { kind: 'superscript', start, end, node };
  }

  private word(start: number, afterOperand: boolean): Token {
    const { text } = this;
    const name = nameAt(text, start);
    const end = start + name.length;
    const isVariable = name === 'ans' || this.variables.includes(name);
    if (name === 'mod') return { kind: 'mod', start, end };
    if (name === 'x' && !isVariable && afterOperand && skip(FACTOR_START, text, end) > end) {
      this.transcript.replace(start, end, '×', true);
      return { kind: '*', start, end };
    }
    // A digit makes it another name: `log2` is not log times 2.
    if (!isDigitAt(text, end)) {
      if (isVariable) {
        return { kind: 'name', start, end, node: { kind: 'variable', position: start, name } };
      }
      if (name === 'pi' || name === 'e') {
        return { kind: 'name', start, end, node: operation(name, start, []) };
      }
      if (name in FUNCTIONS) return { kind: 'function', start, end, name: name as FunctionName };
    }
    let position = start;
    while (position > 0 && isLetterAt(text, position - 1)) position--;
    throw new CalcError('unknownName', { position });
  }
}
