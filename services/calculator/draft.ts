/**
 * The text in the expression field. A text field freezes on millions of characters, so a long run
 * is folded: the field holds a short label such as ⟦314159…535897⟧, which is edited as one
 * character, and the run itself is kept beside it.
 */

export interface Range {
  start: number;
  end: number;
}

export interface Draft {
  /** What the field shows. */
  text: string;
  selection: Range;
  /** The run that each label stands for. */
  folds: Readonly<Record<string, string>>;
}

export const EMPTY_DRAFT: Draft = { text: '', selection: { start: 0, end: 0 }, folds: {} };

/** Longer insertions are folded. A 2048-bit number, at 617 digits, stays editable. */
export const LONGEST_UNFOLDED = 1000;
/** Past this the whole text is folded. */
export const LONGEST_SHOWN = 4000;

const LABEL = /⟦[^⟦⟧]*⟧/g;
const LABEL_EDGE = 6;

export const caretAt = (offset: number): Range => ({ start: offset, end: offset });

/** Where the labels stand in the field, left to right. */
export function foldRanges({ text, folds }: Draft): (Range & { length: number })[] {
  return Array.from(text.matchAll(LABEL))
    .filter(([label]) => label in folds)
    .map(({ 0: label, index }) => ({
      start: index,
      end: index + label.length,
      length: folds[label].length,
    }));
}

/** The expression itself, with every fold opened. */
export function fullText({ text, folds }: Pick<Draft, 'text' | 'folds'>): string {
  return text.replace(LABEL, (label) => folds[label] ?? label);
}

/** Grows a range so that it cuts no label. */
export function aroundFolds(draft: Draft, range: Range): Range {
  let { start, end } = range;
  for (const fold of foldRanges(draft)) {
    if (fold.start < start && start < fold.end)
      start = range.start < range.end ? fold.start : fold.end;
    if (fold.start < end && end < fold.end) end = fold.end;
  }
  return { start, end };
}

function labelFor(run: string, folds: Draft['folds']): string {
  const ends = `${run.slice(0, LABEL_EDGE)}…${run.slice(-LABEL_EDGE)}`.replace(/[\s⟦⟧]/g, '');
  let label = `⟦${ends}⟧`;
  while (label in folds && folds[label] !== run) label = `${label.slice(0, -1)}′⟧`;
  return label;
}

/** Puts `inserted` in place of `range` and leaves the cursor after it. */
export function replaceRange(draft: Draft, range: Range, inserted: string): Draft {
  const { start, end } = aroundFolds(draft, range);
  const long = inserted.length > LONGEST_UNFOLDED;
  const shown = long ? labelFor(inserted, draft.folds) : inserted.replace(/\r\n?/g, '\n');
  const next = {
    text: draft.text.slice(0, start) + shown + draft.text.slice(end),
    selection: caretAt(start + shown.length),
    folds: long ? { ...draft.folds, [shown]: inserted } : draft.folds,
  };
  return next.text.length > LONGEST_SHOWN ? draftOf(fullText(next)) : next;
}

export function draftOf(text: string): Draft {
  return replaceRange(EMPTY_DRAFT, EMPTY_DRAFT.selection, text);
}

/** What to highlight in the field for a position in the full text. Past its end, its last character. */
export function rangeOfPosition(draft: Draft, position: number): Range {
  let start = position;
  for (const fold of foldRanges(draft)) {
    if (start < fold.start) break;
    if (start < fold.start + fold.length) return { start: fold.start, end: fold.end };
    start -= fold.length - (fold.end - fold.start);
  }
  const token = /^(?:[a-z]+|[\d.,]+|[^])/iu.exec(draft.text.slice(start));
  if (token) return { start, end: start + token[0].length };
  const end = draft.text.trimEnd().length;
  return aroundFolds(draft, { start: end - 1, end });
}
