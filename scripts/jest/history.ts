import { startJob } from '@/services/engine';
import { listEntries, saveText, saveValue } from '@/services/history';
import type { HistoryRow } from '@/types/history';

export const latestRow = async (): Promise<HistoryRow> => (await listEntries({}, 1))[0];

/** Saves an entry, and returns its id. */
export async function addText(expression: string, result = '1'): Promise<string> {
  await saveText({ kind: 'calc', durationMs: 1, expression, result });
  return (await latestRow()).id;
}

/** Calculates an expression and saves it, as "=" does. */
export async function addValue(text: string, places = 10): Promise<void> {
  const outcome = await startJob('evaluate', { text, locale: 'en', angle: 'deg', places }).outcome;
  if (outcome.state !== 'done') throw new Error(`${text} has no value`);
  await saveValue(outcome.output, { kind: 'calc', durationMs: 1, places });
}
