/** "=": from the key press to the saved result. */
import { saveValue } from '@/services/history';
import { currentLocale } from '@/services/settings';
import type { Recipe } from '@/types/value';
import { localizeExpression } from '@/utils/expression';

import { caretAt, draftOf, rangeOfPosition } from './draft';
import { evaluate, type Outcome, stopEvaluating } from './evaluation';
import { awaitValue, refreshPreview } from './preview';
import { applySettings } from './settings';
import {
  IDLE,
  inputOf,
  NO_PREVIEW,
  type Run,
  type Source,
  useCalculator,
  usesAnswer,
} from './state';

interface Submission extends Source {
  /** Above the user's maximum digits, it goes ahead without asking. */
  confirmed: boolean;
  save: boolean;
}

/** Longer text scrolls in the field. */
const SURELY_IN_VIEW = 45;

const { getState, setState } = useCalculator;

/** The first is being evaluated. The rest were typed and entered in the meantime. */
let submissions: Submission[] = [];

/**
 * Ends the run with no result and puts its text back in the field. A calculation typed in the
 * meantime stays instead, unless it builds on the result that never came.
 */
function abandon(run: Run, preview = NO_PREVIEW): void {
  const [{ draft, locale, pinned }] = submissions;
  const { text } = getState().draft;
  submissions = [];
  if (text === draft.text) return setState({ entered: false, run, preview });
  if (text === '' || usesAnswer(text)) {
    return setState({ draft, locale, pinned, entered: false, run, preview });
  }
  setState({ entered: false, run: run.state === 'failed' ? { ...run, range: undefined } : run });
  refreshPreview();
}

/** The field keeps its cursor in view, so in a long text the cursor goes to the fault. */
function revealFault(): void {
  const { draft, run } = getState();
  if (run.state !== 'failed' || !run.range || draft.text.length <= SURELY_IN_VIEW) return;
  setState({ draft: { ...draft, selection: caretAt(run.range.end) } });
}

function finish(outcome: Outcome, places: number): void {
  const [submission] = submissions;
  switch (outcome.state) {
    case 'needsConfirmation':
      return setState({ run: { ...outcome, state: 'confirming' }, preview: NO_PREVIEW });
    case 'cancelled':
      return abandon({ state: 'cancelled' });
    case 'failed': {
      const { failure } = outcome;
      const { position } = failure;
      const range =
        position === undefined ? undefined : rangeOfPosition(submission.draft, position);
      abandon({ state: 'failed', failure, range });
      return revealFault();
    }
    case 'done':
      submissions.shift();
      setState(({ answerCount }) => ({
        answer: { ...outcome.output, places },
        answerCount: answerCount + 1,
        run: IDLE,
        preview: NO_PREVIEW,
      }));
      if (submission.save) {
        void saveValue(outcome.output, { kind: 'calc', durationMs: outcome.ms, places });
      }
      // Settings may have changed while it ran.
      return submissions.length > 0 ? runFirst() : applySettings();
  }
}

function runFirst(large = false): void {
  const [submission] = submissions;
  const input = inputOf(submission);
  awaitValue();
  setState({ run: { state: 'running', large } });
  evaluate(submission.confirmed ? { ...input, maxDigits: undefined } : input, {
    onProgress: (progress) => setState({ run: { state: 'running', large, progress } }),
    onOutcome: (outcome) => finish(outcome, input.places),
  });
}

function enter(submission: Submission): void {
  setState({ entered: true });
  if (submissions.push(submission) === 1) runFirst();
}

/** "=". Pressing it again repeats only an expression that builds on the last result. */
export function submit(): void {
  const { draft, locale, pinned, entered, run } = getState();
  const repeats = usesAnswer(draft.text) && !pinned.ans && run.state === 'idle';
  if (draft.text.trim() === '' || (entered && !repeats)) return;
  enter({ draft, locale, pinned, confirmed: false, save: true });
}

/**
 * Shows a calculation exactly as it was made, in place of any other, and computes it again. It
 * becomes the last result but is not saved: it is in History already.
 */
export function openRecipe({ expression, angle, ans }: Recipe): void {
  const locale = currentLocale();
  const draft = draftOf(localizeExpression(expression, locale));
  const source = { draft, locale, pinned: { angle, ans } };
  submissions = [];
  setState({ ...source, preview: NO_PREVIEW });
  enter({ ...source, confirmed: true, save: false });
}

export function confirm(): void {
  if (getState().run.state !== 'confirming') return;
  submissions[0].confirmed = true;
  runFirst(true);
}

/** Stops a running calculation, or declines one that asks first. Does nothing otherwise. */
export function cancel(): void {
  const { run } = getState();
  if (run.state === 'confirming') abandon(IDLE, { ...run, state: 'large' });
  if (run.state !== 'running') return;
  stopEvaluating();
  abandon({ state: 'cancelled' });
}
