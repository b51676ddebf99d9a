/** Everything that changes the text in the field. */
import { type Draft, draftOf, foldRanges, fullText, type Range, replaceRange } from './draft';
import * as editing from './editing';
import { refreshPreview } from './preview';
import { freshSource, IDLE, isBusy, type Source, useCalculator } from './state';
import { cancel, submit } from './submit';

const { getState, setState } = useCalculator;

/** A phone's own Cut and Copy take a fold's label, which may be pasted once its draft is gone. */
let earlierFolds: Draft['folds'] = {};

function unfolded(text: string): string {
  return fullText({ text, folds: { ...earlierFolds, ...getState().draft.folds } });
}

function edit(source: Pick<Source, 'draft'> | Source): void {
  const { run, draft } = getState();
  if (foldRanges(draft).length > 0) earlierFolds = draft.folds;
  setState({
    ...(source.draft.text === '' ? freshSource() : source),
    entered: false,
    run: isBusy(run) ? run : IDLE,
  });
  refreshPreview();
}

/** Writing over the whole text starts another expression, free of what the old one brought. */
function overwrite({ start, end }: Range, draft: Draft): void {
  edit(end - start === getState().draft.text.length ? freshSource(draft) : { draft });
}

/** Types into the field or, straight after "=", into a new expression. */
function type(text: string, into: (draft: Draft) => Draft): void {
  const { draft, entered } = getState();
  if (!entered) return overwrite(draft.selection, into(draft));
  edit(freshSource(into(draftOf(editing.continuesFromAnswer(text) ? 'ans' : ''))));
}

export function pressKey(text: string): void {
  type(text, (draft) => editing.insertKey(draft, text));
}

/** Text of any length, at the cursor. */
export function insertText(text: string): void {
  type(text, (draft) => replaceRange(draft, draft.selection, unfolded(text)));
}

export function backspace(): void {
  const { draft } = getState();
  if (draft.selection.end > 0) edit({ draft: editing.backspace(draft) });
}

/** Replaces the expression, without evaluating it. `text` is in the user's language. */
export function putText(text: string): void {
  cancel();
  edit(freshSource(draftOf(text)));
}

export function clear(): void {
  putText('');
}

/** Escape stops a calculation if there is one, and clears the field otherwise. */
export function escape(): void {
  return isBusy(getState().run) ? cancel() : clear();
}

/** Placing the cursor after "=" goes back to editing that expression. */
function place(draft: Draft): void {
  const { entered, run } = getState();
  if (entered && run.state === 'idle') edit({ draft });
  else setState({ draft, entered: false });
}

/** For a tap that may leave the cursor where it was. */
export function resumeEditing(): void {
  place(getState().draft);
}

export function select(selection: Range): void {
  const { draft } = getState();
  const start = Math.min(selection.start, selection.end, draft.text.length);
  const end = Math.min(Math.max(selection.start, selection.end), draft.text.length);
  if (start === draft.selection.start && end === draft.selection.end) return;
  place({ ...draft, selection: { start, end } });
}

export function moveCursor(direction: 'left' | 'right'): void {
  place(editing.moveCursor(getState().draft, direction));
}

/** The field's text was changed by a keyboard or by the system's own cut and paste. */
export function textChanged(text: string, cursor: number): void {
  const { draft, entered, answer } = getState();
  const { range, inserted } = editing.changeTo(draft, text, cursor);
  if (inserted === '=' || inserted === '\n') return submit();
  if (entered && inserted && range.start === range.end) return insertText(inserted);
  // The one operator that takes several keystrokes.
  if (answer && inserted && /^\s*mod$/i.test(text)) return edit({ draft: draftOf('ans mod') });
  overwrite(range, replaceRange(draft, range, unfolded(inserted)));
}
