import { useState } from 'react';

import { useLocale } from '@/services/settings';
import { translateQuantity } from '@/utils/expression';

/** What is typed in a form. Its marks follow the language, or 1,000 would become one. */
export function useFieldTexts<Texts extends Record<keyof Texts, string>>(
  initial: Texts,
): [texts: Texts, edit: (change: Partial<Texts>) => void] {
  const locale = useLocale();
  const [texts, setTexts] = useState(initial);
  const [typedIn, setTypedIn] = useState(locale);
  if (typedIn !== locale) {
    const entries = Object.entries<string>(texts).map(([field, text]) => [
      field,
      translateQuantity(text, typedIn, locale),
    ]);
    setTexts(Object.fromEntries(entries));
    setTypedIn(locale);
  }
  return [texts, (change) => setTexts((before) => ({ ...before, ...change }))];
}
