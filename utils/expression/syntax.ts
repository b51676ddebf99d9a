import type { Base } from '@/types/value';

export const MAX_INPUT_LENGTH = 12_000_000;
export const MAX_NESTING = 1_000;

/** Each function with the number of arguments that it takes. */
export const FUNCTIONS = {
  abs: 1,
  floor: 1,
  ceil: 1,
  round: 1,
  gcd: 2,
  lcm: 2,
  isqrt: 1,
  powmod: 3,
  invmod: 2,
  binomial: 2,
  fib: 1,
  catalan: 1,
  bell: 1,
  totient: 1,
  isprime: 1,
  nextprime: 1,
  sqrt: 1,
  cbrt: 1,
  exp: 1,
  ln: 1,
  log: 1,
  sin: 1,
  cos: 1,
  tan: 1,
  asin: 1,
  acos: 1,
  atan: 1,
} as const;

export type FunctionName = keyof typeof FUNCTIONS;

/**
 * `add` and `multiply` take any number of operands, so a long sum is wide and not deep: `a-b/c`
 * is add(a, negate(multiply(b, reciprocal(c)))). The constants take none.
 */
export type OperationName =
  | FunctionName
  | 'pi'
  | 'e'
  | 'add'
  | 'multiply'
  | 'negate'
  | 'reciprocal'
  | 'mod'
  | 'power'
  | 'factorial'
  | 'doubleFactorial';

/** digits · 10^exponent; the exponent is 0 outside base 10. Parsing does no arithmetic. */
export interface NumberNode {
  kind: 'number';
  position: number;
  digits: string;
  base: Base;
  exponent: number;
}

export interface OperationNode {
  kind: 'operation';
  position: number;
  name: OperationName;
  operands: SyntaxNode[];
}

/** `ans`, or a variable that the caller allowed. */
export interface VariableNode {
  kind: 'variable';
  position: number;
  name: string;
}

export type SyntaxNode = NumberNode | OperationNode | VariableNode;

export interface ParsedExpression {
  tree: SyntaxNode;
  /** The text with English marks and no grouping, otherwise as typed: `Recipe.expression`. */
  expression: string;
  usesAns: boolean;
  /** How the text was read, in its own locale, where that could surprise. */
  reading?: string;
}

export const operation = (
  name: OperationName,
  position: number,
  operands: SyntaxNode[],
): OperationNode => ({ kind: 'operation', position, name, operands });

export const wholeNumber = (digits: string, position: number, base: Base = 10): NumberNode => ({
  kind: 'number',
  position,
  digits,
  base,
  exponent: 0,
});

export const isOperation = (node: SyntaxNode, name: OperationName): node is OperationNode =>
  node.kind === 'operation' && node.name === name;
