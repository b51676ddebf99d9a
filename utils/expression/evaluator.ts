import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';
import { spend } from '@/utils/meter';
import * as Q from '@/utils/rational';
import * as R from '@/utils/real';
import type { Value } from '@/utils/real';

import {
  FLOOR_DIVIDE,
  literal,
  NEGATED_POWER_MOD,
  OPERATIONS,
  POWER_MOD,
  type Environment,
} from './operations';
import { Plan, type Planned } from './plan';
import { isOperation, type NumberNode, type OperationNode, type SyntaxNode } from './syntax';

export interface EvaluationContext extends Environment {
  ans?: Value;
  /** The values of the variables that the parser was told to allow. */
  variables?: Readonly<Record<string, Value>>;
  /** A longer result or intermediate throws NeedsConfirmation. Left out once confirmed. */
  maxDigits?: number;
}

const NODE_COST = 200;
/** A whole number this short is below every limit, in any base. */
const SHORT_LITERAL = 200;
const NO_OPERANDS: readonly SyntaxNode[] = [];

/** The power in `a^k mod m` or `-a^k mod m`, whose operands stand in for it. */
function modularPower(node: OperationNode): { power: OperationNode; negated: boolean } | undefined {
  if (node.name !== 'mod') return undefined;
  let negated = false;
  let [left] = node.operands;
  while (left.kind === 'operation' && left.name === 'negate') {
    [left] = left.operands;
    negated = !negated;
  }
  return isOperation(left, 'power') ? { power: left, negated } : undefined;
}

/** The dividend and the division in `floor(a/b)`. */
function flooredQuotient(node: OperationNode): [SyntaxNode, OperationNode] | undefined {
  if (node.name !== 'floor') return undefined;
  const inner = node.operands[0];
  if (!isOperation(inner, 'multiply') || inner.operands.length > 2) return undefined;
  const divisor = inner.operands[1];
  return isOperation(divisor, 'reciprocal') ? [inner.operands[0], divisor] : undefined;
}

function operandsOf(node: SyntaxNode): readonly SyntaxNode[] {
  if (node.kind !== 'operation') return NO_OPERANDS;
  const quotient = flooredQuotient(node);
  if (quotient) return [quotient[0], ...quotient[1].operands];
  const modular = modularPower(node);
  return modular ? [...modular.power.operands, node.operands[1]] : node.operands;
}

/** A balanced tree keeps operands of like size, so a long sum or product is not quadratic. */
function planChain(
  plan: Plan,
  node: OperationNode,
  operands: Planned[],
  from: number,
  to: number,
): Planned {
  if (to - from === 1) return operands[from];
  const middle = (from + to + 1) >> 1;
  const left = planChain(plan, node, operands, from, middle);
  const right = planChain(plan, node, operands, middle, to);
  return plan.apply(OPERATIONS[node.name], [left, right], node.position);
}

function planOperation(plan: Plan, node: OperationNode, operands: Planned[]): Planned {
  const { name, position } = node;
  if (name === 'add' || name === 'multiply') {
    return planChain(plan, node, operands, 0, operands.length);
  }
  const quotient = flooredQuotient(node);
  if (quotient) return plan.apply(FLOOR_DIVIDE, operands, quotient[1].position);
  const modular = modularPower(node);
  if (!modular) return plan.apply(OPERATIONS[name], operands, position);
  return plan.apply(modular.negated ? NEGATED_POWER_MOD : POWER_MOD, operands, position);
}

function planNumber(plan: Plan, node: NumberNode): Planned {
  const { digits, base, exponent, position } = node;
  return exponent === 0 && digits.length <= SHORT_LITERAL
    ? Q.fromInteger(Z.parse(digits, base))
    : plan.apply(literal(node), [], position);
}

/** Throws NeedsConfirmation, or CalcError with the position of the operator at fault. */
export function evaluate(tree: SyntaxNode, context: EvaluationContext): Value {
  const plan = new Plan(context, context.maxDigits ?? Infinity);
  const planNode = (node: SyntaxNode, operands: Planned[]): Planned => {
    spend(NODE_COST);
    if (node.kind === 'operation') return planOperation(plan, node, operands);
    if (node.kind === 'number') return planNumber(plan, node);
    const isAns = node.name === 'ans';
    const value = isAns ? context.ans : context.variables?.[node.name];
    if (!value)
      throw new CalcError(isAns ? 'noAnswer' : 'unknownName', { position: node.position });
    return value;
  };
  return plan.evaluate(() => R.foldTree(tree, operandsOf, planNode));
}
