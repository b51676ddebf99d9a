import type { HistoryKind, SaveFailure } from '@/types/history';
import type { ShownValue } from '@/types/value';
import { ELLIPSIS } from '@/utils/format';

import { HistoryUnavailable } from './database';
import { insertEntry, type NewEntry } from './entries';
import { createQueue } from './queue';
import { MAX_STORED_DIGITS, storedResult } from './result-text';
import { createSignal } from './signal';

interface Calculation {
  kind: HistoryKind;
  durationMs: number;
}

// A small result waits for the digits of a large one before it, so entries keep their order.
const enqueue = createQueue();
const failures = createSignal<SaveFailure>();

/** Calls a listener for each entry that could not be saved. */
export const onSaveFailure = failures.subscribe;

/** Resolves once every entry handed over so far is saved or has failed. */
export const savesEnded = (): Promise<void> => enqueue(async () => {});

function save(prepare: () => Promise<Omit<NewEntry, 'createdAt'>>): Promise<void> {
  const createdAt = new Date().toISOString();
  return enqueue(async () => insertEntry({ ...(await prepare()), createdAt })).catch((error) =>
    failures.emit(error instanceof HistoryUnavailable ? 'unavailable' : 'writeFailed'),
  );
}

/** Saves a value that can be reopened. `places` is what it was shown with. Never rejects. */
export function saveValue(
  value: ShownValue,
  { places, ...calculation }: Calculation & { places: number },
): Promise<void> {
  return save(async () => ({
    ...calculation,
    ...(await storedResult(value, places)),
    expression: value.recipe.expression,
    recipe: value.recipe,
    form: value.summary.kind,
  }));
}

/** Saves a tool's result that is not an expression, such as a matrix or a loan. Never rejects. */
export function saveText({
  result,
  ...calculation
}: Calculation & { expression: string; result: string }): Promise<void> {
  const truncated = result.length > MAX_STORED_DIGITS;
  return save(async () => ({
    ...calculation,
    resultDecimal: truncated ? result.slice(0, MAX_STORED_DIGITS) + ELLIPSIS : result,
    form: 'text',
    digitCount: 0,
    truncated,
  }));
}
