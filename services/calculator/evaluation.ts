/**
 * The one evaluation that the Calculator has under way. A preview and "=" ask for it alike, so
 * "=" takes over a preview of the same text, finished or not, and nothing is computed twice.
 */
import { runInline, startJob } from '@/services/engine';
import { sameRecipe } from '@/services/engine/recipes';
import type { JobOutcome } from '@/types/jobs';

import type { Input } from './state';

export type Outcome = JobOutcome<'evaluate'>;

interface Watcher {
  onOutcome(outcome: Outcome): void;
  onProgress?(fraction: number): void;
}

interface Evaluation {
  input: Input;
  outcome?: Outcome;
  cancel?(): void;
}

let current: Evaluation | undefined;
let watcher: Watcher | undefined;

function sameInput(a: Input, b: Input): boolean {
  const plain = ['locale', 'angle', 'places', 'maxDigits', 'text'] as const;
  return plain.every((key) => a[key] === b[key]) && sameRecipe(a.ans, b.ans);
}

function start(input: Input): Evaluation {
  const outcome = runInline('evaluate', input);
  if (outcome) return { input, outcome };

  const job = startJob('evaluate', input, {
    onProgress: (fraction) => watcher?.onProgress?.(fraction),
  });
  const evaluation: Evaluation = { input, cancel: job.cancel };
  void job.outcome.then((ended) => {
    if (current !== evaluation) return;
    evaluation.outcome = ended;
    watcher?.onOutcome(ended);
  });
  return evaluation;
}

/** Stops the work. Its watcher hears no more. */
export function stopEvaluating(): void {
  current?.cancel?.();
  current = watcher = undefined;
}

/** Supersedes the last evaluation. A small or finished one reports before this returns. */
export function evaluate(input: Input, next: Watcher): void {
  // A failure is tried again, since it may have been the engine's and not the text's.
  if (!current || current.outcome?.state === 'failed' || !sameInput(current.input, input)) {
    stopEvaluating();
    current = start(input);
  }
  watcher = next;
  if (current.outcome) next.onOutcome(current.outcome);
}
