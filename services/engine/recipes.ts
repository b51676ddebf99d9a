import type { Recipe } from '@/types/value';

/** The recipe, then what its `ans` stood for, and so on back. */
export function chainOf(recipe: Recipe): Recipe[] {
  const chain: Recipe[] = [];
  for (let link: Recipe | undefined = recipe; link; link = link.ans) chain.push(link);
  return chain;
}

export function sameRecipe(a: Recipe | undefined, b: Recipe | undefined): boolean {
  for (; a && b && a !== b; a = a.ans, b = b.ans) {
    if (a.angle !== b.angle || a.expression !== b.expression) return false;
  }
  return a === b;
}

/** Tells most recipes apart in constant time. Good for routing a job, never for its result. */
export function fingerprint({ expression, ans }: Recipe): string {
  const sample = (text: string): string => text.length + text.slice(0, 24) + text.slice(-24);
  return sample(expression) + sample(ans?.expression ?? '');
}
