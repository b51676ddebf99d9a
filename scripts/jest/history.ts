import { listEntries, saveText } from '@/services/history';

/** Saves an entry, and returns its id. */
export async function addText(expression: string, result = '1'): Promise<string> {
  await saveText({ kind: 'calc', durationMs: 1, expression, result });
  return (await listEntries({}, 1))[0].id;
}
