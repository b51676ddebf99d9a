import type { TFunction } from 'i18next';

import { expressionText, resultText, spokenResult } from '@/components/history/row-text';
import { spokenWords } from '@/components/number/useSpokenValue';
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

/** A fraction that is cut before its bar would otherwise pass for an integer. */
function noteOnCut({ form, digitCount }: HistoryRow, t: TFunction): string {
  if (form === 'integer') return t('number.digits', { count: digitCount });
  return t(form === 'fraction' ? 'widget.cutFraction' : 'widget.cut');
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
  const note = resultPreview.endsWith(ELLIPSIS) ? noteOnCut(row, t) : '';
  const value = spokenResult(row, style, spokenWords(t));
  const result = t('number.spoken.named', { name: t('number.spoken.result'), value });
  return {
    expression,
    resultPreview,
    note,
    spoken: say(t('widget.latest', { expression }), result),
  };
}

/** If history cannot be read the widget goes empty, since what it shows may have been deleted. */
export async function readSnapshot(style: NumberStyle): Promise<WidgetSnapshot> {
  const [latest] = await listEntries({}, 1).catch(() => []);
  return snapshotOf(latest, style);
}
