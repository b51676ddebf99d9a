import { create } from 'zustand';

import { currentLocale, useSettings } from '@/services/settings';
import type { Failure } from '@/types/errors';
import type { JobInput, JobOutput } from '@/types/jobs';
import type { AngleUnit, Locale, Recipe } from '@/types/value';

import { type Draft, EMPTY_DRAFT, fullText, type Range } from './draft';

export type Input = JobInput<'evaluate'>;
export type Result = JobOutput<'evaluate'>;

/** The text in the field, and whatever gives it its meaning. */
export interface Source {
  draft: Draft;
  /** The language whose marks the text uses. */
  locale: Locale;
  /** A reopened calculation keeps its own angle unit and `ans` until the field is cleared. */
  pinned: { angle?: AngleUnit; ans?: Recipe };
}

/** What the text comes to before "=". */
export type Preview =
  | { state: 'none' }
  /** `outdated` is the value of an earlier text, kept so that the display does not blink. */
  | { state: 'pending'; outdated?: Result }
  /** `soFar`: the text ends in an operator, and this is the value of what precedes it. */
  | { state: 'value'; result: Result; soFar: boolean }
  | { state: 'large'; estimatedDigits: number }
  | { state: 'slow' };

/** What has become of the last "=". */
export type Run =
  | { state: 'idle' }
  /** `large`: the user was asked first. */
  | { state: 'running'; large: boolean; progress?: number }
  | { state: 'confirming'; estimatedDigits: number }
  | { state: 'cancelled' }
  | { state: 'failed'; failure: Failure; range?: Range };

export interface CalculatorState extends Source {
  /** "=" was pressed on this text: a digit now starts afresh, and an operator continues. */
  entered: boolean;
  /** The last result, which `ans` stands for, and the decimal places that it was given. */
  answer?: Result & { places: number };
  /** Goes up with each "=" that gives a result. */
  answerCount: number;
  preview: Preview;
  run: Run;
}

export const NO_PREVIEW: Preview = { state: 'none' };
export const IDLE: Run = { state: 'idle' };

export const isBusy = ({ state }: Run): boolean => state === 'running' || state === 'confirming';

export function freshSource(draft = EMPTY_DRAFT): Source {
  return { draft, locale: currentLocale(), pinned: {} };
}

export const useCalculator = create<CalculatorState>(() => ({
  ...freshSource(),
  entered: false,
  answerCount: 0,
  preview: NO_PREVIEW,
  run: IDLE,
}));

export const usesAnswer = (text: string): boolean => /ans/i.test(text);

/**
 * What `ans` stands for. A short exact result stands for itself, so a run of calculations does
 * not drag its whole past into every job and every History entry.
 */
function answerRecipe({ recipe, summary }: Result): Recipe {
  if (summary.kind === 'approximation') return recipe;
  const terms =
    summary.kind === 'integer' ? [summary.digits[10]] : [summary.numerator, summary.denominator];
  if (terms.some(({ tail }) => tail !== '')) return recipe;
  const magnitude = terms.map(({ head }) => head).join('/');
  return { expression: summary.negative ? `-${magnitude}` : magnitude, angle: recipe.angle };
}

/** The job that evaluates `source` under today's settings and last result. */
export function inputOf({ draft, locale, pinned }: Source): Input {
  const { angleUnit, decimalPlaces, maxDigits } = useSettings.getState();
  const text = fullText(draft);
  const { answer } = useCalculator.getState();
  return {
    text,
    locale,
    angle: pinned.angle ?? angleUnit,
    ans: usesAnswer(text) ? (pinned.ans ?? (answer && answerRecipe(answer))) : undefined,
    places: decimalPlaces,
    maxDigits,
  };
}
