import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import { isDigit, skip, SUPERSCRIPT_DIGITS, VULGAR_FRACTIONS } from './characters';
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
const LETTER = /[a-z]/i;
/** What may follow an `x` that means times. Not a sign: `2x+1` is algebra, not 2 × (+1). */
const FACTOR_START = /[ \n]*[\da-z.,([{√π]/iy;
/** Longest first, since keys write names with nothing between them, as in `2pisin(`. */
const NAMES = [...Object.keys(FUNCTIONS), 'ans', 'mod', 'pi', 'e'].sort(
  (a, b) => b.length - a.length,
);
const NAME = new RegExp(NAMES.join('|'), 'iy');

const TOKEN_COST = 150;

const fraction = ([top, bottom]: readonly [number, number], position: number): SyntaxNode =>
  operation('multiply', position, [
    wholeNumber(String(top), position),
    operation('reciprocal', position, [wholeNumber(String(bottom), position)]),
  ]);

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
    const isSpace = this.text[this.offset] <= ' ';
    const start = isSpace ? skip(SPACE, this.text, this.offset) : this.offset;
    const token = this.tokenAt(start, afterOperand, inArguments);
    this.offset = token.end;
    return token;
  }

  private tokenAt(start: number, afterOperand: boolean, inArguments: boolean): Token {
    const { text } = this;
    if (start === text.length) return { kind: 'end', start, end: start };
    const character = text[start];
    const end = start + 1;
    const isLeadingMark =
      character === '.' ||
      (character === ',' && !afterOperand && (this.locale === 'it' || !inArguments));
    if (isDigit(character) || (isLeadingMark && isDigit(text[end]))) {
      return this.number(start, inArguments);
    }
    const kind = SYMBOLS.get(character);
    if (kind) {
      if (character === ';') this.transcript.replace(start, end, ',');
      const isDoubled = text[end] === character && (character === '*' || character === '!');
      return isDoubled
        ? { kind: kind === '!' ? '!!' : '^', start, end: end + 1 }
        : { kind, start, end };
    }
    if (LETTER.test(character)) return this.word(start, afterOperand);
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
    if (regrouped || plain !== text.slice(start, end)) {
      transcript.replace(start, end, plain, regrouped);
    }
    const next = text[end] <= ' ' ? skip(SPACE, text, end) : end;
    const vulgar = text[next] > '~' && VULGAR_FRACTIONS[text[next]];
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
    const end = Math.max(skip(NAME, text, start), start + 1);
    const name = text.slice(start, end).toLowerCase();
    const isVariable = name === 'ans' || this.variables.includes(name);
    if (name === 'mod') return { kind: 'mod', start, end };
    if (name === 'x' && !isVariable && afterOperand && skip(FACTOR_START, text, end) > end) {
      this.transcript.replace(start, end, '×', true);
      return { kind: '*', start, end };
    }
    // A digit makes it another name: `log2` is not log times 2.
    if (!isDigit(text[end])) {
      if (isVariable) {
        return { kind: 'name', start, end, node: { kind: 'variable', position: start, name } };
      }
      if (name === 'pi' || name === 'e') {
        return { kind: 'name', start, end, node: operation(name, start, []) };
      }
      if (name in FUNCTIONS) return { kind: 'function', start, end, name: name as FunctionName };
    }
    let position = start;
    while (position > 0 && LETTER.test(text[position - 1])) position--;
    throw new CalcError('unknownName', { position });
  }
}
