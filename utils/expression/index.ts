/** The expression language of docs/expressions.md: text to tree, tree to value, value to digits. */
export { isExact, requireExact, requireInteger, type Value } from '@/utils/real';

export { amountText, percentText, splitCurrency, translateQuantity } from './amounts';
export { digitWindow, rawText, summarize } from './digits';
export { evaluate, type EvaluationContext } from './evaluator';
export { parse } from './parser';
export { FUNCTIONS, MAX_INPUT_LENGTH } from './syntax';
export type { FunctionName, OperationName, ParsedExpression, SyntaxNode } from './syntax';
export { localizeExpression } from './transcript';
export { translateExpression } from './translate';
