/** What the keys and the system's text editing do to a draft. */
import { FUNCTIONS } from '@/utils/expression';

import { aroundFolds, caretAt, type Draft, type Range, replaceRange } from './draft';

export interface Change {
  range: Range;
  inserted: string;
}

const WORDS = ['mod', 'ans', 'pi', ...Object.keys(FUNCTIONS).map((name) => `${name}\\(?`)];
/** What one key types, or else one character. The leftmost match is the longest. */
const KEY_TEXT = new RegExp(`(?: mod |[,;] |√\\(|${WORDS.join('|')}|[^])$`, 'iu');

/** The selection, or else the one unit before the cursor. */
function unitBefore(draft: Draft): Range {
  const { start, end } = draft.selection;
  if (start < end || start === 0) return draft.selection;
  const from = draft.text.slice(0, start).search(KEY_TEXT);
  return aroundFolds(draft, { start: from, end });
}

export function backspace(draft: Draft): Draft {
  return replaceRange(draft, unitBefore(draft), '');
}

export function moveCursor(draft: Draft, direction: 'left' | 'right'): Draft {
  if (direction === 'left') return { ...draft, selection: caretAt(unitBefore(draft).start) };
  const { start, end } = draft.selection;
  const next = start < end ? end : Math.min(end + 1, draft.text.length);
  return { ...draft, selection: caretAt(aroundFolds(draft, caretAt(next)).end) };
}

/**
 * Inserts a key's text. A name gets a "×" when it would run into what precedes it: 2, e, +, 3
 * must not become 2e+3, nor 0xF and e become 0xFe.
 */
export function insertKey(draft: Draft, text: string): Draft {
  const before = draft.text.slice(0, draft.selection.start);
  const runsOn = /^[a-z]/.test(text) && /[\da-z.⟧]$|\d,$/i.test(before);
  return replaceRange(draft, draft.selection, runsOn ? `×${text}` : text);
}

/** Whether typing `text` straight after "=" carries on from the result. */
export function continuesFromAnswer(text: string): boolean {
  return /^(?:[-+−*×·/÷:^!²³]|mod)$/.test(text.trim());
}

/** The edit behind a text field's report, which gives only the new text and cursor. */
export function changeTo(draft: Draft, text: string, cursor: number): Change {
  const old = draft.text;
  // "11" to "111" could be three edits: it began at the selection and ended at the cursor.
  const mostAtEnd = Math.min(old.length, text.length - cursor);
  let atEnd = 0;
  while (atEnd < mostAtEnd && old[old.length - 1 - atEnd] === text[text.length - 1 - atEnd])
    atEnd++;
  const mostAtStart = Math.min(draft.selection.start, old.length - atEnd, text.length - atEnd);
  let start = 0;
  while (start < mostAtStart && old[start] === text[start]) start++;
  return {
    range: { start, end: old.length - atEnd },
    inserted: text.slice(start, text.length - atEnd),
  };
}

/** The text without the operator, bracket or function name that typing has left at its end. */
export function withoutLooseEnd(text: string): string {
  const tail = text.slice(-64);
  const [loose] = /(?:[-+−*×·/÷:^√\s]|mod|(?:\b[a-z]+)?\()*$/i.exec(tail) ?? [''];
  return text.slice(0, text.length - loose.length);
}
