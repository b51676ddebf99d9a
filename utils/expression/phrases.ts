/** What each operator builds, and where its reading is worth showing. */
import { CalcError } from '@/utils/errors';

import type { Token } from './scanner';
import { isOperation, MAX_NESTING, operation, type SyntaxNode } from './syntax';
import type { Transcript } from './transcript';

export type Infix = '+' | '-' | '*' | '/' | 'mod' | 'implicit' | '^';
export type Prefix = '+' | '-' | '√' | '∛';

export const PRECEDENCE: Record<Infix, number> = {
  '+': 1,
  '-': 1,
  '*': 2,
  '/': 2,
  mod: 2,
  implicit: 2,
  '^': 4,
};
export const PREFIX_PRECEDENCE = 3;

/** A parsed stretch of text. */
export interface Phrase {
  node: SyntaxNode;
  start: number;
  end: number;
  /** The token or operator that completed it. */
  last: Token['kind'] | Infix;
  /** How many postfix operators it ends with. */
  postfixes: number;
}

/** A factor written straight after one of these could be taken to belong to it: `6/2(1+2)`. */
const GREEDY_LOOKING: readonly Phrase['last'][] = ['/', 'mod', '^', '√', '∛'];

const isPower = ({ last }: Phrase): boolean => last === '^' || last === 'superscript';

/** Extends a chain in place, which keeps a long sum or product flat. */
function chain(
  name: 'add' | 'multiply',
  left: SyntaxNode,
  right: SyntaxNode,
  at: number,
): SyntaxNode {
  if (!isOperation(left, name)) return operation(name, at, [left, right]);
  left.operands.push(right);
  return left;
}

function infixNode(left: SyntaxNode, operator: Infix, at: number, right: SyntaxNode): SyntaxNode {
  switch (operator) {
    case '+':
      return chain('add', left, right, at);
    case '-':
      return chain('add', left, operation('negate', at, [right]), at);
    case '/':
      return chain('multiply', left, operation('reciprocal', at, [right]), at);
    case 'mod':
      return operation('mod', at, [left, right]);
    case '^':
      return operation('power', at, [left, right]);
    default:
      return chain('multiply', left, right, at);
  }
}

export function applyInfix(
  left: Phrase,
  operator: Infix,
  position: number,
  right: Phrase,
  transcript: Transcript,
): Phrase {
  if (operator === '^' && isPower(right)) transcript.parenthesize(right.start, right.end);
  if (operator === '^' && isPower(left)) transcript.parenthesize(left.start, left.end);
  if (operator === 'implicit') {
    const isGreedy = GREEDY_LOOKING.includes(left.last);
    if (isGreedy) transcript.parenthesize(left.start, left.end);
    // `1.5 e+3` may have been meant as 1.5e+3.
    if (isGreedy || isOperation(right.node, 'e')) transcript.hint(position, '×');
  }
  const node = infixNode(left.node, operator, position, right.node);
  return { node, start: left.start, end: right.end, last: operator, postfixes: 0 };
}

const PREFIX_OPERATIONS = { '-': 'negate', '√': 'sqrt', '∛': 'cbrt' } as const;

export function applyPrefix(
  operator: Prefix,
  start: number,
  operand: Phrase,
  transcript: Transcript,
): Phrase {
  if (operator === '+') return { ...operand, start };
  if (isPower(operand)) transcript.parenthesize(operand.start, operand.end);
  const node = operation(PREFIX_OPERATIONS[operator], start, [operand.node]);
  return { node, start, end: operand.end, last: operator, postfixes: 0 };
}

export function applyPostfix(operand: Phrase, token: Token, transcript: Transcript): Phrase {
  const { start: position, end, kind } = token;
  if (operand.postfixes === MAX_NESTING) throw new CalcError('nestedTooDeep', { position });
  // `9!!!` is not a triple factorial.
  if (operand.last === '!!') transcript.parenthesize(operand.start, operand.end);
  const node =
    token.kind === 'superscript'
      ? operation('power', position, [operand.node, token.node])
      : operation(kind === '!' ? 'factorial' : 'doubleFactorial', position, [operand.node]);
  return { node, start: operand.start, end, last: kind, postfixes: operand.postfixes + 1 };
}
