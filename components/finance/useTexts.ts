import { useState } from 'react';

import { useLocale } from '@/services/settings';
import { translateQuantity } from '@/utils/expression/amounts';

import type { Texts } from './forms';

const BLANK: Texts = { principal: '', rate: '', compounds: '12', years: '', months: '' };

/** What is typed in one form. Its marks follow the language, or 3.875 would become thousands. */
export function useTexts(): { texts: Texts; onEdit: (change: Partial<Texts>) => void } {
  const locale = useLocale();
  const [texts, setTexts] = useState(BLANK);
  const [typedIn, setTypedIn] = useState(locale);
  if (typedIn !== locale) {
    const entries = Object.entries(texts).map(([field, text]) => [
      field,
      translateQuantity(text, typedIn, locale),
    ]);
    setTexts(Object.fromEntries(entries));
    setTypedIn(locale);
  }
  return { texts, onEdit: (change) => setTexts((before) => ({ ...before, ...change })) };
}
