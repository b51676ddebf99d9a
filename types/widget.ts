/** What the home screen widget says, already in the user's language. It is stored only to be drawn. */
export interface WidgetSnapshot {
  /** At most 60 characters, ending in "…" when cut. Empty when there is no calculation. */
  expression: string;
  /** At most 40 characters, ending in "…" when cut. With no calculation, it says so. */
  resultPreview: string;
  /** Says how much of the result is missing. Empty when it is all there. */
  note: string;
  /** The label for screen readers. */
  spoken: string;
}
