/**
 * An operator-precedence parser with its own stack, since a thousand levels of recursive descent
 * can overflow a Worker's.
 *
 *   sum     = product { ("+" | "-") product }
 *   product = unary { ["*" | "/" | "mod"] unary }
 *   unary   = ("+" | "-" | "√" | "∛") unary | power
 *   power   = postfix ["^" unary]
 *   postfix = primary { "!" | "!!" | superscript }
 *   primary = number | name | "(" sum ")" | function "(" sum { "," sum } ")"
 */
import type { ExpressionErrorCode } from '@/types/errors';
import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { spend } from '@/utils/meter';

import { foldCharacters } from './characters';
import { applyInfix, applyPostfix, applyPrefix, PRECEDENCE, PREFIX_PRECEDENCE } from './phrases';
import type { Infix, Phrase, Prefix } from './phrases';
import { Scanner, type Token } from './scanner';
import { FUNCTIONS, MAX_INPUT_LENGTH, MAX_NESTING, operation } from './syntax';
import type { FunctionName, ParsedExpression, SyntaxNode } from './syntax';
import { Transcript } from './transcript';

/** An operator that waits for its right operand. */
type Waiting = { position: number; precedence: number; before?: Waiting } & (
  { left: Phrase; operator: Infix } | { left: undefined; operator: Prefix }
);

/** An open bracket, or the whole text. */
interface Group {
  start: number;
  closer: string;
  name?: FunctionName;
  operands: SyntaxNode[];
  /** The last of its operators that wait. */
  waiting?: Waiting;
  outer?: Group;
  depth: number;
}

const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };
const CHARACTER_COST = 20;

function fail(code: ExpressionErrorCode, position: number): never {
  throw new CalcError(code, { position });
}

function newGroup(start: number, closer: string, name?: FunctionName, outer?: Group): Group {
  const depth = outer ? outer.depth + 1 : 0;
  return { start, closer, name, operands: [], waiting: undefined, outer, depth };
}

class Parser {
  usesAns = false;
  private group = newGroup(0, '');
  /** Prefix operators and powers that are waiting, in all groups. */
  private nestedOperators = 0;

  constructor(
    private readonly text: string,
    private readonly scanner: Scanner,
    private readonly transcript: Transcript,
  ) {}

  parse(): SyntaxNode {
    const first = this.next(false);
    if (first.kind === 'end') throw new CalcError('emptyExpression');
    let phrase = this.operand(first);
    for (;;) {
      const token = this.next(true);
      switch (token.kind) {
        case '!':
        case '!!':
        case 'superscript':
          phrase = applyPostfix(phrase, token, this.transcript);
          break;
        case '+':
        case '-':
        case '*':
        case '/':
        case 'mod':
        case '^':
          this.infix(phrase, token.kind, token.start);
          phrase = this.operand(this.next(false));
          break;
        case ',':
          if (!this.group.name) fail('unexpectedToken', token.start);
          this.group.operands.push(this.reduce(phrase, 0).node);
          phrase = this.operand(this.next(false));
          break;
        case ')':
          if (this.text[token.start] !== this.group.closer) fail('unmatchedBracket', token.start);
          phrase = this.close(phrase, token.end);
          break;
        case 'end':
          return this.finish(phrase);
        default:
          if (token.kind === 'number' && ['number', 'superscript'].includes(phrase.last)) {
            fail('missingOperator', token.start);
          }
          this.infix(phrase, 'implicit', token.start);
          phrase = this.operand(token);
      }
    }
  }

  private next(afterOperand: boolean): Token {
    return this.scanner.next(afterOperand, this.group.name !== undefined);
  }

  /** Takes prefix operators and opening brackets up to the first number or name. */
  private operand(first: Token): Phrase {
    for (let token = first; ; token = this.next(false)) {
      const { start, end } = token;
      switch (token.kind) {
        case 'number':
        case 'name':
          this.usesAns ||= token.node.kind === 'variable' && token.node.name === 'ans';
          return { node: token.node, start, end, last: token.kind, postfixes: 0 };
        case '+':
        case '-':
        case '√':
        case '∛':
          this.prefix(token.kind, start);
          break;
        case '(':
          this.open(start, token);
          break;
        case 'function':
          this.open(start, this.next(false), token.name);
          break;
        default:
          fail(token.kind === 'end' ? 'unexpectedEnd' : 'unexpectedToken', start);
      }
    }
  }

  private prefix(operator: Prefix, position: number): void {
    const before = this.group.waiting;
    this.wait({ left: undefined, operator, position, precedence: PREFIX_PRECEDENCE, before });
  }

  private infix(phrase: Phrase, operator: Infix, position: number): void {
    const precedence = PRECEDENCE[operator];
    const left = operator === '^' ? phrase : this.reduce(phrase, precedence);
    this.wait({ left, operator, position, precedence, before: this.group.waiting });
  }

  private wait(waiting: Waiting): void {
    const nests = waiting.precedence >= PREFIX_PRECEDENCE;
    if (nests && ++this.nestedOperators > MAX_NESTING) fail('nestedTooDeep', waiting.position);
    this.group.waiting = waiting;
  }

  /** Applies the waiting operators that bind at least as tightly as `precedence`. */
  private reduce(right: Phrase, precedence: number): Phrase {
    const { group } = this;
    let phrase = right;
    while (group.waiting && group.waiting.precedence >= precedence) {
      const top: Waiting = group.waiting;
      group.waiting = top.before;
      if (top.precedence >= PREFIX_PRECEDENCE) this.nestedOperators--;
      phrase = top.left
        ? applyInfix(top.left, top.operator, top.position, phrase, this.transcript)
        : applyPrefix(top.operator, top.position, phrase, this.transcript);
    }
    return phrase;
  }

  private open(start: number, bracket: Token, name?: FunctionName): void {
    if (bracket.kind !== '(') fail('missingArguments', start);
    this.group = newGroup(start, CLOSERS[this.text[bracket.start]], name, this.group);
    if (this.group.depth > MAX_NESTING) fail('nestedTooDeep', start);
  }

  private close(last: Phrase, end: number): Phrase {
    const { start, name, operands } = this.group;
    operands.push(this.reduce(last, 0).node);
    if (name && operands.length !== FUNCTIONS[name]) fail('argumentCount', start);
    this.group = this.group.outer!;
    const node = name ? operation(name, start, operands) : operands[0];
    return { node, start, end, last: ')', postfixes: 0 };
  }

  private finish(last: Phrase): SyntaxNode {
    let phrase = last;
    let closers = '';
    while (this.group.outer) {
      closers += this.group.closer;
      phrase = this.close(phrase, last.end);
    }
    this.transcript.append(closers);
    return this.reduce(phrase, 0).node;
  }
}

/**
 * Throws CalcError with a position in `text`. `variables` are the single lower-case letters that
 * may stand for values, such as the Grapher's `x`.
 */
export function parse(
  text: string,
  locale: Locale,
  { variables = [] }: { variables?: readonly string[] } = {},
): ParsedExpression {
  if (text.length > MAX_INPUT_LENGTH) throw new CalcError('inputTooLong');
  spend(CHARACTER_COST * text.length);
  const folded = foldCharacters(text);
  const transcript = new Transcript(folded);
  const parser = new Parser(folded, new Scanner(folded, locale, variables, transcript), transcript);
  const tree = parser.parse();
  return {
    tree,
    expression: transcript.expression(),
    usesAns: parser.usesAns,
    reading: transcript.reading(locale),
  };
}
