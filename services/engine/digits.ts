import type { JobInput, JobOutcome } from '@/types/jobs';
import type { Recipe, ValuePart } from '@/types/value';
import { CalcError } from '@/utils/errors';

import { runInline } from './inline';
import { startJob } from './start-job';

/** Spares each later window of these values an attempt that is bound to fail. */
const overInlineBudget = new WeakSet<Recipe>();

async function runInEngine(
  input: JobInput<'digits'>,
  signal?: AbortSignal,
): Promise<JobOutcome<'digits'>> {
  overInlineBudget.add(input.recipe);
  const { outcome, cancel } = startJob('digits', input);
  signal?.addEventListener('abort', cancel);
  const ended = await outcome;
  signal?.removeEventListener('abort', cancel);
  return ended;
}

/**
 * Up to `count` digits of a part of a value, from offset `start`. `places` is what the value was
 * shown with. Rejects with a CalcError, or with a plain Error once `signal` is aborted.
 */
export async function readDigits(
  recipe: Recipe,
  part: ValuePart,
  start: number,
  count: number,
  places: number,
  signal?: AbortSignal,
): Promise<string> {
  if (!signal?.aborted) {
    const input = { recipe, part, start, count, places };
    const inline = overInlineBudget.has(recipe) ? undefined : runInline('digits', input);
    const outcome = inline ?? (await runInEngine(input, signal));
    if (outcome.state === 'done') return outcome.output;
    if (outcome.state === 'failed') throw new CalcError(outcome.failure.code);
  }
  throw new Error('Aborted');
}
