import { currentLocale, useSettings } from '@/services/settings';
import type { TypedExpression } from '@/types/calculator-jobs';

/** A field's text, to be read under today's settings. */
export function typed(text: string): TypedExpression {
  return { text, locale: currentLocale(), angle: useSettings.getState().angleUnit };
}
