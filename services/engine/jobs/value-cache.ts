import type { Recipe } from '@/types/value';
import { isExact, type Value } from '@/utils/expression';
import * as Q from '@/utils/rational';

import { fingerprint, sameRecipe } from '../recipes';

const MAX_VALUES = 16;
const MAX_DIGITS = 30_000_000;

interface Entry {
  recipe: Recipe;
  value: Value;
}

export function digitsIn(value: Value): number {
  return isExact(value) ? Math.max(1, Q.height(value)) : 1;
}

/** The most recently used values, by recipe. The latest stays, however long it is. */
export class ValueCache {
  private entries: Entry[] = [];

  get(recipe: Recipe): Value | undefined {
    const entry = this.entries.find((held) => sameRecipe(held.recipe, recipe));
    if (entry) this.entries = [entry, ...this.entries.filter((held) => held !== entry)];
    return entry?.value;
  }

  set(recipe: Recipe, value: Value): void {
    let digits = 0;
    this.entries = [{ recipe, value }, ...this.entries].filter((entry, i) => {
      digits += digitsIn(entry.value);
      return i === 0 || (i < MAX_VALUES && digits <= MAX_DIGITS);
    });
  }

  fingerprints(): string[] {
    return this.entries.map(({ recipe }) => fingerprint(recipe));
  }

  clear(): void {
    this.entries = [];
  }
}
