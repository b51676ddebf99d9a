import type { Locale } from '@/types/value';
import { ELLIPSIS, formatNumber, MARKS } from '@/utils/format';

/** A piece of SQL on `entries`, and the values of its placeholders. */
export interface Condition {
  sql: string;
  values: (string | number)[];
}

export interface Search {
  /** Holds for a match in the previews or the tags, which every row can answer at once. */
  atHand: Condition;
  /** Holds where a match could lie past the previews. */
  goesOn: Condition;
  /** Holds for a match in the whole texts, with `entry_texts` joined. */
  inside: Condition;
}

/** The keypad's signs and the keyboard's find each other. */
const SAME_SIGNS = ['*×·', '/÷', '-−'];

/** GLOB, unlike LIKE, can be told both cases of any letter, and gives % and _ no meaning. */
function containing(text: string): string {
  const classes = Array.from(text, (character) => {
    const signs = SAME_SIGNS.find((group) => group.includes(character));
    if (signs) return `[${signs}]`;
    const cases = new Set([character, character.toLowerCase(), character.toUpperCase()]);
    const singles = [...cases].filter((form) => form.length === character.length);
    return singles.length > 1 || '?['.includes(character) ? `[${singles.join('')}]` : character;
  });
  return `*${classes.join('')}*`;
}

/** Numbers as values are stored: English marks and no grouping. The last group may be unfinished. */
function storedForm(text: string, locale: Locale): string {
  const mark = `[${MARKS[locale].group}_'’]`;
  const grouped = new RegExp(`\\d(?:${mark}\\d{3})+(?:${mark}\\d{0,2}$)?(?!\\d)`, 'g');
  const bare = text.replace(grouped, (number) => number.replace(/\D/g, ''));
  return locale === 'en' ? bare : bare.replace(/,/g, '.').replace(/;/g, ',');
}

const PREVIEWS = `concat_ws('=', expression_preview, result_preview, decimal_preview)`;

const unspaced = (text: string): string => `replace(${text}, ' ', '')`;

/** The search for text typed in `locale`, whatever its case and spaces; undefined for a blank. */
export function searchFor(text: string, locale: Locale): Search | undefined {
  const typed = text.normalize('NFC').replace(/\s/g, '');
  if (!typed) return undefined;
  const stored = storedForm(typed, locale);
  // A tool's text is stored as it was shown, so its numbers may be grouped.
  const shown = formatNumber(stored, { locale, groupDigits: true });
  const patterns = [...new Set([typed, stored, shown].map(containing))];
  const anyIn = (column: string): string => patterns.map(() => `${column} GLOB ?`).join(' OR ');
  const numeric = Number(/^[-−]?[\d./÷]+$/.test(stored));
  return {
    atHand: {
      sql: `${anyIn(unspaced(PREVIEWS))}
        OR seq IN (SELECT entry FROM tags JOIN entry_tags ON tag = key WHERE ${anyIn(unspaced('name'))})`,
      values: [...patterns, ...patterns],
    },
    goesOn: {
      sql: `substr(expression_preview, -1) = '${ELLIPSIS}'
        OR (substr(result_preview, -1) = '${ELLIPSIS}' AND (form = 'text' OR ?))`,
      values: [numeric],
    },
    inside: {
      sql: `${anyIn(unspaced('expression'))}
        OR iif(form = 'text', ${anyIn(unspaced('result'))}, result GLOB ?)`,
      values: [...patterns, ...patterns, containing(stored)],
    },
  };
}
