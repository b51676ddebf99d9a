import type { TypedExpression } from '@/types/calculator-jobs';
import type { Recipe } from '@/types/value';
import { CalcError, NeedsConfirmation } from '@/utils/errors';
import {
  evaluate,
  isExact,
  MAX_INPUT_LENGTH,
  parse,
  rawText,
  type SyntaxNode,
  type Value,
} from '@/utils/expression';
import type { Random } from '@/utils/number-theory/random';

import { chainOf } from '../recipes';
import { digitsIn, type ValueCache } from './value-cache';

/** An exact `ans` up to this long is kept as its digits, so that chains of recipes stay short. */
const LITERAL_ANS_DIGITS = 2000;
/** A recipe is nested JSON on its way to the engine, and engines limit how deep that may be. */
const MAX_CHAIN = 250;

export interface Reader {
  cache: ValueCache;
  random: Random;
  /** No expression is evaluated past this many digits, whatever the job allows. */
  digitLimit?: number;
}

function compute(
  { cache, random, digitLimit = Infinity }: Reader,
  recipe: Recipe,
  tree: SyntaxNode,
  ans?: Value,
  maxDigits = Infinity,
): Value {
  const limit = Math.min(digitLimit, maxDigits);
  const value = evaluate(tree, { angle: recipe.angle, ans, random, maxDigits: limit });
  cache.set(recipe, value);
  return value;
}

/** From the cache, or computed again from the latest link of its chain that is there. */
export function readRecipe(reader: Reader, recipe: Recipe): Value {
  const missing: Recipe[] = [];
  let value: Value | undefined;
  for (const link of chainOf(recipe)) {
    value = reader.cache.get(link);
    if (value) break;
    missing.push(link);
  }
  for (const link of missing.reverse()) {
    value = compute(reader, link, parse(link.expression, 'en').tree, value);
  }
  return value as Value;
}

function shortened(recipe: Recipe, value: Value): Recipe {
  const isFull = chainOf(recipe).length >= MAX_CHAIN;
  // Both halves of a fraction, its sign and its slash must fit one expression.
  const longest = isFull ? MAX_INPUT_LENGTH / 2 - 2 : LITERAL_ANS_DIGITS;
  if (recipe.ans && isExact(value) && digitsIn(value) <= longest) {
    return { expression: rawText(value, 10, 0), angle: recipe.angle };
  }
  if (isFull) throw new CalcError('answerChainTooLong');
  return recipe;
}

export function readTyped(
  reader: Reader,
  typed: TypedExpression,
  maxDigits = Infinity,
): { recipe: Recipe; value: Value; reading?: string } {
  const { tree, expression, usesAns, reading } = parse(typed.text, typed.locale);
  const recipe: Recipe = { expression, angle: typed.angle };
  let ans: Value | undefined;
  if (usesAns && typed.ans) {
    ans = readRecipe(reader, typed.ans);
    recipe.ans = shortened(typed.ans, ans);
  }
  const cached = reader.cache.get(recipe);
  // Whether the user is asked must not depend on what happens to be cached.
  if (cached && digitsIn(cached) > maxDigits) {
    throw new NeedsConfirmation(Math.floor(digitsIn(cached)) + 1);
  }
  return { recipe, value: cached ?? compute(reader, recipe, tree, ans, maxDigits), reading };
}
