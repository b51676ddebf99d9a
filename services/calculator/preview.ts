import type { Draft } from './draft';
import { withoutLooseEnd } from './editing';
import { evaluate, type Outcome, stopEvaluating } from './evaluation';
import { inputOf, isBusy, NO_PREVIEW, type Preview, useCalculator } from './state';

/** Nobody asked for a preview, so it may not drain the battery. */
const GIVE_UP_MS = 10_000;
/** Sending megabytes to the engine takes longer than a keystroke, so typing waits for a pause. */
const LONG_TEXT = 100_000;
const PAUSE_MS = 200;

let timer: ReturnType<typeof setTimeout> | undefined;
const previewedFolds = new WeakSet<Draft['folds']>();

function show(preview: Preview): void {
  clearTimeout(timer);
  useCalculator.setState({ preview });
}

function previewOf(outcome: Outcome, soFar: boolean): Preview {
  if (outcome.state === 'done') return { state: 'value', result: outcome.output, soFar };
  return outcome.state === 'needsConfirmation' && !soFar
    ? { state: 'large', estimatedDigits: outcome.estimatedDigits }
    : NO_PREVIEW;
}

/** Marks the value on show as outdated until the evaluation under way ends. */
export function awaitValue(): void {
  const { preview } = useCalculator.getState();
  if (preview.state === 'pending') return clearTimeout(timer);
  show({ state: 'pending', outdated: preview.state === 'value' ? preview.result : undefined });
}

function startPreview(): void {
  timer = setTimeout(() => {
    stopEvaluating();
    show({ state: 'slow' });
  }, GIVE_UP_MS);
  const input = inputOf(useCalculator.getState());
  const text = withoutLooseEnd(input.text);
  const soFar = input.text.slice(text.length).trim() !== '';
  evaluate({ ...input, text }, { onOutcome: (outcome) => show(previewOf(outcome, soFar)) });
}

/** Brings the preview up to date. A small expression has its value when this returns. */
export function refreshPreview(): void {
  const { draft, entered, run } = useCalculator.getState();
  if (entered || isBusy(run)) return;
  awaitValue();
  const long = Object.entries(draft.folds).some(
    ([label, run]) => run.length > LONG_TEXT && draft.text.includes(label),
  );
  if (!long) return startPreview();
  stopEvaluating();
  const justPasted = !previewedFolds.has(draft.folds);
  previewedFolds.add(draft.folds);
  timer = setTimeout(startPreview, justPasted ? 0 : PAUSE_MS);
}
