import type { Locale } from '@/types/value';

interface Edit {
  start: number;
  end: number;
  text: string;
}

const MAX_READING_LENGTH = 240;
const MAX_READING_NUMBER = 48;

/** After an operand, as in `pi.5`, a bare comma would be read as a separator. */
const withLeadingZeros = (text: string): string =>
  text.replace(/[^\d…](?=\.\d)/g, (before) => before + (/[a-z]/i.test(before) ? ' 0' : '0'));

/** A stored `Recipe.expression` as the user would type it in `locale`. Does no arithmetic. */
export const localizeExpression = (expression: string, locale: Locale): string =>
  locale === 'en'
    ? expression
    : withLeadingZeros(expression).replace(/,/g, ';').replace(/\./g, ',');

function applyEdits(source: string, edits: Edit[]): string {
  let result = '';
  let copied = 0;
  for (const { start, end, text } of edits) {
    result += tidySpaces(source.slice(copied, start)) + text;
    copied = end;
  }
  return (result + tidySpaces(source.slice(copied))).trim();
}

const tidySpaces = (text: string): string =>
  text.includes(' ') || text.includes('\n') ? text.replace(/[ \n]{2,}|\n/g, ' ') : text;

const abbreviate = (text: string, length: number): string =>
  text.length <= length ? text : `${text.slice(0, length / 2)}…${text.slice(-length / 2)}`;

/** Notes changes to the typed text, from which come its stored form and its reading. */
export class Transcript {
  private readonly edits: Edit[] = [];
  private readonly hints: Edit[] = [];
  private isSurprising = false;
  private ending = '';

  constructor(private readonly source: string) {}

  /** Changes both forms. Calls come in the order of the text. */
  replace(start: number, end: number, text: string, isSurprising = false): void {
    this.edits.push({ start, end, text });
    this.isSurprising ||= isSurprising;
  }

  append(text: string): void {
    this.ending += text;
  }

  /** Adds to the reading alone. */
  hint(position: number, text: string): void {
    this.hints.push({ start: position, end: position, text });
    this.isSurprising = true;
  }

  parenthesize(start: number, end: number): void {
    this.hint(start, '(');
    this.hint(end, ')');
  }

  expression(): string {
    return applyEdits(this.source, this.edits) + this.ending;
  }

  reading(locale: Locale): string | undefined {
    if (!this.isSurprising) return undefined;
    // At one position a group closes, then comes an operator, then a group opens.
    const rank = ({ start, end, text }: Edit): number =>
      end > start ? 3 : text === '(' ? 2 : text === '×' ? 1 : 0;
    const edits = this.edits
      .map((edit) => ({ ...edit, text: abbreviate(edit.text, MAX_READING_NUMBER) }))
      .concat(this.hints)
      .sort((a, b) => a.start - b.start || rank(a) - rank(b));
    const reading = abbreviate(applyEdits(this.source, edits) + this.ending, MAX_READING_LENGTH);
    return localizeExpression(reading, locale);
  }
}
