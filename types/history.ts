import type { AngleUnit, Recipe, ValueSummary } from './value';

export type HistoryKind =
  'calc' | 'sequence' | 'numberTheory' | 'matrix' | 'finance' | 'conversion';

/** How a stored result is written: `-12`, `p/q`, a rounded decimal with a point, or a tool's text. */
export type ResultForm = ValueSummary['kind'] | 'text';

export interface Tag {
  name: string;
  color: string;
}

/** A number in decimal, as the Calculator showed it. */
export interface DecimalForm {
  /** The start of its raw text, ending in "…" when there is more. */
  preview: string;
  /** How many digits stand before the point. */
  wholeDigits: number;
  rounded: boolean;
}

/** What a list needs of an entry. Its size does not depend on the size of the calculation. */
export interface HistoryRow {
  id: string;
  kind: HistoryKind;
  createdAt: string;
  durationMs: number;
  starred: boolean;
  tags: Tag[];
  /** Both previews are the start of the text, and end in "…" when there is more. */
  expressionPreview: string;
  resultPreview: string;
  form: ResultForm;
  /** Of the true result, even when it is stored truncated; 0 for text. */
  digitCount: number;
  /** Only the first digits are stored, followed by "…". The recipe gives the rest. */
  truncated: boolean;
  /** Of an approximation, or of a fraction unless it was saved under schema version 1. */
  decimal?: DecimalForm;
  /** Absent for text. */
  angle?: AngleUnit;
}

export interface HistoryEntry extends HistoryRow {
  expression: string;
  resultDecimal: string;
  /** Absent for text, which cannot be reopened in the Calculator. */
  recipe?: Recipe;
}

/**
 * `unavailable`: the database did not open, as in a second browser tab.
 * `writeFailed`: it opened but the entry could not be written, as on a full disk.
 */
export type SaveFailure = 'unavailable' | 'writeFailed';
