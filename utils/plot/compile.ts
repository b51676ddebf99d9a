/** From typed text to closures over doubles. Hermes has no `eval`, and none is needed. */
import type { Locale } from '@/types/value';
import { CalcError } from '@/utils/errors';
import {
  isExact,
  localizeExpression,
  parse,
  type ParsedExpression,
  type SyntaxNode,
  type Value,
} from '@/utils/expression';
import { foldCharacters } from '@/utils/expression/characters';
import { isOperation, type OperationNode } from '@/utils/expression/syntax';
import type { Random } from '@/utils/number-theory';

import { briefly, exactValue } from './exact';
import { BINARY, DIVIDE, rationalPower, UNARY, type Binary, type Unary } from './operations';
import { between, type Span, type Verdict } from './span';

export interface Curve {
  /** NaN where it is undefined, and ±Infinity where a double overflows. */
  at: (x: number) => number;
  over: (x: Span) => Verdict;
}

export interface Compiled extends Curve {
  tree: SyntaxNode;
  /** How the text was read, where that could surprise. */
  reading?: string;
}

/** It bounds both the work of a frame and the depth of the closures. */
const MAX_LENGTH = 500;
/** `y =`, `y2 =`, `g(x) :=`, `y = f(x) =` */
const LEFT_SIDE = /^(\s*[a-wyz][\d₀-₉]*\s*(\(\s*x\s*\)\s*)?:?=)+/i;
/** The italic letters of an equation editor, such as 𝑥. Each takes two places in the text. */
const MATH_LETTER = /\ud835[\udc00-\udfcb]/g;

const X: Curve = { at: (x) => x, over: (x) => x };

function constant(value: number): Curve {
  const span = between(value, value);
  return { at: () => value, over: () => span };
}

/** Bounds that overflowed into NaN, as ∞/∞ does, say nothing. */
const sound = (verdict: Verdict): Verdict =>
  typeof verdict === 'string' || verdict.low <= verdict.high ? verdict : 'suspect';

function unary({ at, over }: Unary, { at: innerAt, over: innerOver }: Curve): Curve {
  return {
    at: (x) => at(innerAt(x)),
    over(x) {
      const inner = innerOver(x);
      return typeof inner === 'string' ? inner : sound(over(inner));
    },
  };
}

function binary({ at, over }: Binary, left: Curve, right: Curve): Curve {
  const { at: leftAt, over: leftOver } = left;
  const { at: rightAt, over: rightOver } = right;
  return {
    at: (x) => at(leftAt(x), rightAt(x)),
    over(x) {
      const a = leftOver(x);
      const b = a === 'nowhere' ? a : rightOver(x);
      if (typeof b === 'string') return b;
      return typeof a === 'string' ? a : sound(over(a, b));
    },
  };
}

const hasX = (node: SyntaxNode): boolean =>
  node.kind === 'operation'
    ? node.operands.some(hasX)
    : node.kind === 'variable' && node.name === 'x';

/**
 * Whatever does not depend on x is computed once, exactly, so it may use the whole language. Doubles
 * take over for a value such as 1.0001^1000, which is of modest size but too long as a fraction.
 */
function constantOf(node: SyntaxNode, random: Random): { value?: Value; near: number } {
  try {
    return exactValue(node, random);
  } catch (error) {
    const isLong = error instanceof CalcError && error.failure.code === 'beyondPlot';
    const hasCurve = node.kind === 'operation' && (node.name in UNARY || node.name in BINARY);
    const near = isLong && hasCurve ? buildOperation(node, random).at(0) : NaN;
    if (!Number.isFinite(near) || near === 0) throw error;
    return { near };
  }
}

function build(node: SyntaxNode, random: Random): Curve {
  if (!hasX(node)) return constant(constantOf(node, random).near);
  return node.kind === 'operation' ? buildOperation(node, random) : X;
}

function buildOperation({ name, position, operands }: OperationNode, random: Random): Curve {
  const [first, ...rest] = operands;
  if (name in UNARY) return unary(UNARY[name as keyof typeof UNARY], build(first, random));
  if (!(name in BINARY)) throw new CalcError('hasNoCurve', { position });
  if (name === 'power' && !hasX(rest[0])) {
    const { value } = constantOf(rest[0], random);
    if (value && isExact(value)) return unary(rationalPower(value), build(first, random));
  }
  return rest.reduce(
    (left, right) => {
      if (name !== 'multiply' || !isOperation(right, 'reciprocal')) {
        return binary(BINARY[name as keyof typeof BINARY], left, build(right, random));
      }
      // A true division, since 49 · (1/49) is not 1 in doubles. A constant 1/0 throws here.
      if (!hasX(right)) constantOf(right, random);
      return binary(DIVIDE, left, build(right.operands[0], random));
    },
    build(first, random),
  );
}

function parseFunction(text: string, locale: Locale): ParsedExpression {
  if (text.length > MAX_LENGTH) throw new CalcError('functionTooLong');
  const plain = text.replace(MATH_LETTER, (letter) => `${letter.normalize('NFKC')} `);
  const rightSide = foldCharacters(plain).replace(LEFT_SIDE, (left) => ' '.repeat(left.length));
  return parse(rightSide, locale, { variables: ['x'] });
}

/** Throws CalcError, with a position in `text`. */
export function compile(text: string, locale: Locale, random: Random): Compiled {
  const { tree, reading } = parseFunction(text, locale);
  return { ...briefly(() => build(tree, random)), tree, reading: reading?.trim() };
}

/** The function with another language's marks. Text that has none, or cannot be read, stays. */
export function translateFunction(text: string, from: Locale, to: Locale): string {
  if (!/[.,]/.test(text)) return text;
  try {
    return localizeExpression(parseFunction(text, from).expression, to);
  } catch (error) {
    if (error instanceof CalcError) return text;
    throw error;
  }
}
