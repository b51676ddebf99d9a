import type { CalculatorState, Result } from './state';

export interface Display {
  caption: 'live' | 'soFar' | 'result' | 'pending' | 'previous';
  result?: Result;
  /** Whether `result` is the value of the text now in the field. */
  current: boolean;
}

/** Which value the screen shows, and as what. */
export function displayOf({ preview, answer, entered, run }: CalculatorState): Display {
  if (preview.state === 'value') {
    return { caption: preview.soFar ? 'soFar' : 'live', result: preview.result, current: true };
  }
  if (preview.state === 'pending') {
    return { caption: 'pending', result: preview.outdated ?? answer, current: false };
  }
  const current = entered && run.state === 'idle';
  return { caption: current ? 'result' : 'previous', result: answer, current };
}
