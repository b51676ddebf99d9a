import {
  expressionText,
  isShortFraction,
  resultText,
  sizeText,
  spokenResult,
} from '@/components/history/row-text';
import { listEntries } from '@/services/history';
import { i18n } from '@/services/i18n';
import type { HistoryRow } from '@/types/history';
import type { WidgetSnapshot } from '@/types/widget';
import { ELLIPSIS, type NumberStyle } from '@/utils/format';

const LONGEST_EXPRESSION = 60;
const LONGEST_RESULT = 40;

/** On one line and within `length` characters, the ellipsis included. */
function cut(text: string, length: number): string {
  const characters = Array.from(text.trim().replace(/\s*\n\s*/g, '; '));
  if (characters.length <= length) return characters.join('');
  const kept = characters.slice(0, length - 1).join('');
  return kept.replace(/[.,;\s]+$/, '') + ELLIPSIS;
}

function snapshotOf(row: HistoryRow | undefined, style: NumberStyle): WidgetSnapshot {
  const t = i18n.getFixedT(style.locale);
  const say = (...parts: string[]): string => [...parts, t('widget.opens')].join('. ');
  if (!row) {
    const empty = t('widget.empty');
    return { expression: '', resultPreview: empty, note: '', spoken: say(empty) };
  }

  const expression = cut(expressionText(row, style), LONGEST_EXPRESSION);
  const resultPreview = cut(resultText(row, style, LONGEST_RESULT), LONGEST_RESULT);
  const isCut = resultPreview.endsWith(ELLIPSIS) && !isShortFraction(row);
  return {
    expression,
    resultPreview,
    note: isCut ? (sizeText(row, t) ?? t('widget.cut')) : '',
    spoken: say(t('widget.latest', { expression }), spokenResult(row, style, t)),
  };
}

/** If history cannot be read the widget goes empty, since what it shows may have been deleted. */
export async function readSnapshot(style: NumberStyle): Promise<WidgetSnapshot> {
  const [latest] = await listEntries({}, 1).catch(() => []);
  return snapshotOf(latest, style);
}
