/** How the text and the result on screen follow a change of settings. */
import { runInline, startJob } from '@/services/engine';
import { currentLocale, updateSettings, useSettings } from '@/services/settings';
import type { AngleUnit, Locale } from '@/types/value';
import { translateExpression } from '@/utils/expression';

import { type Draft, draftOf, foldRanges, fullText } from './draft';
import { refreshPreview } from './preview';
import { IDLE, useCalculator } from './state';

const { getState, setState } = useCalculator;

/** The draft with another language's marks, if it can be read at once and for certain. */
function translate(draft: Draft, from: Locale, to: Locale): Draft | undefined {
  if (!/[.,]/.test(fullText(draft))) return draft;
  if (foldRanges(draft).length > 0) return undefined;
  const text = translateExpression(draft.text, from, to);
  return text === undefined ? undefined : draftOf(text);
}

/** Text that cannot be translated keeps its old marks, and the keypad keeps them with it. */
function followLocale(): void {
  const { draft, locale, run } = getState();
  const next = currentLocale();
  const translated = next !== locale && translate(draft, locale, next);
  if (!translated) return;
  const stale = run.state === 'failed' && translated !== draft;
  setState({ draft: translated, locale: next, run: stale ? IDLE : run });
}

/** The entered text no longer means its result, so it goes back to being previewed. */
function followAngle(): void {
  const { entered, run, answer, pinned, draft } = getState();
  if (!entered || !answer || run.state !== 'idle' || !/sin|cos|tan/i.test(fullText(draft))) return;
  if (answer.recipe.angle === (pinned.angle ?? useSettings.getState().angleUnit)) return;
  setState({ entered: false, pinned: { ans: answer.recipe.ans } });
}

async function followPlaces(): Promise<void> {
  const { answer } = getState();
  const places = useSettings.getState().decimalPlaces;
  if (!answer || answer.places === places || answer.summary.kind === 'integer') return;
  const { expression: text, ...context } = answer.recipe;
  const input = { ...context, text, locale: 'en', places } as const;
  const outcome =
    runInline('evaluate', input) ?? (await startJob('evaluate', input, { lane: 'digits' }).outcome);
  const wanted = getState().answer === answer && useSettings.getState().decimalPlaces === places;
  if (outcome.state !== 'done' || !wanted) return;
  setState({ answer: { ...answer, places, summary: outcome.output.summary } });
}

/** Call this when the language, angle unit, decimal places or maximum digits change. */
export function applySettings(): void {
  followLocale();
  followAngle();
  void followPlaces();
  refreshPreview();
}

/** The user's own choice also replaces the unit that a reopened calculation brought. */
export function setAngleUnit(angleUnit: AngleUnit): void {
  setState(({ pinned }) => ({ pinned: { ans: pinned.ans } }));
  void updateSettings({ angleUnit });
  applySettings();
}
